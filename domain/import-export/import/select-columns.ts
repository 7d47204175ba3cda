import { getSearchKey } from "@/domain/text";
import { MAX_TEXT_LENGTH } from "@/models/limits";
import { getHeaderKind, type HeaderKind, inferHeaderKind } from "./header-labels";
import { hasMajority } from "./majority";

export interface TableColumn {
	index: number;
	header: string | null;
	/** The cells that are not empty. */
	values: string[];
}

export interface ColumnSelection {
	themeColumnIndex: number;
	/** null when no column holds the category. */
	categoryColumnIndex: number | null;
}

const WORD = /\p{L}{2}/u;
const SHORT_PHRASE = /^\D\S*( \S+){1,7}$/;
const SHORT_PHRASE_BONUS = 0.5;
/** The other values of a referee's card: a nature, a player count or a duration. */
const CARD_VALUE = /^(\d.*|mixte|mixed|comparee?|compared|illimitee?s?|unlimited|tous|all)$/;

/** Themes differ from row to row and are mostly short phrases; categories and natures repeat. */
function calculateThemeScore(column: TableColumn): number {
	const texts = [...new Set(column.values)].filter((value) => WORD.test(value));
	const phraseCount = texts.filter((text) => SHORT_PHRASE.test(text)).length;
	return texts.length + phraseCount * SHORT_PHRASE_BONUS;
}

function isCategoryLike(value: string): boolean {
	return (
		value.length <= MAX_TEXT_LENGTH.categoryName &&
		WORD.test(value) &&
		!CARD_VALUE.test(getSearchKey(value))
	);
}

/** Returns the columns whose header is of the first of `kinds` that occurs. */
function filterByHeader(
	columns: readonly TableColumn[],
	kinds: readonly (HeaderKind | null)[],
	getKind: (header: string) => HeaderKind | null,
): TableColumn[] | undefined {
	return kinds
		.map((kind) => columns.filter((column) => getKind(column.header ?? "") === kind))
		.find((matchingColumns) => matchingColumns.length > 0);
}

function detectThemeColumnIndex(columns: readonly TableColumn[]): number {
	// A column headed "Impro" may hold only the numbers of the improvisations.
	const textColumns = columns.filter((column) => column.values.some((value) => WORD.test(value)));
	const candidates =
		filterByHeader(columns, ["theme"], getHeaderKind) ??
		filterByHeader(textColumns, ["text"], getHeaderKind) ??
		filterByHeader(textColumns, ["theme", "text"], inferHeaderKind) ??
		filterByHeader(columns, ["name", null], getHeaderKind) ??
		columns;
	const [bestCandidate] = candidates
		.map((column) => ({ index: column.index, score: calculateThemeScore(column) }))
		.sort((first, second) => second.score - first.score);
	return bestCandidate?.index ?? 0;
}

function detectCategoryColumn(
	columns: readonly TableColumn[],
	themeColumnIndex: number,
): TableColumn | undefined {
	// A category usually follows its theme.
	const candidates = [
		...columns.slice(themeColumnIndex + 1),
		...columns.slice(0, themeColumnIndex),
	];
	const labelledColumns =
		filterByHeader(candidates, ["category", "style"], getHeaderKind) ??
		filterByHeader(candidates, ["category", "style"], inferHeaderKind);
	if (labelledColumns) return labelledColumns[0];

	const hasKnownLabel = columns.some((column) => getHeaderKind(column.header ?? "") !== null);
	if (hasKnownLabel) return undefined;
	return candidates.find((column) => hasMajority(column.values, isCategoryLike));
}

/** Detects each column that `choice` leaves undefined or sets to an index that cannot be used. */
export function selectColumns(
	columns: readonly TableColumn[],
	choice: Partial<ColumnSelection>,
): ColumnSelection {
	const themeColumnIndex =
		columns.find(({ index }) => index === choice.themeColumnIndex)?.index ??
		detectThemeColumnIndex(columns.filter(({ index }) => index !== choice.categoryColumnIndex));
	if (choice.categoryColumnIndex === null) return { themeColumnIndex, categoryColumnIndex: null };

	const categoryColumn =
		columns.find(
			({ index }) => index === choice.categoryColumnIndex && index !== themeColumnIndex,
		) ?? detectCategoryColumn(columns, themeColumnIndex);
	return { themeColumnIndex, categoryColumnIndex: categoryColumn?.index ?? null };
}
