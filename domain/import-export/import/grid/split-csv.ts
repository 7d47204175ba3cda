import Papa from "papaparse";
import { removeFormulaEscape } from "./formula-escape";
import { countFilledCells, type GridRow } from "./grid";
import { escapeLiteralQuotes } from "./literal-quotes";

export const CODE_FENCE = /^\s*```\w*\s*$/;
/** A line with a delimiter is not a comment, since it may be a header such as "# ;Title". */
const COMMENT = /^(#{1,6}|\/\/) [^\t;,|]*$/;
const UNCLOSED_QUOTE = /^"[^"]*$/;

/** A lone opening quote that the row escapes as valid CSV, as export does, is part of the text. */
function hasUnclosedQuote(cells: readonly string[], text: string): boolean {
	return cells.some((cell) => UNCLOSED_QUOTE.test(cell) && !text.includes(Papa.unparse([[cell]])));
}

/** Splits `text`, whose lines must end with "\n", at `delimiter` and with CSV quoting. */
export function splitCsv(text: string, delimiter: string): GridRow[] {
	const csv = escapeLiteralQuotes(text, delimiter);
	const lines = text.split("\n");
	const rows: GridRow[] = [];
	let lineIndex = 0;
	let hasData = false;

	for (const cells of Papa.parse<string[]>(csv, { delimiter, newline: "\n" }).data) {
		const lineCount = cells.join("").split("\n").length;
		const row: GridRow = {
			rowNumber: rows.length + 1,
			text: lines.slice(lineIndex, lineIndex + lineCount).join("\n"),
			cells: cells.map((cell) => removeFormulaEscape(cell.trim())),
		};
		if (CODE_FENCE.test(row.text) || (!hasData && COMMENT.test(row.text))) {
			row.exclusion = "skipped";
		} else if (countFilledCells(row) > 0) {
			hasData = true;
			if (hasUnclosedQuote(cells, row.text)) row.exclusion = "unclosed_quote";
		}
		rows.push(row);
		lineIndex += lineCount;
	}
	return rows.filter((row) => countFilledCells(row) > 0);
}
