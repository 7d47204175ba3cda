export interface NumberRange {
	min: number;
	max: number;
	step: number;
}

export const MAX_TEXT_LENGTH = {
	theme: 200,
	categoryName: 40,
	categoryRule: 1500,
	matchTitle: 60,
	venue: 60,
	teamName: 30,
	groupName: 40,
	personName: 40,
	playersLabel: 40,
	suggestion: 60,
	note: 300,
	importLine: 20_000,
} as const;

export const MAX_COUNT = {
	themes: 7500,
	categories: 300,
	playersPerTeam: 30,
	playerGroups: 20,
	playersPerGroup: 60,
	cardsPerMatch: 100,
	durationsPerCard: 12,
	warnings: 5,
	recentThemes: 20,
	importRows: 20_000,
	importColumns: 100,
	importSheets: 50,
} as const;

export const MAX_BYTES = {
	themeBank: 1_500_000,
	/** Android cannot read back an AsyncStorage value over 2 MB. */
	document: 1_900_000,
	importFile: 5_000_000,
	unpackedWorkbook: 20_000_000,
	matchFile: 1_000_000,
	backupFile: 50_000_000,
} as const;

export const RANGES = {
	/** The duration picker of a quick improvisation. */
	durationSec: { min: 30, max: 1800, step: 15 },
	/** One of the durations of a card or a category. */
	turnSec: { min: 5, max: 1800, step: 5 },
	periodDurationSec: { min: 300, max: 7200, step: 300 },
	/** Per team. */
	minPlayerCount: { min: 1, max: 4, step: 1 },
	/** 0 means unlimited. */
	players: { min: 0, max: 30, step: 1 },
	periods: { min: 1, max: 4, step: 1 },
	perPeriod: { min: 1, max: 10, step: 1 },
	caucusSec: { min: 5, max: 120, step: 5 },
	warnSec: { min: 5, max: 600, step: 5 },
	foulThreshold: { min: 1, max: 10, step: 1 },
	pointsPerWin: { min: 1, max: 10, step: 1 },
	pointsPerDraw: { min: 0, max: 10, step: 1 },
	/** 0 turns the expulsion notice off. */
	expulsionFoulCount: { min: 0, max: 10, step: 1 },
} as const satisfies Record<string, NumberRange>;
