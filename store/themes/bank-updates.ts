import { type BankLimit, findExceededLimit } from "@/domain/themes/theme-bank";
import type { Message } from "@/i18n/message";
import { MAX_BYTES, MAX_COUNT } from "@/models/limits";
import type { ThemeBank } from "@/models/theme";
import type { AppStore } from "@/store/app-store";
import { expireNotices, showNotice } from "@/store/notices";

const BANK_SUBJECT_ID = "theme-bank";

export const BANK_LIMIT_MESSAGES: Record<BankLimit, Message> = {
	themeCount: { key: "themes.limit.themeCount", values: { maximum: MAX_COUNT.themes } },
	categoryCount: { key: "themes.limit.categoryCount", values: { maximum: MAX_COUNT.categories } },
	sizeBytes: { key: "themes.limit.sizeBytes", values: { megabytes: MAX_BYTES.themeBank / 1e6 } },
};

export function createRowIdentity(store: AppStore): { id: string; createdAt: string } {
	return { id: store.services.randomSource.createId(), createdAt: new Date().toISOString() };
}

export function getThemeBank(store: AppStore): ThemeBank {
	const { categories, themes } = store.getState();
	return { categories, themes };
}

function setThemeBank(
	store: AppStore,
	{ categories, themes }: ThemeBank,
	previousBank: ThemeBank | null,
): void {
	const notices = expireNotices(store.getState().notices, BANK_SUBJECT_ID);
	store.setState({ categories, themes, previousBank, notices });
}

/** Stores `bank`. When it exceeds a limit, names the limit in a notice and returns false. */
export function replaceBank(store: AppStore, bank: ThemeBank): boolean {
	const { categories, themes } = store.getState();
	// The merge of pending documents can leave the bank over a limit, so a deletion is always accepted.
	const isDeletion =
		bank.themes.length < themes.length || bank.categories.length < categories.length;
	const exceededLimit = isDeletion ? null : findExceededLimit(bank);
	if (exceededLimit) {
		showNotice(store, { messages: [BANK_LIMIT_MESSAGES[exceededLimit]] });
		return false;
	}
	setThemeBank(store, bank, getThemeBank(store));
	return true;
}

export function undoBankChange(store: AppStore): void {
	const { previousBank } = store.getState();
	if (previousBank) setThemeBank(store, previousBank, null);
}

/** Stores `bank` and offers Undo until the bank's next change. */
export function replaceBankWithUndo(store: AppStore, bank: ThemeBank, message: Message): void {
	if (!replaceBank(store, bank)) return;
	showNotice(store, {
		messages: [message],
		subjectId: BANK_SUBJECT_ID,
		undo: () => undoBankChange(store),
	});
}
