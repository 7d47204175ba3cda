import { type CollectedThemes, collectThemes } from "./collect-themes";
import { detectSeparator, removeSeparatorDeclaration, type Separator } from "./detect-separator";
import { readMarkdownTable } from "./markdown-table";
import { normalizeListText } from "./normalize-list-text";
import { type JsonListError, parseJsonList } from "./parse-json-list";
import { parseLines } from "./parse-lines";
import { parseTable, readDelimitedTable } from "./parse-table";
import type { ColumnSelection } from "./select-columns";

export type { ImportedTheme } from "./collect-themes";
export type { Separator };

/** An undefined option is detected. */
export interface ThemeListOptions extends Partial<ColumnSelection> {
	separator?: Separator;
}

type ThemeListError = JsonListError | "html_page";

export interface ThemeList extends CollectedThemes, ColumnSelection {
	format: "lines" | "table" | "json";
	separator: Separator;
	/** Empty unless `format` is "table". `sample` is the first value of the column. */
	columns: { header: string | null; sample: string }[];
	/** Set when the whole input is refused. */
	error: ThemeListError | null;
}

const EMPTY_THEME_LIST: ThemeList = {
	format: "lines",
	themes: [],
	duplicateTexts: [],
	refusedRows: [],
	separator: "none",
	columns: [],
	themeColumnIndex: 0,
	categoryColumnIndex: null,
	error: null,
};

const MARKUP_START = /^\s*<(!doctype|!--|\?xml|(html|head|meta|body|div|table|ul|ol|li|p)[\s>])/i;

/** Parses pasted text or a decoded file. docs/FILE-FORMATS.md describes the accepted forms. */
export function parseThemeList(text: string, options: ThemeListOptions = {}): ThemeList {
	const normalizedText = normalizeListText(text);
	if (MARKUP_START.test(normalizedText)) return { ...EMPTY_THEME_LIST, error: "html_page" };

	const json = parseJsonList(normalizedText);
	if (json) {
		return { ...EMPTY_THEME_LIST, ...collectThemes(json.rows), format: "json", error: json.error };
	}

	// `Separator` has no pipe: a Markdown table is reported as "tab", like other pasted cells.
	const allowsMarkdown = options.separator === undefined || options.separator === "tab";
	const markdownTable = allowsMarkdown ? readMarkdownTable(normalizedText) : null;
	const separator = markdownTable ? "tab" : (options.separator ?? detectSeparator(normalizedText));
	if (separator === "none") {
		return { ...EMPTY_THEME_LIST, ...collectThemes(parseLines(normalizedText)) };
	}

	const table =
		markdownTable ?? readDelimitedTable(removeSeparatorDeclaration(normalizedText), separator);
	const { rows, columns, selection } = parseTable(table, options);
	return {
		...collectThemes(rows),
		...selection,
		format: "table",
		separator,
		columns: columns.map(({ header, values }) => ({ header, sample: values[0] ?? "" })),
		error: null,
	};
}
