import type { TFunction } from "i18next";
import { COLUMN_ROLES } from "@/domain/import-export/import/table/column-roles";
import { formatDurations } from "@/domain/labels";
import { BLANK_CATEGORY_INPUT, type ThemeBank } from "@/models/theme";
import { type CsvSeparator, formatCsv } from "./format-csv";

type CsvRow = Partial<Record<(typeof COLUMN_ROLES.themes)[number], string>>;

const HIDDEN_FLAG = "x";

/** Returns one row for each category, with its details, and then one for each theme. */
function listRows({ categories, themes }: ThemeBank): CsvRow[] {
	const categoryNamesById = new Map<string | null, string>(
		categories.map((category) => [category.id, category.name]),
	);
	const categoryRows = categories.map(({ name, rule, defaultDurationsSec, minPlayerCount }) => ({
		category: name,
		rule,
		defaultDuration: defaultDurationsSec.length > 0 ? formatDurations(defaultDurationsSec) : "",
		minPlayers: minPlayerCount > BLANK_CATEGORY_INPUT.minPlayerCount ? `${minPlayerCount}` : "",
	}));
	const themeRows = themes.map(({ text, categoryId, isHidden }) => ({
		theme: text,
		category: categoryNamesById.get(categoryId),
		hidden: isHidden ? HIDDEN_FLAG : "",
	}));
	return [...categoryRows, ...themeRows];
}

/** Returns a CSV file that imports back as `bank`. */
export function formatThemesCsv(bank: ThemeBank, separator: CsvSeparator, t: TFunction): string {
	const roles = COLUMN_ROLES.themes;
	return formatCsv(
		roles.map((role) => t(`import.roles.${role}`)),
		listRows(bank).map((row) => roles.map((role) => row[role] || undefined)),
		separator,
	);
}
