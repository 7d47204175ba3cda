import { getSearchKey } from "@/domain/text";
import { MAX_TEXT_LENGTH, RANGES } from "@/models/limits";
import { parseNatureHeading } from "../cells/headings";
import {
	isCategoryPlaceholder,
	parseNature,
	parsePeriod,
	parsePlayerCount,
} from "../cells/parse-cells";
import { parseDurations } from "../cells/parse-durations";
import type { ImportKind } from "../grid/grid";
import { hasMajority } from "../majority";
import type { ColumnRole } from "./column-roles";
import {
	getHeaderLabel,
	type HeaderLabel,
	inferHeaderLabel,
	SUBJECT_LABELS,
} from "./header-labels";

interface Column {
	index: number;
	header: string;
	label: HeaderLabel | null;
	/** The cells that are not empty. */
	values: string[];
	/** True when any column of the table has a label. */
	isInLabelledTable: boolean;
}

type ColumnTest = (column: Column) => boolean;
/** Gives the role to a column that has none and passes every test, unless another has that role. */
type Guess = [ColumnRole, ...ColumnTest[]];

const SAMPLE_VALUE_COUNT = 200;
const WORD = /\p{L}{2}/u;
const INTEGER = /^\d+$/;
const SHORT_PHRASE = /^\D\S*( \S+){1,7}$/;
const SHORT_PHRASE_BONUS = 0.5;
const PLAYER_WORDS =
	/^(tous|all|everyone|capitaines?|captains?)$|^(max|min)\W+\d|^\d+ (vs?|contre) \d/;

function isPlayersValue(value: string): boolean {
	return parsePlayerCount(value) !== null || PLAYER_WORDS.test(getSearchKey(value));
}

function isDurationValue(value: string): boolean {
	return Boolean(parseDurations(value, { players: 1 })?.length);
}

/** Returns true for a number, a nature, a number of players or a duration. */
export function isCardValue(value: string): boolean {
	if (isCategoryPlaceholder(value)) return false;
	return (
		INTEGER.test(value) ||
		parseNature(value) !== null ||
		isPlayersValue(value) ||
		isDurationValue(value)
	);
}

function isCategoryValue(value: string): boolean {
	const isName = WORD.test(value) && !/^\d/.test(value) && !isCardValue(value);
	return isCategoryPlaceholder(value) || (isName && value.length <= MAX_TEXT_LENGTH.categoryName);
}

function hasLabel(...labels: (HeaderLabel | null)[]): ColumnTest {
	return (column) => labels.includes(column.label);
}

function mentionsLabel(...labels: (HeaderLabel | null)[]): ColumnTest {
	return (column) => labels.includes(inferHeaderLabel(column.header));
}

function hasMostly(isValue: (value: string) => unknown): ColumnTest {
	return ({ values }) =>
		hasMajority(values.slice(0, SAMPLE_VALUE_COUNT), (value) => Boolean(isValue(value)));
}

const isUnlabelled = hasLabel(null);
const hasWords: ColumnTest = ({ values }) => values.some((value) => WORD.test(value));
const isInUnlabelledTable: ColumnTest = (column) => !column.isInLabelledTable;
const hasUnits: ColumnTest = ({ values }) => values.some((value) => !INTEGER.test(value));
/** Rules out the column that numbers the cards. */
const isNotFirst: ColumnTest = ({ index }) => index > 0;
const isInPeriodOrder: ColumnTest = ({ values }) => {
	const periods = values.map((value) => parsePeriod(value) ?? Number.NaN);
	return (
		new Set(periods).size < periods.length &&
		periods.every(
			(period, index) => period >= (periods[index - 1] ?? 1) && period <= RANGES.periods.max,
		)
	);
};

const LABELLED_THEME_GUESSES: Guess[] = [
	["theme", hasLabel("theme")],
	["theme", hasLabel("text"), hasWords],
	["theme", mentionsLabel("theme", "text"), hasWords],
	["theme", hasLabel("name")],
];
const LABELLED_CATEGORY_GUESSES: Guess[] = [
	["category", hasLabel("category")],
	["category", hasLabel("style")],
	["category", mentionsLabel("category", "style")],
];

const THEME_GUESSES: Guess[] = [
	...LABELLED_THEME_GUESSES,
	["theme", hasLabel(null, "description")],
	["theme"],
	...LABELLED_CATEGORY_GUESSES,
	["category", isInUnlabelledTable, hasMostly(isCategoryValue)],
	["rule", hasLabel("rule")],
	["defaultDuration", hasLabel("defaultDuration")],
	["minPlayers", hasLabel("minPlayers")],
	["hidden", hasLabel("hidden")],
];

const CATEGORY_GUESSES: Guess[] = [
	["category", hasLabel("category", "style", "name")],
	["rule", hasLabel("rule", "description")],
	["defaultDuration", hasLabel("defaultDuration", "duration")],
	["minPlayers", hasLabel("minPlayers")],
];

const CARD_GUESSES: Guess[] = [
	["nature", hasMostly(parseNature)],
	...LABELLED_THEME_GUESSES,
	...LABELLED_CATEGORY_GUESSES,
	["nature", hasLabel("nature")],
	["players", hasLabel("players")],
	["duration", hasLabel("duration", "defaultDuration")],
	["period", hasLabel("period")],
	["note", hasLabel("note", "description", "rule")],
	["players", isUnlabelled, mentionsLabel("players")],
	["duration", isUnlabelled, mentionsLabel("duration")],
	["period", isUnlabelled, (column) => column.index === 0, isInPeriodOrder],
	[
		"players",
		isUnlabelled,
		hasUnits,
		hasMostly(isPlayersValue),
		hasMostly((value) => !isCategoryPlaceholder(value)),
	],
	["duration", isUnlabelled, hasUnits, hasMostly(isDurationValue)],
	["theme", isUnlabelled],
	["category", isInUnlabelledTable, hasMostly(isCategoryValue)],
	["players", isInUnlabelledTable, isNotFirst, hasMostly(isPlayersValue)],
	["duration", isInUnlabelledTable, isNotFirst, hasMostly(isDurationValue)],
	["note", isInUnlabelledTable, hasWords],
];

const ROSTER_GUESSES: Guess[] = [
	["name", hasLabel("firstName")],
	["name", hasLabel("name", "players"), hasWords],
	["lastName", hasLabel("lastName", "name")],
	["name", isUnlabelled, hasWords],
	["name", isInUnlabelledTable],
	["lastName", isInUnlabelledTable, hasMostly((value) => /^[^\d@]+$/.test(value))],
];

/** A list of categories has one column of names, and describes them. */
function isCategoryList(columns: readonly Column[]): boolean {
	const [nameColumn, ...otherSubjects] = columns.filter(mentionsLabel(...SUBJECT_LABELS));
	if (!nameColumn || otherSubjects.length > 0) return false;
	const hasDetails = columns.some(hasLabel("rule", "description", "defaultDuration"));
	if (nameColumn.label === "name") return hasDetails;
	return nameColumn.label === "category" && (hasDetails || !columns.some(isUnlabelled));
}

function listGuesses(columns: readonly Column[], kind: ImportKind): Guess[] {
	if (kind === "cards") return CARD_GUESSES;
	if (kind === "roster") return ROSTER_GUESSES;
	return isCategoryList(columns) ? CATEGORY_GUESSES : THEME_GUESSES;
}

/** Themes differ from row to row and are mostly short phrases; categories and natures repeat. */
function calculateThemeScore({ values }: Column): number {
	const texts = [...new Set(values)].filter((value) => WORD.test(value));
	return texts.length + texts.filter((text) => SHORT_PHRASE.test(text)).length * SHORT_PHRASE_BONUS;
}

function findThemeColumn(columns: readonly Column[]): Column | undefined {
	const scores = columns.map(calculateThemeScore);
	return columns[scores.indexOf(Math.max(...scores))];
}

/** Returns a role for each column, from its header, else from what its values parse as. */
export function guessRoles(
	tableColumns: readonly Pick<Column, "header" | "values">[],
	kind: ImportKind,
): (ColumnRole | null)[] {
	const labels = tableColumns.map(({ header }) => getHeaderLabel(header));
	const isInLabelledTable = labels.some(Boolean);
	const columns = tableColumns.map(
		(column, index): Column => ({
			...column,
			index,
			label: labels[index] ?? null,
			isInLabelledTable,
		}),
	);
	// Columns headed "Mixed" and "Compared" each hold themes.
	const roles = columns.map((column): ColumnRole | null =>
		kind !== "roster" && parseNatureHeading(column.header) && hasWords(column) ? "theme" : null,
	);

	for (const [role, ...tests] of listGuesses(columns, kind)) {
		if (roles.includes(role)) continue;
		const candidates = columns.filter(
			(column) => roles[column.index] === null && tests.every((test) => test(column)),
		);
		// The other values of a row usually follow its theme.
		const nextColumn = candidates.find(({ index }) => index > roles.indexOf("theme"));
		const column = role === "theme" ? findThemeColumn(candidates) : (nextColumn ?? candidates[0]);
		if (column) roles[column.index] = role;
	}
	return roles;
}
