import { getDuplicateKey } from "@/domain/text";
import { MAX_TEXT_LENGTH, RANGES } from "@/models/limits";
import type { CategoryInput } from "@/models/theme";
import { isCategoryPlaceholder, parsePlayerCount, parseText } from "./cells/parse-cells";
import { type DurationFormat, parseDurations } from "./cells/parse-durations";
import { type Exclusion, type GridRow, listDataRows, type RefusalReason } from "./grid/grid";
import { createReport, type ImportSource, type TableOptions } from "./table/read-table";
import {
	getCell,
	getDurationFormat,
	type ImportReport,
	listCells,
	reportRow,
	type Table,
} from "./table/table";

export interface ImportedTheme {
	text: string;
	categoryName: string | null;
	isHidden?: true;
}

export interface ThemeList extends ImportReport {
	themes: ImportedTheme[];
	/** The categories that have a row of their own, or details on a theme's row. */
	categories: CategoryInput[];
	/** The texts that repeat an earlier row of the same list. */
	duplicateTexts: string[];
}

const CATEGORY_DETAIL_ROLES = ["rule", "defaultDuration", "minPlayers"] as const;
const NEGATIVE_FLAG = /^(|no|non|false|faux|0|-)$/i;

/** In a table that describes categories, a row without a theme stands for its category. */
function isCategoryRow(table: Table, row: GridRow): boolean {
	const describesCategories =
		!table.roles.includes("theme") ||
		CATEGORY_DETAIL_ROLES.some((role) => table.roles.includes(role));
	const hasTheme = listCells(table, row, "theme").length > 0;
	return describesCategories && !hasTheme && getCell(table, row, "category") !== "";
}

function parseCategory(
	table: Table,
	row: GridRow,
	format: DurationFormat,
): CategoryInput | RefusalReason {
	const name = parseText(getCell(table, row, "category"));
	const rule = getCell(table, row, "rule");
	const durationCell = getCell(table, row, "defaultDuration");
	const defaultDurationsSec = durationCell === "" ? [] : parseDurations(durationCell, format);
	const playerCount = parsePlayerCount(getCell(table, row, "minPlayers"));

	if (name.length > MAX_TEXT_LENGTH.categoryName) return "category_too_long";
	if (rule.length > MAX_TEXT_LENGTH.categoryRule) return "rule_too_long";
	if (defaultDurationsSec === null) return "invalid_duration";
	if (playerCount === null || playerCount > RANGES.minPlayerCount.max)
		return "invalid_player_count";
	const minPlayerCount = Math.max(playerCount, RANGES.minPlayerCount.min);
	return { name, rule, defaultDurationsSec, minPlayerCount };
}

/** Reads the themes and categories of `source`. docs/FILE-FORMATS.md describes the accepted forms. */
export function parseThemeList(source: ImportSource, options: TableOptions = {}): ThemeList {
	const report = createReport(source, "themes", options);
	const { table } = report;
	const format = getDurationFormat(table, table.rows, "defaultDuration");
	const themesByKey = new Map<string, ImportedTheme>();
	const categoriesByKey = new Map<string, CategoryInput>();
	const duplicateTexts: string[] = [];

	// A category that has a row of its own is real, even when it is named "None".
	const categoryRows = new Set(listDataRows(table.rows).filter((row) => isCategoryRow(table, row)));
	const declaredNames = new Set([...categoryRows].map((row) => getCell(table, row, "category")));

	function addTheme(row: GridRow, text: string, categoryName: string | null): void {
		const key = getDuplicateKey(text);
		const isHidden = !NEGATIVE_FLAG.test(getCell(table, row, "hidden"));
		if (text.length > MAX_TEXT_LENGTH.theme) reportRow(report, { ...row, text }, "theme_too_long");
		else if (themesByKey.has(key)) duplicateTexts.push(text);
		else themesByKey.set(key, { text, categoryName, ...(isHidden && { isHidden }) });
	}

	/** Returns the reason when `row` is not added. */
	function addRow(row: GridRow): Exclusion | null {
		const category = parseCategory(table, row, format);
		if (typeof category === "string") return category;
		const themeCells = listCells(table, row, "theme");
		if (themeCells.length === 0 && !categoryRows.has(row)) return "missing_theme";

		const hasCategory = declaredNames.has(category.name) || !isCategoryPlaceholder(category.name);
		const hasDetails = CATEGORY_DETAIL_ROLES.some((role) => getCell(table, row, role) !== "");
		const key = getDuplicateKey(category.name);
		if (categoriesByKey.has(key)) {
			if (categoryRows.has(row)) duplicateTexts.push(category.name);
		} else if (categoryRows.has(row) || (hasCategory && hasDetails)) {
			categoriesByKey.set(key, category);
		}
		for (const { cell } of themeCells) {
			addTheme(row, parseText(cell), hasCategory ? category.name : null);
		}
		return null;
	}

	for (const row of table.rows) {
		const exclusion = row.exclusion ?? addRow(row);
		if (exclusion) reportRow(report, row, exclusion);
	}
	return {
		...report,
		themes: [...themesByKey.values()],
		categories: [...categoriesByKey.values()],
		duplicateTexts,
	};
}
