import { toCalendarDate } from "@/domain/dates";
import { generateProgramme } from "@/domain/programme/generate";
import * as setup from "@/domain/programme/setup";
import type { Match, MatchSetup } from "@/models/match";
import type { AppStore } from "@/store/app-store";
import { setMatch, updateMatch } from "@/store/match-updates";
import { showNotice } from "@/store/notices";
import { getGenerationContext } from "./programme-actions";

/** Creates a draft with a generated programme and returns its id. */
export function createMatch(store: AppStore, matchSetup: MatchSetup): string {
	const draft = setup.createMatch(matchSetup, store.services.randomSource, Date.now());
	setMatch(store, draft.id, generateProgramme(draft, getGenerationContext(store)));
	return draft.id;
}

/** Creates a draft for today from `match` and returns its id. */
export function duplicateMatch(store: AppStore, match: Match): string {
	const nowMs = Date.now();
	const draft = setup.duplicateMatch(
		match,
		toCalendarDate(nowMs),
		store.services.randomSource,
		nowMs,
	);
	setMatch(store, draft.id, draft);
	showNotice(store, { messages: [{ key: "matches.duplicated" }], subjectId: draft.id });
	return draft.id;
}

export function deleteMatch(store: AppStore, matchId: string): void {
	setMatch(store, matchId, null);
}

export function editMatchSetup(store: AppStore, matchId: string, matchSetup: MatchSetup): void {
	updateMatch(store, matchId, (match) => setup.applySetup(match, matchSetup));
}
