import type { TFunction } from "i18next";
import { toCalendarDate } from "@/domain/dates";
import type { BackupOmissions } from "@/domain/import-export/backup/backup-format";
import { formatBackup } from "@/domain/import-export/backup/format-backup";
import type { DocumentContext } from "@/domain/import-export/documents/document-context";
import { buildMatchFileName, createSlug } from "@/domain/import-export/documents/file-name";
import { buildProgrammeHtml } from "@/domain/import-export/documents/programme-html";
import { buildProgrammeText } from "@/domain/import-export/documents/programme-text";
import { buildRecapHtml } from "@/domain/import-export/documents/recap-html";
import { buildRecapText } from "@/domain/import-export/documents/recap-text";
import { formatSeasonCsv } from "@/domain/import-export/documents/season-csv";
import { buildStandingsText } from "@/domain/import-export/documents/standings-text";
import { formatThemesCsv } from "@/domain/import-export/format-themes-csv";
import { formatSeason } from "@/domain/results/season/season-labels";
import { listSeasonMatches, type Season } from "@/domain/results/season/seasons";
import { getByteLength } from "@/domain/text";
import { MAX_BYTES } from "@/models/limits";
import type { Match } from "@/models/match";
import type { AppStore, ExportKind } from "@/store/app-store";
import { showNotice } from "@/store/notices";
import { getLanguage } from "@/store/settings/settings-actions";
import { getThemeBank } from "@/store/themes/bank-updates";

const RECAP = {
	buildHtml: buildRecapHtml,
	buildText: buildRecapText,
	labelKey: "documents.recapFileLabel",
} as const;
const PROGRAMME = {
	buildHtml: buildProgrammeHtml,
	buildText: buildProgrammeText,
	labelKey: "documents.programmeFileLabel",
} as const;

const MATCH_EXPORTS = {
	recapPdf: { ...RECAP, isPdf: true },
	recapText: { ...RECAP, isPdf: false },
	programmePdf: { ...PROGRAMME, isPdf: true },
	programmeText: { ...PROGRAMME, isPdf: false },
};

export type MatchExportKind = keyof typeof MATCH_EXPORTS;

type ExportOutcome = "shared" | "failed" | "busy";

/** Runs one export at a time: on Android, concurrent prints hang and concurrent shares throw. */
async function runExport(
	store: AppStore,
	kind: ExportKind,
	shareFile: () => Promise<void>,
): Promise<ExportOutcome> {
	if (store.getState().activeExport) return "busy";
	store.setState({ activeExport: kind });
	try {
		await shareFile();
		return "shared";
	} catch {
		return "failed";
	} finally {
		store.setState({ activeExport: null });
	}
}

/** Like `runExport`, and reports a failure in a notice. */
export async function runDataExport(
	store: AppStore,
	kind: ExportKind,
	shareFile: () => Promise<void>,
): Promise<void> {
	if ((await runExport(store, kind, shareFile)) === "failed")
		showNotice(store, { messages: [{ key: "export.failed" }] });
}

function getDocumentContext(store: AppStore, t: TFunction): DocumentContext {
	const { categories, settings } = store.getState();
	return { t, language: getLanguage(store), categories, caucusSec: settings.caucusSec };
}

export function buildMatchText(
	store: AppStore,
	match: Match,
	kind: MatchExportKind,
	t: TFunction,
): string {
	return MATCH_EXPORTS[kind].buildText(match, getDocumentContext(store, t));
}

export function exportMatch(
	store: AppStore,
	match: Match,
	kind: MatchExportKind,
	t: TFunction,
): Promise<ExportOutcome> {
	const { fileExporter } = store.services;
	const { buildHtml, labelKey, isPdf } = MATCH_EXPORTS[kind];
	return runExport(store, kind, () => {
		const baseName = buildMatchFileName(match, t(labelKey));
		return isPdf
			? fileExporter.sharePdf(baseName, buildHtml(match, getDocumentContext(store, t)))
			: fileExporter.shareText(baseName, "txt", buildMatchText(store, match, kind, t));
	});
}

/** Excel splits a CSV at the list separator of its locale. */
function getCsvSeparator(store: AppStore): "comma" | "semicolon" {
	return getLanguage(store) === "fr" ? "semicolon" : "comma";
}

export function exportThemes(store: AppStore, t: TFunction): Promise<void> {
	return runDataExport(store, "themes", () => {
		const csv = formatThemesCsv(getThemeBank(store), getCsvSeparator(store), t);
		return store.services.fileExporter.shareText(
			t("export.themesFileName", { date: toCalendarDate(Date.now()) }),
			"csv",
			csv,
		);
	});
}

/** Shares the standings as text, or the season's matches as CSV. */
export function exportSeason(
	store: AppStore,
	season: Season,
	fileType: "txt" | "csv",
	t: TFunction,
): Promise<void> {
	return runDataExport(store, "season", () => {
		const matches = listSeasonMatches(store.getState().matchesById, season);
		const text =
			fileType === "csv"
				? formatSeasonCsv(matches, getCsvSeparator(store), t)
				: buildStandingsText(season, matches, t);
		const baseName = createSlug(t("season.fileName", { season: formatSeason(season, t) }));
		return store.services.fileExporter.shareText(baseName, fileType, text);
	});
}

/** Returns what a backup made now would lack. */
export function findBackupOmissions(store: AppStore): BackupOmissions {
	const { photoStore, repository } = store.services;
	const missingPhotos = store
		.getState()
		.cardBacks.filter(({ imageFileName }) => photoStore.getPhotoUri(imageFileName) === null);
	return {
		// No backup has the running timer.
		unreadCollections: repository.listUnreadCollections().filter((name) => name !== "quickRun"),
		photoCount: missingPhotos.length,
	};
}

export function exportBackup(store: AppStore, t: TFunction): Promise<void> {
	const { fileExporter, photoStore } = store.services;
	return runDataExport(store, "backup", async () => {
		const photos: Record<string, string> = {};
		for (const { imageFileName } of store.getState().cardBacks) {
			const jpegBase64 = await photoStore.readPhoto(imageFileName);
			if (jpegBase64 !== null) photos[imageFileName] = jpegBase64;
		}
		const { unreadCollections } = findBackupOmissions(store);
		const text = formatBackup(store.getState(), photos, Date.now(), unreadCollections);
		// Restore refuses a larger file, so it is not exported.
		if (getByteLength(text) > MAX_BYTES.backupFile) {
			const values = { megabytes: MAX_BYTES.backupFile / 1e6 };
			showNotice(store, { messages: [{ key: "export.backupTooLarge", values }] });
			return;
		}
		await fileExporter.shareText(
			t("export.backupFileName", { date: toCalendarDate(Date.now()) }),
			"json",
			text,
		);
	});
}
