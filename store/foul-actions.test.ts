import { createI18n } from "@/i18n/create-i18n";
import { translateMessage } from "@/i18n/message";
import type { Foul } from "@/models/foul";
import { DEFAULT_MATCH_RULES, type MatchRules } from "@/models/match-rules";
import { EMPTY_STORED_DATA } from "@/models/stored-data";
import { createTestFoul, createTestFouls, createTestMatch } from "@/test/factories";
import { createFakeDevice, createFakeServices } from "@/test/fakes/fake-services";
import { type AppStore, createAppStore } from "./app-store";
import { editFoul, recordFoul } from "./foul-actions";
import { undoMatchChange } from "./match-updates";
import { swapStartingTeam } from "./play-actions";

const { t } = createI18n("en");

function createStore(fouls: Foul[], rules: Partial<MatchRules> = {}): AppStore {
	const match = createTestMatch({ fouls, rules: { ...DEFAULT_MATCH_RULES, ...rules } });
	const data = { ...EMPTY_STORED_DATA, matchesById: { "match-1": match } };
	return createAppStore(data, createFakeServices(createFakeDevice()));
}

function listNoticeLines(store: AppStore): string[] {
	const messages = store.getState().notices.flatMap((notice) => notice.messages);
	return messages.map((message) => translateMessage(message, t));
}

describe("the notice of recordFoul", () => {
	it.each([
		[1, ["Foul on Red Herrings"]],
		[2, ["Foul on Red Herrings", "1 point to Blue Moons"]],
		[3, ["Foul on Red Herrings"]],
		[5, ["Foul on Red Herrings", "1 point to Blue Moons"]],
	])("is, after %i earlier fouls of the team, %j", (foulCount, expectedLines) => {
		const store = createStore(createTestFouls({ foulCount }));

		recordFoul(store, "match-1", createTestFoul());

		expect(listNoticeLines(store)).toEqual(expectedLines);
	});

	it("names 2 points when a major foul reaches foulThreshold twice", () => {
		const store = createStore([], { foulThreshold: 1, majorFoulsOn: true });

		recordFoul(store, "match-1", createTestFoul({ teamId: "blue", isMajor: true }));

		expect(listNoticeLines(store)).toEqual(["Foul on Blue Moons", "2 points to Red Herrings"]);
	});

	it.each([
		[0, ["Foul on Red Herrings"]],
		[2, ["Foul on Red Herrings", "Noor is expelled after 2 fouls"]],
		[3, ["Foul on Red Herrings"]],
	])(
		"is, for a second personal foul with expulsionFoulCount %i, %j",
		(expulsionFoulCount, expectedLines) => {
			const personalFoul = createTestFoul({ playerName: "Noor" });
			const store = createStore([personalFoul], { expulsionFoulCount });

			recordFoul(store, "match-1", personalFoul);

			expect(listNoticeLines(store)).toEqual(expectedLines);
		},
	);
});

describe("the notice of editFoul", () => {
	it("names the point when the edited foul reaches foulThreshold", () => {
		const blueFoul = createTestFoul({ id: "blue-foul", teamId: "blue" });
		const store = createStore([...createTestFouls({ foulCount: 2 }), blueFoul]);

		editFoul(store, "match-1", "blue-foul", { ...blueFoul, teamId: "red" });

		expect(listNoticeLines(store)).toContain("1 point to Blue Moons");
	});

	it("names the point when the edit makes a later foul reach foulThreshold", () => {
		const blueFoul = createTestFoul({ id: "blue-foul", teamId: "blue" });
		const store = createStore([blueFoul, ...createTestFouls({ foulCount: 2 })]);

		editFoul(store, "match-1", "blue-foul", { ...blueFoul, teamId: "red" });

		expect(listNoticeLines(store)).toContain("1 point to Blue Moons");
	});

	it("names no point when the edit leaves the score unchanged", () => {
		const store = createStore(createTestFouls({ foulCount: 3 }));

		editFoul(store, "match-1", "foul-3", createTestFoul({ id: "foul-3", type: "cliche" }));

		expect(listNoticeLines(store)).not.toContain("1 point to Blue Moons");
	});
});

describe("the notice of a foul that gave away a point", () => {
	function recordThirdFoul(): AppStore {
		const store = createStore(createTestFouls({ foulCount: 2 }));
		recordFoul(store, "match-1", createTestFoul());
		return store;
	}

	it("keeps its text, without Undo, after the next change of the match", () => {
		const store = recordThirdFoul();

		swapStartingTeam(store, "match-1");

		expect(listNoticeLines(store)).toEqual(["Foul on Red Herrings", "1 point to Blue Moons"]);
		expect(store.getState().notices[0]?.undo).toBeUndefined();
	});

	it("is removed when the foul is undone", () => {
		const store = recordThirdFoul();

		undoMatchChange(store);

		expect(listNoticeLines(store)).toEqual([]);
	});
});
