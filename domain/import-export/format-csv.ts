import Papa from "papaparse";
import { FORMULA_START } from "./import/grid/formula-escape";
import { DELIMITERS } from "./import/grid/grid";

export type CsvSeparator = "comma" | "semicolon";

const LINE_END = "\r\n";

/** Returns a CSV file for a spreadsheet. Every text of `rows` is quoted, and never read as a formula. */
export function formatCsv(
	headers: readonly string[],
	rows: readonly (string | number | undefined)[][],
	separator: CsvSeparator,
): string {
	const delimiter = DELIMITERS[separator];
	const headerLine = Papa.unparse([headers], { delimiter });
	const rowLines = Papa.unparse([...rows], {
		delimiter,
		newline: LINE_END,
		quotes: (cell) => typeof cell === "string",
		escapeFormulae: FORMULA_START,
	});
	// Without the byte-order mark, Excel decodes the file in the system's legacy encoding.
	return `${Papa.BYTE_ORDER_MARK}${headerLine}${LINE_END}${rowLines}${LINE_END}`;
}
