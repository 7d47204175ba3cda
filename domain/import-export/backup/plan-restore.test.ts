import fc from "fast-check";
import { addSessions, listSessions } from "@/domain/results/session-history";
import { collapseWhitespace, getDuplicateKey } from "@/domain/text";
import { startCountdown } from "@/domain/timer/countdown";
import type { Match } from "@/models/match";
import { DEFAULT_QUICK_OPTIONS, type QuickRun } from "@/models/session";
import { DEFAULT_SETTINGS } from "@/models/settings";
import { EMPTY_STORED_DATA, type StoredData } from "@/models/stored-data";
import {
	createTestCards,
	createTestCategory,
	createTestFouls,
	createTestGroup,
	createTestMatch,
	createTestSession,
	createTestTheme,
	createTestThemes,
	TEST_NOW_MS,
} from "@/test/factories";
import { formatBackup } from "./format-backup";
import { parseBackup } from "./parse-backup";
import { planRestore, type RestorePlan } from "./plan-restore";

const JPEG_BASE64 = "/9j/4AAQ";

/** Backs up `source` to text, and plans the restore of that text onto `local`. */
function planRoundTrip(source: Partial<StoredData>, local: Partial<StoredData> = {}): RestorePlan {
	const sourceData = { ...EMPTY_STORED_DATA, ...source };
	const photos = Object.fromEntries(
		sourceData.cardBacks.map((cardBack) => [cardBack.imageFileName, JPEG_BASE64]),
	);
	const result = parseBackup(formatBackup(sourceData, photos, TEST_NOW_MS));
	if ("error" in result) throw new Error(`parseBackup returned ${result.error}`);
	return planRestore({ ...EMPTY_STORED_DATA, ...local }, result.backup);
}

describe("planRestore", () => {
	it("counts the added rows", () => {
		const plan = planRoundTrip(
			{
				categories: [createTestCategory()],
				themes: createTestThemes(3),
				sessionsByMonth: { "2027-01": [createTestSession(), createTestSession({ id: "new" })] },
				matchesById: { "match-1": createTestMatch() },
				cardBacks: [{ id: "a", imageFileName: "a.jpg" }],
			},
			{ themes: createTestThemes(1), sessionsByMonth: { "2027-01": [createTestSession()] } },
		);

		expect(plan.counts).toMatchObject({
			themes: { added: 2 },
			categories: { added: 1 },
			sessions: { added: 1 },
			matches: { added: 1, kept: 0 },
			cardBacks: { added: 1 },
		});
	});

	it("counts a match that differs as added and as kept", () => {
		const plan = planRoundTrip(
			{ matchesById: { "match-1": createTestMatch() } },
			{ matchesById: { "match-1": createTestMatch({ title: "Final" }) } },
		);

		expect(plan.counts.matches).toEqual({ added: 1, changed: 0, kept: 1 });
	});

	it("keeps the local settings when the backup was made without its own", () => {
		const result = parseBackup(formatBackup(EMPTY_STORED_DATA, {}, TEST_NOW_MS, ["settings"]));
		const local = { ...EMPTY_STORED_DATA, settings: { ...DEFAULT_SETTINGS, volume: 0.5 } };

		expect("backup" in result && planRestore(local, result.backup).data.settings.volume).toBe(0.5);
	});

	it("applies the backed-up settings", () => {
		const plan = planRoundTrip(
			{ settings: { ...DEFAULT_SETTINGS, caucusSec: 20 } },
			{ settings: { ...DEFAULT_SETTINGS, volume: 0.5 } },
		);

		expect(plan.data.settings).toMatchObject({ caucusSec: 20, volume: 1 });
	});

	it("selects the local category that has the name of the backed-up quick option", () => {
		const plan = planRoundTrip(
			{
				categories: [createTestCategory()],
				quickOptions: { ...DEFAULT_QUICK_OPTIONS, categoryId: "sung" },
			},
			{ categories: [createTestCategory({ id: "local", name: "SUNG" })] },
		);

		expect(plan.data.quickOptions.categoryId).toBe("local");
	});

	it("maps an excluded category to the local category with the same name", () => {
		const plan = planRoundTrip(
			{
				categories: [createTestCategory()],
				quickOptions: { ...DEFAULT_QUICK_OPTIONS, excludedCategoryIds: ["sung"] },
			},
			{ categories: [createTestCategory({ id: "local" })] },
		);

		expect(plan.data.quickOptions.excludedCategoryIds).toEqual(["local"]);
	});

	it("keeps the local version of a group that differs", () => {
		const localGroup = createTestGroup({ playerNames: ["Léo"] });

		const plan = planRoundTrip(
			{ playerGroups: [createTestGroup()] },
			{ playerGroups: [localGroup] },
		);

		expect(plan.data.playerGroups).toEqual([localGroup]);
	});

	it("maps recentThemeIds to the local themes with the same text", () => {
		const plan = planRoundTrip(
			{ themes: [createTestTheme()], recentThemeIds: ["theme-1"] },
			{ themes: [createTestTheme({ id: "local" })] },
		);

		expect(plan.data.recentThemeIds).toEqual(["local"]);
	});

	it("keeps local recentThemeIds that are not empty", () => {
		const plan = planRoundTrip({ recentThemeIds: ["theme-1"] }, { recentThemeIds: ["local"] });

		expect(plan.data.recentThemeIds).toEqual(["local"]);
	});

	it("keeps the local quickRun", () => {
		const quickRun: QuickRun = {
			...createTestSession(),
			turnIndex: 0,
			playersLabel: "",
			durationsSec: [180],
			alternatesTeams: true,
			countdown: startCountdown(60, TEST_NOW_MS),
		};

		expect(planRoundTrip({}, { quickRun }).data.quickRun).toBe(quickRun);
	});

	it("keeps the reference of a month that gains no session", () => {
		const january = [createTestSession()];
		const february = [createTestSession({ id: "new", startedAt: "2027-02-01T19:00:00.000Z" })];

		const plan = planRoundTrip(
			{ sessionsByMonth: { "2027-01": january, "2027-02": february } },
			{ sessionsByMonth: { "2027-01": january } },
		);

		expect(plan.data.sessionsByMonth["2027-01"]).toBe(january);
	});

	describe("of a match in play", () => {
		const match = createTestMatch({ cards: createTestCards([{ state: "revealed" }]) });

		function restoreMatch(backupMatch: Match): Match {
			return planRoundTrip({ matchesById: { "match-1": backupMatch } }).data.matchesById["match-1"];
		}

		it("returns a card in a timed phase to revealed", () => {
			const countdown = startCountdown(30, TEST_NOW_MS);

			expect(restoreMatch({ ...match, phase: { kind: "caucus", countdown } })).toEqual(match);
		});

		it("keeps a phase without a countdown", () => {
			expect(restoreMatch({ ...match, phase: { kind: "vote" } }).phase).toEqual({ kind: "vote" });
		});

		it("pauses the period countdown at the time of the backup", () => {
			const periodCountdown = startCountdown(1800, TEST_NOW_MS - 60_000);

			expect(restoreMatch({ ...match, periodCountdown }).periodCountdown).toMatchObject({
				accumulatedMs: 60_000,
				resumedAtMs: null,
			});
		});
	});

	describe("over a limit of the bank", () => {
		const localThemes = createTestThemes(7500);
		const plan = planRoundTrip(
			{
				themes: [createTestTheme({ id: "new" })],
				matchesById: { "match-1": createTestMatch() },
				sessionsByMonth: { "2027-01": [createTestSession()] },
			},
			{ themes: localThemes },
		);

		it("reports the limit and leaves the bank as it is", () => {
			expect(plan.exceededLimit).toBe("themeCount");
			expect(plan.data.themes).toBe(localThemes);
		});

		it("restores the matches and sessions", () => {
			expect(plan.data).toMatchObject({
				matchesById: { "match-1": { title: "Winter cup" } },
				sessionsByMonth: { "2027-01": [{ id: "session-1" }] },
			});
		});
	});
});

describe("planRestore with arbitrary data", () => {
	const PARAMETERS = { seed: 5, numRuns: 100 };
	// The small sets make two generated installs share ids and texts.
	const id = fc.constantFrom("a", "b", "c", "d", "constructor");
	const text = fc
		.oneof(fc.constantFrom("Fog", "FOG", "Low tide"), fc.string({ unit: "binary" }))
		.map(collapseWhitespace)
		.filter((value) => value !== "");
	const timestamp = fc
		.nat(100)
		.map((dayCount) => new Date(TEST_NOW_MS + dayCount * 86_400_000).toISOString());

	function createRowsArbitrary<Row extends { id: string }>(
		row: fc.Arbitrary<Row>,
		getText: (row: Row) => string = (row) => row.id,
	): fc.Arbitrary<Row[]> {
		return fc.uniqueArray(row, {
			comparator: (first, second) =>
				first.id === second.id ||
				getDuplicateKey(getText(first)) === getDuplicateKey(getText(second)),
		});
	}

	const matchArbitrary = fc
		.record({
			id,
			title: text,
			cards: fc
				.array(fc.record({ winnerTeamId: fc.constantFrom("red", "draw", null) }))
				.map(createTestCards),
			fouls: fc.record({ foulCount: fc.nat(4) }).map(createTestFouls),
		})
		.map(createTestMatch);

	const dataArbitrary: fc.Arbitrary<StoredData> = createRowsArbitrary(
		fc.record({ id, name: text }).map(createTestCategory),
		(category) => category.name,
	).chain((categories) => {
		const categoryId = fc.constantFrom(null, ...categories.map((category) => category.id));
		return fc.record({
			settings: fc.boolean().map((soundOn) => ({ ...DEFAULT_SETTINGS, soundOn })),
			categories: fc.constant(categories),
			themes: createRowsArbitrary(
				fc.record({ id, text, categoryId }).map(createTestTheme),
				(theme) => theme.text,
			),
			recentThemeIds: fc.uniqueArray(id),
			quickOptions: fc
				.record({ categoryId })
				.map((fields) => ({ ...DEFAULT_QUICK_OPTIONS, ...fields })),
			quickRun: fc.constant(null),
			playerGroups: createRowsArbitrary(fc.record({ id, name: text }).map(createTestGroup)),
			sessionsByMonth: createRowsArbitrary(
				fc.record({ id, themeText: text, startedAt: timestamp }).map(createTestSession),
			).map((sessions) => addSessions({}, sessions)),
			matchesById: createRowsArbitrary(matchArbitrary).map((matches) =>
				Object.fromEntries(matches.map((match) => [match.id, match])),
			),
			cardBacks: createRowsArbitrary(
				id.map((value) => ({ id: value, imageFileName: `${value}.jpg` })),
			),
		});
	});

	function expectUnchanged(plan: RestorePlan, local: StoredData): void {
		const localCollections = new Set(Object.values(local));
		const replacedEntries = Object.entries(plan.data).filter(
			([_name, collection]) => !localCollections.has(collection),
		);
		expect(replacedEntries).toEqual([]);
		expect(Object.values(plan.counts).filter(({ added, changed }) => added + changed > 0)).toEqual(
			[],
		);
	}

	it("returns equal data on an empty install", () => {
		const property = fc.property(dataArbitrary, (source) => {
			expect(planRoundTrip(source).data).toEqual(source);
		});

		fc.assert(property, PARAMETERS);
	});

	it("changes nothing on the install that made the backup", () => {
		const property = fc.property(dataArbitrary, (source) => {
			expectUnchanged(planRoundTrip(source, source), source);
		});

		fc.assert(property, PARAMETERS);
	});

	it("changes nothing when it is repeated", () => {
		const property = fc.property(dataArbitrary, dataArbitrary, (source, local) => {
			const restoredData = planRoundTrip(source, local).data;

			expectUnchanged(planRoundTrip(source, restoredData), restoredData);
		});

		fc.assert(property, PARAMETERS);
	});

	it("keeps every local session, match and card back, by reference", () => {
		const listRows = (data: StoredData): object[] => [
			...listSessions(data.sessionsByMonth),
			...Object.values(data.matchesById),
			...data.cardBacks,
		];
		const property = fc.property(dataArbitrary, dataArbitrary, (source, local) => {
			const restoredRows = listRows(planRoundTrip(source, local).data);

			expect(listRows(local).filter((row) => !restoredRows.includes(row))).toEqual([]);
		});

		fc.assert(property, PARAMETERS);
	});
});
