import { findTeam } from "@/domain/match-queries";
import * as deck from "@/domain/play/deck";
import * as play from "@/domain/play/play";
import type { CountdownCommand } from "@/domain/timer/countdown";
import type { Message } from "@/i18n/message";
import type { Match, PlayPhase } from "@/models/match";
import type { AppState, AppStore, ElapsedTurn } from "@/store/app-store";
import { signalEvent } from "@/store/feedback";
import { updateMatch, updateMatchWithUndo } from "@/store/match-updates";
import { dismissFinishedRun } from "@/store/quick-improv/quick-run-actions";

export function revealCard(store: AppStore, matchId: string): void {
	if (!updateMatch(store, matchId, (match) => deck.revealCard(match, Date.now()))) return;
	signalEvent(store, "reveal", "match");
	// The "Time's up" banner of a finished quick run could be mistaken for this card's.
	dismissFinishedRun(store);
}

export function discardCard(store: AppStore, matchId: string): void {
	updateMatchWithUndo(
		store,
		matchId,
		(match) => deck.discardCard(match, Date.now()),
		() => [{ key: "board.discarded" }],
	);
}

export function playCardNext(store: AppStore, matchId: string, cardId: string): void {
	updateMatchWithUndo(
		store,
		matchId,
		(match) => deck.playCardNext(match, cardId),
		() => [{ key: "board.putOnTop" }],
	);
}

export function returnDiscardedCard(store: AppStore, matchId: string, cardId: string): void {
	updateMatchWithUndo(
		store,
		matchId,
		(match) => deck.returnDiscardedCard(match, cardId),
		() => [{ key: "log.cardReturned" }],
	);
}

export function startCaucus(store: AppStore, matchId: string): void {
	const { caucusSec } = store.getState().settings;
	updateMatch(store, matchId, (match) => play.startCaucus(match, caucusSec, Date.now()));
}

export function skipToVote(store: AppStore, matchId: string): void {
	updateMatch(store, matchId, play.skipToVote);
}

/** Skips the caucus or stops the turn, unless the phase `phaseKind` has already reached its deadline. */
export function endTimedPhase(
	store: AppStore,
	matchId: string,
	phaseKind: PlayPhase["kind"],
): void {
	const endPhase = (match: Match): Match =>
		match.phase?.kind === phaseKind ? play.endTimedPhase(match, Date.now()) : match;
	if (phaseKind === "caucus") updateMatch(store, matchId, endPhase);
	else updateMatchWithUndo(store, matchId, endPhase, () => [{ key: "timer.wasStopped" }]);
}

export function endElapsedPhases(store: AppStore, matchId: string, nowMs: number): void {
	const match = updateMatch(store, matchId, (value) => play.endElapsedPhases(value, nowMs));
	if (match?.phase && !play.findMatchCountdown(match)) {
		store.setState({ elapsedTurn: { matchId, nextPhase: match.phase } });
	}
}

/** Returns the elapsed turn while its match is still in the phase that followed it. */
export function selectElapsedTurn({ elapsedTurn, matchesById }: AppState): ElapsedTurn | null {
	const isCurrent =
		elapsedTurn && matchesById[elapsedTurn.matchId]?.phase === elapsedTurn.nextPhase;
	return isCurrent ? elapsedTurn : null;
}

export function dismissElapsedTurn(store: AppStore): void {
	store.setState({ elapsedTurn: null });
}

export function interruptPlay(store: AppStore, matchId: string): void {
	updateMatch(store, matchId, (match) => play.interruptPlay(match, Date.now()));
}

export function skipRemainingTurns(store: AppStore, matchId: string): void {
	updateMatchWithUndo(store, matchId, play.skipRemainingTurns, () => [
		{ key: "timer.turnsSkipped" },
	]);
}

export function startNextTurn(store: AppStore, matchId: string): void {
	updateMatch(store, matchId, (match) => play.startNextTurn(match, Date.now()));
}

export function controlMatchCountdown(
	store: AppStore,
	matchId: string,
	command: CountdownCommand,
): void {
	const applyCommand = (match: Match): Match =>
		play.controlMatchCountdown(match, command, Date.now());
	if (command !== "reset") updateMatch(store, matchId, applyCommand);
	else updateMatchWithUndo(store, matchId, applyCommand, () => [{ key: "timer.wasReset" }]);
}

export function cancelPlay(store: AppStore, matchId: string): void {
	updateMatch(store, matchId, play.cancelPlay);
}

function describeVote(match: Match, winnerTeamId: string): Message[] {
	const winner = findTeam(match, winnerTeamId);
	return [winner ? { key: "vote.won", values: { team: winner.name } } : { key: "vote.drawn" }];
}

export function recordVote(store: AppStore, matchId: string, winnerTeamId: string): void {
	const changedMatch = updateMatchWithUndo(
		store,
		matchId,
		(match) => play.recordVote(match, winnerTeamId, Date.now()),
		(match) => describeVote(match, winnerTeamId),
	);
	if (changedMatch) signalEvent(store, "point", "match");
}

export function changeVote(
	store: AppStore,
	matchId: string,
	cardId: string,
	winnerTeamId: string,
): void {
	updateMatchWithUndo(
		store,
		matchId,
		(match) => play.changeVote(match, cardId, winnerTeamId),
		(match) => describeVote(match, winnerTeamId),
	);
}

export function tossPuck(store: AppStore, matchId: string): void {
	updateMatch(store, matchId, (match) => play.tossPuck(match, store.services.randomSource));
}

export function swapStartingTeam(store: AppStore, matchId: string): void {
	updateMatch(store, matchId, play.swapStartingTeam);
}
