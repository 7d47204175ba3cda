import type { Message } from "@/i18n/message";
import type { AppStore, Notice } from "./app-store";

const NOTICE_DURATION_MS = 6000;

/** Replaces the visible notice, so that it always describes the latest action. */
export function showNotice(store: AppStore, notice: Omit<Notice, "id">): void {
	store.setState({ notices: [{ ...notice, id: store.services.randomSource.createId() }] });
}

/** Shows `message` after the notice on screen, so that it does not replace an Undo. */
export function enqueueNotice(store: AppStore, message: Message): void {
	const { notices } = store.getState();
	if (notices.some((notice) => notice.id === message.key)) return;
	store.setState({ notices: [...notices, { id: message.key, messages: [message] }] });
}

export function dismissNotice(store: AppStore, noticeId: string): void {
	store.setState(({ notices }) => ({ notices: notices.filter(({ id }) => id !== noticeId) }));
}

export function expireNotices(notices: Notice[], subjectId: string): Notice[] {
	return notices.flatMap((notice) => {
		if (notice.subjectId !== subjectId) return [notice];
		return notice.outlivesUndo ? [{ id: notice.id, messages: notice.messages }] : [];
	});
}

/** Dismisses each notice a fixed time after it appears, across screens. Returns the function that stops it. */
export function startNoticeExpiry(store: AppStore): () => void {
	let visibleId: string | undefined;
	let timeoutId: ReturnType<typeof setTimeout> | undefined;

	const unsubscribe = store.subscribe(({ notices: [notice] }) => {
		if (notice?.id === visibleId) return;
		visibleId = notice?.id;
		clearTimeout(timeoutId);
		if (notice) timeoutId = setTimeout(() => dismissNotice(store, notice.id), NOTICE_DURATION_MS);
	});
	return () => {
		unsubscribe();
		clearTimeout(timeoutId);
	};
}
