import * as quickRuns from "@/domain/quick-improv/quick-run";
import { addSession, listSessions } from "@/domain/results/session-history";
import {
	type CountdownChange,
	type CountdownCommand,
	isUnplayedCountdown,
} from "@/domain/timer/countdown";
import type { QuickRun, QuickScene } from "@/models/session";
import type { AppStore } from "@/store/app-store";
import { expireNotices, showNotice } from "@/store/notices";
import { saveChanges } from "@/store/persistence";
import { selectNextPlayers } from "./lineup-actions";

const RUN_SUBJECT_ID = "quick-run";

/** Every change of the run expires the Undo of a reset. */
function setQuickRun(store: AppStore, quickRun: QuickRun | null): void {
	store.setState(({ notices }) => ({
		quickRun,
		previousRun: null,
		notices: expireNotices(notices, RUN_SUBJECT_ID),
	}));
}

export function startQuickRun(store: AppStore, scene: QuickScene, turnIndex: number): void {
	const id = store.services.randomSource.createId();
	setQuickRun(store, quickRuns.startQuickRun(scene, turnIndex, id, Date.now()));
	dismissFinishedRun(store);
}

export function controlQuickRun(store: AppStore, command: CountdownCommand): void {
	const previousRun = store.getState().quickRun;
	const run = previousRun && quickRuns.controlQuickRun(previousRun, command, Date.now());
	if (run === previousRun) return;
	setQuickRun(store, run);
	if (command !== "reset") return;
	store.setState({ previousRun });
	showNotice(store, {
		messages: [{ key: "timer.wasReset" }],
		subjectId: RUN_SUBJECT_ID,
		undo: () => setQuickRun(store, store.getState().previousRun),
	});
}

/** Applies `change` to the run, and to the run that Undo restores. */
export function updateQuickCountdown(store: AppStore, change: CountdownChange): void {
	function applyChange(run: QuickRun | null): QuickRun | null {
		if (!run) return null;
		const countdown = change(run.countdown);
		return countdown === run.countdown ? run : { ...run, countdown };
	}
	const { quickRun, previousRun } = store.getState();
	store.setState({ quickRun: applyChange(quickRun), previousRun: applyChange(previousRun) });
}

async function confirmSave(store: AppStore, sessionId: string): Promise<void> {
	await saveChanges(store);
	const { finishedRun } = store.getState();
	if (finishedRun?.session.id !== sessionId) return;
	store.setState({ finishedRun: { ...finishedRun, isSaving: false } });
}

/** Ends the run, at zero or early, and saves its SessionRecord. An unplayed run is discarded. */
export function finishQuickRun(store: AppStore): void {
	const { quickRun: run, sessionsByMonth, notices } = store.getState();
	if (!run) return;
	if (isUnplayedCountdown(run.countdown)) {
		setQuickRun(store, null);
		return;
	}
	const session = quickRuns.createSessionRecord(run, Date.now());
	store.setState({
		sessionsByMonth: addSession(sessionsByMonth, session),
		quickRun: null,
		finishedRun: { session, run, isSaving: true },
		notices: expireNotices(notices, RUN_SUBJECT_ID),
	});
	// The card that stays under the timer must not name those who have just played.
	selectNextPlayers(store);
	void confirmSave(store, session.id);
}

/** Clears a run whose SessionRecord was written just before the process was killed. */
export function finishSavedQuickRun(store: AppStore): void {
	const { quickRun: run, sessionsByMonth } = store.getState();
	const session = run && listSessions(sessionsByMonth).find(({ id }) => id === run.id);
	if (session) store.setState({ quickRun: null, finishedRun: { session, run, isSaving: false } });
}

export function dismissFinishedRun(store: AppStore): void {
	if (store.getState().finishedRun) store.setState({ finishedRun: null });
}
