import { joinDetails } from "@/domain/labels";
import { getSearchKey } from "@/domain/text";
import type { CardContent } from "@/models/card";
import type { Nature } from "@/models/fields";
import { MAX_TEXT_LENGTH, RANGES } from "@/models/limits";
import type { Category } from "@/models/theme";
import { parseNatureHeading, parsePeriodHeading } from "./cells/headings";
import { parseNature, parsePeriod, parseText } from "./cells/parse-cells";
import { countFilledCells, type Exclusion, type GridRow } from "./grid/grid";
import { type CardCells, type CardWarning, parseCard } from "./parse-card";
import { createReport, type ImportSource, type TableOptions } from "./table/read-table";
import {
	getCell,
	getDurationFormat,
	type ImportReport,
	listCells,
	reportRow,
	type Table,
} from "./table/table";

export interface ImportedCard {
	rowNumber: number;
	content: CardContent;
	/** null until a cell or a heading of the list has named a period. */
	period: number | null;
	warnings: CardWarning[];
}

export interface CardList extends ImportReport {
	cards: ImportedCard[];
}

const TOTAL =
	/^((duree|temps|sous|sub|grand)[ -]?)?totale?( (duration|time|(de la )?period.*))?\W*$/;
const INTERMISSION = /^\W*(entracte|pause|mi-temps|intermission|interval|break|half-?time)\W*$/;

/** Returns true for a total or an intermission. With a nature, the same word is a card's title. */
function isScheduleRow(table: Table, row: GridRow): boolean {
	if (parseNature(getCell(table, row, "nature"))) return false;
	const keys = row.cells.filter(Boolean).map(getSearchKey);
	const isTotal = keys.length > 1 && keys.some((key) => TOTAL.test(key));
	return isTotal || (table.roles.includes("nature") && INTERMISSION.test(keys[0] ?? ""));
}

/** Returns one card for each theme of `row`. Without a theme, a nature or a category makes a card. */
function listCardCells(table: Table, row: GridRow): CardCells[] {
	if (isScheduleRow(table, row)) return [];
	const cells: CardCells = {
		nature: getCell(table, row, "nature"),
		theme: "",
		players: getCell(table, row, "players"),
		category: getCell(table, row, "category"),
		duration: getCell(table, row, "duration"),
		note: joinDetails(listCells(table, row, "note").map(({ cell }) => cell)),
	};
	const themeCells = listCells(table, row, "theme");
	if (themeCells.length === 0) return parseNature(cells.nature) || cells.category ? [cells] : [];
	return themeCells.map(({ cell, header }) => ({
		...cells,
		theme: cell,
		// The header of a theme column may be a nature: "Mixtes", "Comparées".
		nature: cells.nature || (parseNatureHeading(header) ?? ""),
	}));
}

/** Returns the first cell of a row that may be a heading: it has one cell, or is not a card. */
function getHeadingText(table: Table, row: GridRow): string {
	const canBeHeading =
		countFilledCells(row) === 1 ||
		row.exclusion === "skipped" ||
		listCardCells(table, row).length === 0;
	return canBeHeading ? (row.cells.find(Boolean) ?? "") : "";
}

/** Reads the cards of `source`, in order. docs/FILE-FORMATS.md describes the accepted forms. */
export function parseCardList(
	source: ImportSource,
	categories: readonly Category[],
	options: TableOptions = {},
): CardList {
	const report = createReport(source, "cards", options);
	const { table } = report;
	const categoriesByKey = new Map(categories.map((row) => [getSearchKey(row.name), row]));
	// A total that reaches an hour must not change how the cards' times are read.
	const cardRows = table.rows.filter((row) => listCardCells(table, row).length > 0);
	const durationFormat = getDurationFormat(table, cardRows, "duration");
	const cards: ImportedCard[] = [];
	// Both apply to the rows below, as a merged period cell does.
	let period: number | null = null;
	let headingNature: Nature | null = null;
	// A heading past the last period is flagged on each card under it.
	let periodWarnings: CardWarning[] = [];

	function setPeriod(text: string, writtenPeriod: number | null): void {
		const isValid = writtenPeriod !== null && writtenPeriod <= RANGES.periods.max;
		if (isValid) period = writtenPeriod;
		periodWarnings = isValid ? [] : [{ role: "period", text: parseText(text) }];
	}

	/** Returns true when `row` is a heading, after applying it. */
	function applyHeading(row: GridRow): boolean {
		const text = getHeadingText(table, row);
		const headingPeriod = parsePeriodHeading(text);
		if (headingPeriod !== null) setPeriod(text, headingPeriod);
		// Beside a nature column, a row with only "Mixte" is a blank card.
		const isNatureHeading = countFilledCells(row) === 1 && !table.roles.includes("nature");
		const nature = isNatureHeading ? parseNatureHeading(text) : null;
		headingNature = nature ?? headingNature;
		return headingPeriod !== null || nature !== null;
	}

	/** Returns the reason when `row` is not added. */
	function addRow(row: GridRow): Exclusion | null {
		if (applyHeading(row)) return "skipped";
		const cardCells = listCardCells(table, row);
		// The table takes a row with only "Mixte" for a heading.
		const isBlankCard = row.exclusion === "missing_theme" && cardCells[0]?.theme === "";
		if (row.exclusion && !isBlankCard) return row.exclusion;

		const periodCell = getCell(table, row, "period");
		if (periodCell !== "") setPeriod(periodCell, parsePeriod(periodCell));
		if (cardCells.length === 0) return "missing_theme";

		for (const cells of cardCells) {
			const context = { categoriesByKey, durationFormat, headingNature, warnings: periodWarnings };
			const card = parseCard(cells, context);
			const isTooLong = card.content.themeText.length > MAX_TEXT_LENGTH.theme;
			if (isTooLong) reportRow(report, row, "theme_too_long");
			else cards.push({ ...card, rowNumber: row.rowNumber, period });
		}
		return null;
	}

	for (const row of table.rows) {
		const exclusion = addRow(row);
		if (exclusion) reportRow(report, row, exclusion);
	}
	return { ...report, cards };
}
