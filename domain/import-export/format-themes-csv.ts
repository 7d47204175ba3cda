import Papa from "papaparse";
import { FORMULA_START } from "@/domain/import-export/import/formula-escape";
import { DELIMITERS } from "@/domain/import-export/import/table-rows";
import type { ThemeBank } from "@/models/theme";

const LINE_END = "\r\n";

export function formatThemesCsv(
	bank: ThemeBank,
	headers: { theme: string; category: string },
	separator: "comma" | "semicolon",
): string {
	const delimiter = DELIMITERS[separator];
	const categoryNamesById = new Map<string | null, string>(
		bank.categories.map((category) => [category.id, category.name]),
	);
	const headerLine = Papa.unparse([[headers.theme, headers.category]], { delimiter });
	// Quotes distinguish a theme that has the text of the header from a repeated header.
	const themeLines = Papa.unparse(
		bank.themes.map((theme) => [theme.text, categoryNamesById.get(theme.categoryId)]),
		{ delimiter, newline: LINE_END, quotes: true, escapeFormulae: FORMULA_START },
	);
	// Without the byte-order mark, Excel decodes the file in the system's legacy encoding.
	return `${Papa.BYTE_ORDER_MARK}${headerLine}${LINE_END}${themeLines}${LINE_END}`;
}
