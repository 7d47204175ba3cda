import type { MatchesById } from "@/models/match";
import type { SessionsByMonth } from "@/models/session";
import { memoizeByReference } from "../memoize";
import { getCachedDuplicateKey } from "../text";

/** Maps the duplicate key of each played theme text to the timestamp of its last play. */
export type PlayHistory = ReadonlyMap<string, string>;

function addPlay(history: Map<string, string>, key: string, timestamp: string): void {
	if (timestamp > (history.get(key) ?? "")) history.set(key, timestamp);
}

const getSessionHistory = memoizeByReference((sessionsByMonth: SessionsByMonth): PlayHistory => {
	const history = new Map<string, string>();
	for (const sessions of Object.values(sessionsByMonth)) {
		for (const { themeText, startedAt } of sessions) {
			addPlay(history, getCachedDuplicateKey(themeText), startedAt);
		}
	}
	return history;
});

const getMatchHistory = memoizeByReference((matchesById: MatchesById): PlayHistory => {
	const history = new Map<string, string>();
	for (const { cards } of Object.values(matchesById)) {
		for (const { themeText, playedAt } of cards) {
			if (playedAt) addPlay(history, getCachedDuplicateKey(themeText), playedAt);
		}
	}
	return history;
});

/** A theme is played by a session or by a voted card. Both store its text, not its id. */
export function createPlayHistory(
	sessionsByMonth: SessionsByMonth,
	matchesById: MatchesById,
): PlayHistory {
	const history = new Map(getSessionHistory(sessionsByMonth));
	for (const [key, timestamp] of getMatchHistory(matchesById)) addPlay(history, key, timestamp);
	return history;
}

export function findLastPlayedAt(history: PlayHistory, themeText: string): string | undefined {
	return history.get(getCachedDuplicateKey(themeText));
}
