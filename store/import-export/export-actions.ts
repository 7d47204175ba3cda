import type { TFunction } from "i18next";
import { toCalendarDate } from "@/domain/dates";
import type { DocumentContext } from "@/domain/import-export/documents/document-context";
import { buildMatchFileName, createSlug } from "@/domain/import-export/documents/file-name";
import { buildProgrammeHtml } from "@/domain/import-export/documents/programme/programme-html";
import { buildProgrammeText } from "@/domain/import-export/documents/programme/programme-text";
import { buildRecapHtml } from "@/domain/import-export/documents/recap/recap-html";
import { buildRecapText } from "@/domain/import-export/documents/recap/recap-text";
import { formatSeasonCsv } from "@/domain/import-export/documents/season-csv";
import { buildStandingsText } from "@/domain/import-export/documents/standings-text";
import type { CsvSeparator } from "@/domain/import-export/format-csv";
import { formatThemesCsv } from "@/domain/import-export/format-themes-csv";
import { formatSeason } from "@/domain/results/season/season-labels";
import { listSeasonMatches, type Season } from "@/domain/results/season/seasons";
import type { Match } from "@/models/match";
import type { AppStore } from "@/store/app-store";
import { getLanguage } from "@/store/settings/settings-actions";
import { getThemeBank } from "@/store/themes/bank-updates";
import { type ExportOutcome, runDataExport, runExport } from "./run-export";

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
function getCsvSeparator(store: AppStore): CsvSeparator {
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
