import { getSearchKey } from "@/domain/text";
import { isFreeCategory } from "@/domain/themes/free-category";
import { MAX_TEXT_LENGTH, RANGES } from "@/models/limits";
import {
	isCategoryPlaceholder,
	isTeamRole,
	parseNature,
	parsePeriod,
	parsePlayerCount,
} from "../cells/parse-cells";
import { parseDurations } from "../cells/parse-durations";
import { hasMajority } from "../majority";
import { type HeaderLabel, inferHeaderLabel } from "./header-labels";

export interface Column {
	index: number;
	header: string;
	label: HeaderLabel | null;
	/** The cells that are not empty. */
	values: string[];
	/** True when any column of the table has a label. */
	isInLabelledTable: boolean;
}

export type ColumnPredicate = (column: Column) => boolean;

const SAMPLE_VALUE_COUNT = 200;
const WORD = /\p{L}{2}/u;
const INTEGER = /^\d+$/;
const SHORT_PHRASE = /^\D\S*( \S+){1,7}$/;
const SHORT_PHRASE_BONUS = 0.5;
const PLAYER_WORDS =
	/^(tous|all|everyone|capitaines?|captains?)$|^(max|min)\W+\d|^\d+ (vs?|contre) \d/;

export function isPlayersValue(value: string): boolean {
	return parsePlayerCount(value) !== null || PLAYER_WORDS.test(getSearchKey(value));
}

export function isDurationValue(value: string): boolean {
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

export function isCategoryValue(value: string): boolean {
	const isName = WORD.test(value) && !/^\d/.test(value) && !isCardValue(value);
	return isCategoryPlaceholder(value) || (isName && value.length <= MAX_TEXT_LENGTH.categoryName);
}

export function hasLabel(...labels: (HeaderLabel | null)[]): ColumnPredicate {
	return (column) => labels.includes(column.label);
}

export function mentionsLabel(...labels: (HeaderLabel | null)[]): ColumnPredicate {
	return (column) => labels.includes(inferHeaderLabel(column.header));
}

export function hasMostly(isValue: (value: string) => unknown): ColumnPredicate {
	return ({ values }) =>
		hasMajority(values.slice(0, SAMPLE_VALUE_COUNT), (value) => Boolean(isValue(value)));
}

export const isUnlabelled = hasLabel(null);
export const hasWords: ColumnPredicate = ({ values }) => values.some((value) => WORD.test(value));
export const isInUnlabelledTable: ColumnPredicate = (column) => !column.isInLabelledTable;
/** Bare numbers and dashes could be players, durations or the numbers of the cards. */
export const hasUnits: ColumnPredicate = ({ values }) =>
	values.some((value) => !INTEGER.test(value) && !isCategoryPlaceholder(value));
export const hasFewTeamRoles: ColumnPredicate = (column) => !hasMostly(isTeamRole)(column);
export const isFirst: ColumnPredicate = ({ index }) => index === 0;
export const isNotFirst: ColumnPredicate = ({ index }) => index > 0;
export const isInPeriodOrder: ColumnPredicate = ({ values }) => {
	const periods = values.map((value) => parsePeriod(value) ?? Number.NaN);
	return (
		new Set(periods).size < periods.length &&
		periods.every(
			(period, index) => period >= (periods[index - 1] ?? 1) && period <= RANGES.periods.max,
		)
	);
};

/** Themes differ from row to row and are mostly short phrases; categories and natures repeat. */
export function calculateThemeScore({ values }: Column): number {
	const texts = [...new Set(values)].filter((value) => WORD.test(value) && !isFreeCategory(value));
	return texts.length + texts.filter((text) => SHORT_PHRASE.test(text)).length * SHORT_PHRASE_BONUS;
}
