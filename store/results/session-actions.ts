import * as sessionHistory from "@/domain/results/session-history";
import type { SessionRecord } from "@/models/session";
import type { AppState, AppStore } from "@/store/app-store";
import { expireNotices, showNotice } from "@/store/notices";

const SESSIONS_SUBJECT_ID = "sessions";

export function selectSessionCount(state: AppState): number {
	return Object.values(state.sessionsByMonth).reduce(
		(count, sessions) => count + sessions.length,
		0,
	);
}

export function deleteSession(store: AppStore, session: SessionRecord): void {
	store.setState((state) => ({
		sessionsByMonth: sessionHistory.deleteSession(state.sessionsByMonth, session),
	}));
	showNotice(store, {
		messages: [{ key: "history.deleted" }],
		subjectId: SESSIONS_SUBJECT_ID,
		undo: () =>
			store.setState((state) => ({
				sessionsByMonth: sessionHistory.addSession(state.sessionsByMonth, session),
			})),
	});
}

/** Also removes the Undo of an earlier deletion, which would restore that session. */
export function clearSessions(store: AppStore): void {
	store.setState(({ notices }) => ({
		sessionsByMonth: {},
		notices: expireNotices(notices, SESSIONS_SUBJECT_ID),
	}));
}
