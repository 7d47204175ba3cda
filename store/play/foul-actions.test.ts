import { createI18n } from "@/i18n/create-i18n";
import { translateMessage } from "@/i18n/message";
import { DEFAULT_MATCH_RULES } from "@/models/match-rules";
import type { AppStore } from "@/store/app-store";
import { undoMatchChange } from "@/store/match-updates";
import { createTestFoul, createTestFouls } from "@/test/factories";
import { createMatchStore } from "@/test/launch-store";
import { deleteFoul, editFoul, recordFoul } from "./foul-actions";
import { editMatchRules } from "./lifecycle-actions";
import { swapStartingTeam } from "./play-actions";

const { t } = createI18n("en");

function listNoticeLines(store: AppStore): string[] {
	const messages = store.getState().notices.flatMap((notice) => notice.messages);
	return messages.map((message) => translateMessage(message, t));
}

describe("the notice of recordFoul", () => {
	it.each([
		[1, ["Foul by Red Herrings"]],
		[2, ["Foul by Red Herrings", "1 point to Blue Moons"]],
		[3, ["Foul by Red Herrings"]],
		[5, ["Foul by Red Herrings", "1 point to Blue Moons"]],
	])("is, after %i earlier fouls of the team, %j", (foulCount, expectedLines) => {
		const { store } = createMatchStore({ fouls: createTestFouls({ foulCount }) });

		recordFoul(store, "match-1", createTestFoul());

		expect(listNoticeLines(store)).toEqual(expectedLines);
	});

	it("names 2 points when a major foul reaches foulThreshold twice", () => {
		const rules = { ...DEFAULT_MATCH_RULES, foulThreshold: 1, majorFoulsOn: true };
		const { store } = createMatchStore({ rules });

		recordFoul(store, "match-1", createTestFoul({ teamId: "blue", isMajor: true }));

		expect(listNoticeLines(store)).toEqual(["Foul by Blue Moons", "2 points to Red Herrings"]);
	});

	it.each([
		[0, ["Foul by Red Herrings"]],
		[2, ["Foul by Red Herrings", "Noor is expelled"]],
		[3, ["Foul by Red Herrings"]],
	])(
		"is, for a second personal foul with expulsionFoulCount %i, %j",
		(expulsionFoulCount, expectedLines) => {
			const personalFoul = createTestFoul({ playerName: "Noor" });
			const rules = { ...DEFAULT_MATCH_RULES, expulsionFoulCount };
			const { store } = createMatchStore({ fouls: [personalFoul], rules });

			recordFoul(store, "match-1", personalFoul);

			expect(listNoticeLines(store)).toEqual(expectedLines);
		},
	);
});

describe("the notice of editFoul", () => {
	it("names the point when the edited foul reaches foulThreshold", () => {
		const blueFoul = createTestFoul({ id: "blue-foul", teamId: "blue" });
		const { store } = createMatchStore({ fouls: [...createTestFouls({ foulCount: 2 }), blueFoul] });

		editFoul(store, "match-1", "blue-foul", { ...blueFoul, teamId: "red" });

		expect(listNoticeLines(store)).toEqual(["Foul corrected", "1 point to Blue Moons"]);
	});

	it("names the point when the edit makes a later foul reach foulThreshold", () => {
		const blueFoul = createTestFoul({ id: "blue-foul", teamId: "blue" });
		const { store } = createMatchStore({ fouls: [blueFoul, ...createTestFouls({ foulCount: 2 })] });

		editFoul(store, "match-1", "blue-foul", { ...blueFoul, teamId: "red" });

		expect(listNoticeLines(store)).toEqual(["Foul corrected", "1 point to Blue Moons"]);
	});

	it("names no point when the edit leaves the score unchanged", () => {
		const { store } = createMatchStore({ fouls: createTestFouls({ foulCount: 3 }) });

		editFoul(store, "match-1", "foul-3", createTestFoul({ id: "foul-3", type: "cliche" }));

		expect(listNoticeLines(store)).toEqual(["Foul corrected"]);
	});

	it("names the removed point when the foul moves to the other team", () => {
		const { store } = createMatchStore({ fouls: createTestFouls({ foulCount: 3 }) });

		editFoul(store, "match-1", "foul-3", createTestFoul({ id: "foul-3", teamId: "blue" }));

		expect(listNoticeLines(store)).toEqual([
			"Foul corrected",
			"1 point taken back from Blue Moons",
		]);
	});
});

describe("the notice of deleteFoul", () => {
	it.each([
		[2, ["Foul deleted"]],
		[3, ["Foul deleted", "1 point taken back from Blue Moons"]],
	])("is, for one of the team's %i fouls, %j", (foulCount, expectedLines) => {
		const { store } = createMatchStore({ fouls: createTestFouls({ foulCount }) });

		deleteFoul(store, "match-1", "foul-1");

		expect(listNoticeLines(store)).toEqual(expectedLines);
	});

	it("names the expulsion that it withdraws", () => {
		const fouls = createTestFouls({ playerName: "Noor", foulCount: 2 });
		const { store } = createMatchStore({ fouls });

		deleteFoul(store, "match-1", "foul-1");

		expect(listNoticeLines(store)).toEqual(["Foul deleted", "Noor is no longer expelled"]);
	});
});

describe("the notice of editMatchRules", () => {
	it("names the expulsion that the new rules withdraw", () => {
		const fouls = createTestFouls({ playerName: "Noor", foulCount: 2 });
		const { store } = createMatchStore({ fouls });

		editMatchRules(store, "match-1", { ...DEFAULT_MATCH_RULES, expulsionFoulCount: 0 });

		expect(listNoticeLines(store)).toEqual(["Rules changed", "Noor is no longer expelled"]);
	});
});

describe("the notice of a foul that awarded a penalty point", () => {
	function recordThirdFoul(): AppStore {
		const { store } = createMatchStore({ fouls: createTestFouls({ foulCount: 2 }) });
		recordFoul(store, "match-1", createTestFoul());
		return store;
	}

	it("keeps its text, without Undo, after the next change of the match", () => {
		const store = recordThirdFoul();

		swapStartingTeam(store, "match-1");

		expect(listNoticeLines(store)).toEqual(["Foul by Red Herrings", "1 point to Blue Moons"]);
		expect(store.getState().notices[0]?.undo).toBeUndefined();
	});

	it("is removed when the foul is undone", () => {
		const store = recordThirdFoul();

		undoMatchChange(store);

		expect(listNoticeLines(store)).toEqual([]);
	});
});
