import * as period from "@/domain/play/period-countdown";
import { listMatchesWithCountdown } from "@/domain/play/play";
import type { AppStore } from "@/store/app-store";
import { updateMatch, updateMatchWithUndo } from "@/store/match-updates";

export function startPeriodCountdown(store: AppStore, matchId: string): void {
	updateMatch(store, matchId, (match) => period.startPeriodCountdown(match, Date.now()));
}

export function controlPeriodCountdown(
	store: AppStore,
	matchId: string,
	command: "pause" | "resume",
): void {
	updateMatch(store, matchId, (match) => period.controlPeriodCountdown(match, command, Date.now()));
}

export function adjustPeriodCountdown(store: AppStore, matchId: string, offsetSec: number): void {
	updateMatch(store, matchId, (match) =>
		period.adjustPeriodCountdown(match, offsetSec, Date.now()),
	);
}

export function resetPeriodCountdown(store: AppStore, matchId: string): void {
	updateMatchWithUndo(store, matchId, period.resetPeriodCountdown, () => [
		{ key: "periodCountdown.wasReset" },
	]);
}

/** Signals a period that reached zero after `sinceMs`. It has no sound, since a scene may be running. */
export function signalPeriodDeadline(store: AppStore, sinceMs: number, nowMs: number): void {
	const hasDeadlinePassed = listMatchesWithCountdown(store.getState().matchesById)
		.map(period.findPeriodDeadlineMs)
		.some((deadlineMs) => deadlineMs !== null && sinceMs < deadlineMs && deadlineMs <= nowMs);
	if (hasDeadlinePassed) store.services.haptics.triggerHaptic("warning");
}
