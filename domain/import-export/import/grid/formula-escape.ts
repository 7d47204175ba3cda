/**
 * Matches a cell that export prefixes with an apostrophe. A cell that already looks escaped gets
 * one too, so that import can always remove exactly one.
 */
export const FORMULA_START = /^'*[=+\-@]/;

export function removeFormulaEscape(cell: string): string {
	return cell.startsWith("'") && FORMULA_START.test(cell) ? cell.slice(1) : cell;
}
