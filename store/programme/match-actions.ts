import { toCalendarDate } from "@/domain/dates";
import { createDistinctName } from "@/domain/distinct-name";
import { generateProgramme } from "@/domain/programme/generation/generate";
import * as setup from "@/domain/programme/setup";
import { MAX_TEXT_LENGTH } from "@/models/limits";
import type { Match, MatchSetup } from "@/models/match";
import type { AppStore } from "@/store/app-store";
import { setMatch, updateMatch, updateMatchWithUndo } from "@/store/match-updates";
import { showNotice } from "@/store/notices";
import { getGenerationContext } from "./programme-actions";

/** Creates a draft with a generated programme and returns its id. */
export function createMatch(store: AppStore, matchSetup: MatchSetup): string {
	const draft = setup.createMatch(matchSetup, store.services.randomSource, Date.now());
	setMatch(store, draft.id, generateProgramme(draft, getGenerationContext(store)));
	return draft.id;
}

/** Creates a draft for today from `match`, with a distinct `title`, and returns its id. */
export function duplicateMatch(store: AppStore, match: Match, title: string): string {
	const nowMs = Date.now();
	const titles = Object.values(store.getState().matchesById).map((other) => other.title);
	const changes = {
		title: createDistinctName(title, titles, MAX_TEXT_LENGTH.matchTitle),
		date: toCalendarDate(nowMs),
	};
	const draft = setup.duplicateMatch(match, changes, store.services.randomSource, nowMs);
	setMatch(store, draft.id, draft);
	showNotice(store, { messages: [{ key: "matches.duplicated" }], subjectId: draft.id });
	return draft.id;
}

export function deleteMatch(store: AppStore, matchId: string): void {
	setMatch(store, matchId, null);
}

/** Offers Undo when `matchSetup` moves cards, which editing the setup again would not move back. */
export function applySetup(
	store: AppStore,
	matchId: string,
	matchSetup: MatchSetup,
	renames: setup.TeamRenames,
): void {
	const change = (match: Match): Match => setup.applySetup(match, matchSetup, renames);
	const previousMatch = store.getState().matchesById[matchId];
	const count = previousMatch ? setup.listOrphanedCards(previousMatch, matchSetup).length : 0;
	if (count === 0) {
		updateMatch(store, matchId, change);
		return;
	}
	updateMatchWithUndo(store, matchId, change, () => [
		{ key: "setup.cardsMoved", values: { count, period: matchSetup.periods } },
	]);
}
