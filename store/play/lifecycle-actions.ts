import { describeConsequences } from "@/domain/play/foul-labels";
import * as lifecycle from "@/domain/play/lifecycle";
import * as reopen from "@/domain/play/reopen";
import { drawCardContent } from "@/domain/programme/generation/generate";
import { type MatchRules, matchRulesSchema } from "@/models/match-rules";
import type { AppStore } from "@/store/app-store";
import { signalEvent } from "@/store/feedback";
import { updateMatch, updateMatchWithUndo } from "@/store/match-updates";
import { getGenerationContext } from "@/store/programme/programme-actions";

export function editMatchRules(store: AppStore, matchId: string, rules: MatchRules): void {
	updateMatchWithUndo(
		store,
		matchId,
		(match) => lifecycle.editMatchRules(match, rules),
		() => [{ key: "rules.changed" }],
		describeConsequences,
	);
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
		(match) => lifecycle.endPeriod(match, policy, Date.now()),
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
			const cardId = store.services.randomSource.createId();
			return lifecycle.playOvertime(match, content, cardId, Date.now());
		},
		() => [{ key: "board.overtimeStarted" }],
	);
}

export function reopenMatch(store: AppStore, matchId: string): void {
	updateMatch(store, matchId, reopen.reopenMatch);
}

export function reopenPeriod(store: AppStore, matchId: string): void {
	updateMatchWithUndo(store, matchId, reopen.reopenPeriod, (match) => [
		{ key: "board.periodReopened", values: { period: match.currentPeriod } },
	]);
}

export function returnToDraft(store: AppStore, matchId: string): void {
	updateMatchWithUndo(store, matchId, reopen.returnToDraft, () => [
		{ key: "board.returnedToDraft" },
	]);
}
