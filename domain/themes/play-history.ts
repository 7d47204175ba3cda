import type { MatchesById } from "@/models/match";
import type { SessionsByMonth } from "@/models/session";
import { getCachedDuplicateKey } from "../text";

/** Maps the duplicate key of each played theme text to the timestamp of its last play. */
export type PlayHistory = ReadonlyMap<string, string>;

/** A theme is played by a session or by a voted card. Both store its text, not its id. */
export function createPlayHistory(
	sessionsByMonth: SessionsByMonth,
	matchesById: MatchesById,
): PlayHistory {
	const history = new Map<string, string>();

	function addPlay(themeText: string, timestamp: string): void {
		const key = getCachedDuplicateKey(themeText);
		if (timestamp > (history.get(key) ?? "")) history.set(key, timestamp);
	}

	for (const sessions of Object.values(sessionsByMonth)) {
		for (const { themeText, startedAt } of sessions) addPlay(themeText, startedAt);
	}
	for (const { cards } of Object.values(matchesById)) {
		for (const { themeText, playedAt } of cards) if (playedAt) addPlay(themeText, playedAt);
	}
	return history;
}

export function findLastPlayedAt(history: PlayHistory, themeText: string): string | undefined {
	return history.get(getCachedDuplicateKey(themeText));
}
