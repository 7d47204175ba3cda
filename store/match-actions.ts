import { toCalendarDate } from "@/domain/format/dates";
import { drawCardContent, generateProgramme } from "@/domain/match/generate";
import * as lifecycle from "@/domain/match/lifecycle";
import * as setup from "@/domain/match/setup";
import * as stars from "@/domain/match/stars";
import type { Match, MatchSetup } from "@/models/match";
import { type MatchRules, matchRulesSchema } from "@/models/match-rules";
import type { TeamPlayer } from "@/models/team";
import type { AppStore } from "./app-store";
import { signalEvent } from "./feedback";
import { setMatch, updateMatch, updateMatchWithUndo } from "./match-updates";
import { showNotice } from "./notices";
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

export function editMatchRules(store: AppStore, matchId: string, rules: MatchRules): void {
	updateMatch(store, matchId, (match) => ({ ...match, rules }));
}

export function startMatch(store: AppStore, matchId: string): void {
	const rules = matchRulesSchema.parse(store.getState().settings);
	updateMatch(store, matchId, (match) => lifecycle.startMatch(match, rules));
}

export function endPeriod(
	store: AppStore,
	matchId: string,
	policy: lifecycle.RemainingCardsPolicy,
): void {
	const changedMatch = updateMatchWithUndo(
		store,
		matchId,
		(match) => lifecycle.endPeriod(match, policy),
		(match) => [{ key: "board.periodEnded", values: { period: match.currentPeriod - 1 } }],
	);
	if (changedMatch) signalEvent(store, "period", "match");
}

export function finishMatch(store: AppStore, matchId: string): void {
	const changedMatch = updateMatchWithUndo(
		store,
		matchId,
		(match) => lifecycle.finishMatch(match, Date.now()),
		() => [{ key: "board.matchEnded" }],
	);
	if (changedMatch) signalEvent(store, "period", "match");
}

export function playOvertime(store: AppStore, matchId: string): void {
	updateMatchWithUndo(
		store,
		matchId,
		(match) => {
			const content = drawCardContent(match, "mixed", getGenerationContext(store));
			return lifecycle.addOvertimeCard(match, content, store.services.randomSource.createId());
		},
		() => [{ key: "board.overtimeStarted" }],
	);
}

export function reopenMatch(store: AppStore, matchId: string): void {
	updateMatch(store, matchId, lifecycle.reopenMatch);
}

export function awardStar(
	store: AppStore,
	matchId: string,
	starIndex: number,
	player: TeamPlayer | null,
): void {
	updateMatch(store, matchId, (match) => stars.awardStar(match, starIndex, player));
}
