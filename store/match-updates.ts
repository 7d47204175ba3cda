import type { Message } from "@/i18n/message";
import type { Match } from "@/models/match";
import type { AppStore } from "./app-store";
import { expireNotices, showNotice } from "./notices";

type MatchChange = (match: Match) => Match;
type ChangeDescriber = (changedMatch: Match, previousMatch: Match) => Message[];

/** Stores `match`, or deletes it when `match` is null. Either expires the match's Undo. */
export function setMatch(store: AppStore, matchId: string, match: Match | null): void {
	const { matchesById, previousMatch, notices } = store.getState();
	const nextMatchesById = { ...matchesById };
	if (match) nextMatchesById[matchId] = match;
	else delete nextMatchesById[matchId];

	store.setState({
		matchesById: nextMatchesById,
		previousMatch: previousMatch?.id === matchId ? null : previousMatch,
		notices: expireNotices(notices, matchId),
	});
}

/** Returns the changed match, or null when `change` did not apply. */
export function updateMatch(store: AppStore, matchId: string, change: MatchChange): Match | null {
	const match = store.getState().matchesById[matchId];
	const changedMatch = match && change(match);
	if (!changedMatch || changedMatch === match) return null;
	const updatedMatch = { ...changedMatch, updatedAt: new Date().toISOString() };
	setMatch(store, matchId, updatedMatch);
	return updatedMatch;
}

/**
 * Like `updateMatch`, and offers to restore the previous value until the match's next change.
 * `listAnnouncements` returns lines that the referee must announce, so their notice outlives its Undo.
 */
export function updateMatchWithUndo(
	store: AppStore,
	matchId: string,
	change: MatchChange,
	describeChange: ChangeDescriber,
	listAnnouncements: ChangeDescriber = () => [],
): Match | null {
	const previousMatch = store.getState().matchesById[matchId];
	const changedMatch = updateMatch(store, matchId, change);
	if (!previousMatch || !changedMatch) return null;

	store.setState({ previousMatch });
	const announcements = listAnnouncements(changedMatch, previousMatch);
	showNotice(store, {
		messages: [...describeChange(changedMatch, previousMatch), ...announcements],
		outlivesUndo: announcements.length > 0,
		subjectId: matchId,
		undo: () => undoMatchChange(store),
	});
	return changedMatch;
}

export function undoMatchChange(store: AppStore): void {
	const { previousMatch } = store.getState();
	if (!previousMatch) return;
	store.setState({ notices: [] });
	setMatch(store, previousMatch.id, previousMatch);
}
