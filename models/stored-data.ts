import type { CardBack } from "./card-back";
import type { MatchesById } from "./match";
import type { PlayerGroup } from "./player-group";
import {
	DEFAULT_QUICK_OPTIONS,
	type QuickOptions,
	type QuickRun,
	type SessionsByMonth,
} from "./session";
import { DEFAULT_SETTINGS, type Settings } from "./settings";
import type { ThemeBank } from "./theme";

/** The version of stored documents and of backups. */
export const FORMAT_VERSION = 2;

/** Everything that survives a restart. Each field is one collection. */
export interface StoredData extends ThemeBank {
	settings: Settings;
	/** Most recently drawn first. */
	recentThemeIds: string[];
	quickOptions: QuickOptions;
	quickRun: QuickRun | null;
	playerGroups: PlayerGroup[];
	sessionsByMonth: SessionsByMonth;
	matchesById: MatchesById;
	cardBacks: CardBack[];
}

export type CollectionName = keyof StoredData;

export const EMPTY_STORED_DATA: StoredData = {
	settings: DEFAULT_SETTINGS,
	categories: [],
	themes: [],
	recentThemeIds: [],
	quickOptions: DEFAULT_QUICK_OPTIONS,
	quickRun: null,
	playerGroups: [],
	sessionsByMonth: {},
	matchesById: {},
	cardBacks: [],
};

export const COLLECTION_NAMES = Object.keys(EMPTY_STORED_DATA) as CollectionName[];
