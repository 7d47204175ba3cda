import type { Card } from "@/models/card";
import type { Foul } from "@/models/foul";
import type { Match } from "@/models/match";
import { DEFAULT_MATCH_RULES } from "@/models/match-rules";
import type { PlayerGroup } from "@/models/player-group";
import type { SessionRecord } from "@/models/session";
import type { Category, Theme } from "@/models/theme";

export const TEST_TIMESTAMP = "2027-01-09T19:00:00.000Z";
export const TEST_NOW_MS = Date.parse(TEST_TIMESTAMP);

export function createTestCategory(overrides: Partial<Category> = {}): Category {
	return {
		id: "sung",
		name: "Sung",
		rule: "",
		defaultDurationsSec: [],
		minPlayerCount: 1,
		createdAt: TEST_TIMESTAMP,
		...overrides,
	};
}

export function createTestTheme(overrides: Partial<Theme> = {}): Theme {
	return {
		id: "theme-1",
		text: "The spare key",
		categoryId: null,
		createdAt: TEST_TIMESTAMP,
		...overrides,
	};
}

/** Returns "Theme 1" (id "theme-1") to "Theme <themeCount>". */
export function createTestThemes(themeCount: number, overrides: Partial<Theme> = {}): Theme[] {
	return Array.from({ length: themeCount }, (_value, index) =>
		createTestTheme({ id: `theme-${index + 1}`, text: `Theme ${index + 1}`, ...overrides }),
	);
}

export function createTestSession(overrides: Partial<SessionRecord> = {}): SessionRecord {
	return {
		id: "session-1",
		themeText: "The spare key",
		categoryName: null,
		nature: "mixed",
		players: 0,
		plannedSec: 180,
		actualSec: 180,
		completed: true,
		startedAt: TEST_TIMESTAMP,
		...overrides,
	};
}

export function createTestGroup(overrides: Partial<PlayerGroup> = {}): PlayerGroup {
	return {
		id: "group-1",
		name: "Tuesday class",
		playerNames: ["Noor", "Sam", "Inès"],
		absentNames: [],
		...overrides,
	};
}

export function createTestCard(overrides: Partial<Card> = {}): Card {
	return {
		id: "card-1",
		period: 1,
		order: 0,
		nature: "mixed",
		themeText: "Low tide",
		categoryName: null,
		players: 0,
		playersLabel: "",
		durationsSec: [180],
		alternatesTeams: true,
		note: "",
		state: "deck",
		winnerTeamId: null,
		playedAt: null,
		discardedAt: null,
		...overrides,
	};
}

/**
 * Returns one card per entry, "Card 1" (id "card-1") onwards, numbered within its period.
 * An entry with a winnerTeamId is played.
 */
export function createTestCards(entries: Partial<Card>[]): Card[] {
	const periods = entries.map((entry) => entry.period ?? 1);
	return entries.map((entry, index) =>
		createTestCard({
			id: `card-${index + 1}`,
			themeText: `Card ${index + 1}`,
			order: index - periods.indexOf(entry.period ?? 1),
			...(entry.winnerTeamId && { state: "played", playedAt: TEST_TIMESTAMP }),
			...(entry.state === "discarded" && { discardedAt: TEST_TIMESTAMP }),
			...entry,
		}),
	);
}

export function createTestFoul(overrides: Partial<Foul> = {}): Foul {
	return {
		id: "foul-1",
		teamId: "red",
		playerName: null,
		type: "showboating",
		isMajor: false,
		note: "",
		period: 1,
		cardId: null,
		at: TEST_TIMESTAMP,
		...overrides,
	};
}

export function createTestFouls({
	foulCount,
	...overrides
}: Partial<Foul> & { foulCount: number }): Foul[] {
	return Array.from({ length: foulCount }, (_value, index) =>
		createTestFoul({ id: `foul-${index + 1}`, ...overrides }),
	);
}

/** Returns a three-period match in progress between teams "red" and "blue", without cards. */
export function createTestMatch(overrides: Partial<Match> = {}): Match {
	return {
		id: "match-1",
		title: "Winter cup",
		date: "2027-01-09",
		venue: "",
		referee: "",
		status: "in_progress",
		teams: [
			{ id: "red", name: "Red Herrings", colour: "#D32F3C", players: ["Camille", "Noor"] },
			{ id: "blue", name: "Blue Moons", colour: "#2563D9", players: ["Jules", "Priya"] },
		],
		periods: 3,
		perPeriod: 4,
		periodDurationSec: null,
		currentPeriod: 1,
		startingTeamId: null,
		cardBackId: "stripes",
		rules: DEFAULT_MATCH_RULES,
		cards: [],
		fouls: [],
		phase: null,
		periodCountdown: null,
		stars: [null, null, null],
		createdAt: TEST_TIMESTAMP,
		updatedAt: TEST_TIMESTAMP,
		finishedAt: null,
		copiedFromId: null,
		sourceContentHash: null,
		...overrides,
	};
}
