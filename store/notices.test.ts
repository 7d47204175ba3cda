import { launchStore, listNoticeKeys } from "@/test/launch-store";
import { dismissNotice, enqueueNotice, expireNotices, showNotice } from "./notices";

async function launchWithNotice() {
	const { store } = await launchStore();
	showNotice(store, { messages: [{ key: "history.deleted" }] });
	return { store, noticeId: store.getState().notices[0]?.id ?? "" };
}

describe("showNotice", () => {
	it("replaces the notice on screen", async () => {
		const { store } = await launchWithNotice();

		showNotice(store, { messages: [{ key: "themes.added" }] });

		expect(listNoticeKeys(store)).toEqual(["themes.added"]);
	});
});

describe("enqueueNotice", () => {
	it("adds the message after the notice on screen", async () => {
		const { store } = await launchWithNotice();

		enqueueNotice(store, { key: "timer.soundFailed" });

		expect(listNoticeKeys(store)).toEqual(["history.deleted", "timer.soundFailed"]);
	});

	it("ignores a message that is already in the queue", async () => {
		const { store } = await launchStore();

		enqueueNotice(store, { key: "timer.soundFailed" });
		enqueueNotice(store, { key: "timer.soundFailed" });

		expect(listNoticeKeys(store)).toEqual(["timer.soundFailed"]);
	});
});

describe("dismissNotice", () => {
	it("leaves the next notice of the queue", async () => {
		const { store, noticeId } = await launchWithNotice();
		enqueueNotice(store, { key: "timer.soundFailed" });

		dismissNotice(store, noticeId);

		expect(listNoticeKeys(store)).toEqual(["timer.soundFailed"]);
	});

	it("keeps a later notice with the same message", async () => {
		const { store, noticeId } = await launchWithNotice();
		showNotice(store, { messages: [{ key: "history.deleted" }] });

		dismissNotice(store, noticeId);

		expect(listNoticeKeys(store)).toEqual(["history.deleted"]);
	});
});

describe("expireNotices", () => {
	it("keeps the notices of other subjects and those without a subject", () => {
		const notices = [
			{ id: "bank", messages: [], subjectId: "theme-bank" },
			{ id: "match", messages: [], subjectId: "match-1" },
			{ id: "general", messages: [] },
		];

		expect(expireNotices(notices, "theme-bank").map(({ id }) => id)).toEqual(["match", "general"]);
	});
});

describe("startNoticeExpiry", () => {
	it.each([
		[5999, ["history.deleted", "timer.soundFailed"]],
		[6000, ["timer.soundFailed"]],
		[12_000, []],
	])(
		"leaves, %i ms after the first of two notices appeared, %j",
		async (elapsedMs, expectedKeys) => {
			const { store } = await launchWithNotice();
			enqueueNotice(store, { key: "timer.soundFailed" });

			await jest.advanceTimersByTimeAsync(elapsedMs);

			expect(listNoticeKeys(store)).toEqual(expectedKeys);
		},
	);
});
