import type { TFunction } from "i18next";
import { decodeTextFile } from "@/domain/import-export/decode-text-file";
import { buildMatchFileName } from "@/domain/import-export/documents/file-name";
import type { MatchFile } from "@/domain/import-export/match-file/match-file-format";
import {
	type MatchFileError,
	parseMatchFile,
} from "@/domain/import-export/match-file/parse-match-file";
import * as receiveMatch from "@/domain/import-export/match-file/receive-match";
import { mergeThemeBanks } from "@/domain/themes/merge-theme-banks";
import { MAX_BYTES } from "@/models/limits";
import { BLANK_CATEGORY_INPUT } from "@/models/theme";
import type { PickedFile } from "@/services/file-picker";
import type { AppStore } from "@/store/app-store";
import { setMatch, updateMatchWithUndo } from "@/store/match-updates";
import { createRowIdentity, getThemeBank, replaceBank } from "@/store/themes/bank-updates";
import { type FileContent, type PickError, pickFile, readFile } from "./file-actions";
import { runDataExport } from "./run-export";

export type MatchFileResult = { file: MatchFile } | { error: MatchFileError | PickError };

export function sendMatchFile(store: AppStore, file: MatchFile, t: TFunction): Promise<void> {
	const baseName = buildMatchFileName(file.match, t("matchFile.fileLabel"));
	return runDataExport(store, "matchFile", () =>
		store.services.fileExporter.shareText(baseName, "kazoo", JSON.stringify(file)),
	);
}

function parseContent(content: FileContent): MatchFileResult {
	if ("error" in content) return content;
	const decoded = decodeTextFile(content.bytes);
	return "error" in decoded ? { error: "foreign" } : parseMatchFile(decoded.text);
}

/** Validates a picked file, and stores nothing. Resolves to null when the user cancels. */
export async function pickMatchFile(store: AppStore): Promise<MatchFileResult | null> {
	const content = await pickFile(store, MAX_BYTES.matchFile);
	return content && parseContent(content);
}

/** Validates a file from another app, and stores nothing. */
export async function readMatchFile(file: PickedFile): Promise<MatchFileResult> {
	return parseContent(await readFile(file, MAX_BYTES.matchFile));
}

/** Adds the categories of `file` that the bank lacks, so that its cards show their rules. */
export function addMatchCategories(store: AppStore, file: MatchFile): void {
	const { randomSource } = store.services;
	const bank = getThemeBank(store);
	const { newCategories, exceedsLimit } = receiveMatch.compareCategories(bank.categories, file);
	if (newCategories.length === 0 || exceedsLimit) return;

	const categories = newCategories.map((category) => ({
		...BLANK_CATEGORY_INPUT,
		...category,
		...createRowIdentity(store),
	}));
	replaceBank(store, mergeThemeBanks(bank, { categories, themes: [] }, randomSource).bank);
}

/** Adds the match of `file`, as a copy when the device has a version of it. Returns its id. */
export function addReceivedMatch(store: AppStore, file: MatchFile): string {
	const localMatch = receiveMatch.findLocalMatch(store.getState().matchesById, file);
	const match = localMatch
		? receiveMatch.createReceivedCopy(file, localMatch, store.services.randomSource.createId())
		: receiveMatch.getReceivedMatch(file);
	setMatch(store, match.id, match);
	return match.id;
}

export function replaceMatch(store: AppStore, matchId: string, file: MatchFile): void {
	updateMatchWithUndo(
		store,
		matchId,
		(localMatch) => receiveMatch.replaceMatch(localMatch, file),
		() => [{ key: "matchFile.replaced" }],
	);
}
