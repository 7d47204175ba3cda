import { preferItems } from "@/domain/prefer-items";
import { parseNatureHeading, parsePeriodHeading } from "../cells/headings";
import { parseNature } from "../cells/parse-cells";
import type { ImportKind } from "../grid/grid";
import {
	type Column,
	type ColumnPredicate,
	calculateThemeScore,
	hasFewTeamRoles,
	hasLabel,
	hasMostly,
	hasUnits,
	hasWords,
	isCategoryValue,
	isDurationValue,
	isFirst,
	isInPeriodOrder,
	isInUnlabelledTable,
	isNotFirst,
	isPlayersValue,
	isUnlabelled,
	mentionsLabel,
} from "./column-predicates";
import type { ColumnRole } from "./column-roles";
import { getHeaderLabel, SUBJECT_LABELS } from "./header-labels";

/** Tried in order: if no column has the role yet, one that has none and meets every predicate takes it. */
type Guess = [ColumnRole, ...ColumnPredicate[]];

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
	["note", hasLabel("note", "description", "rule", "style")],
	["players", isUnlabelled, mentionsLabel("players")],
	["duration", isUnlabelled, mentionsLabel("duration")],
	["period", isUnlabelled, isFirst, isInPeriodOrder],
	["period", isUnlabelled, isFirst, hasMostly(parsePeriodHeading)],
	["players", isUnlabelled, hasUnits, hasMostly(isPlayersValue)],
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
	["name", isUnlabelled, hasWords, hasFewTeamRoles],
	["name", isInUnlabelledTable],
	["lastName", isInUnlabelledTable, hasFewTeamRoles, hasMostly((value) => /^[^\d@]+$/.test(value))],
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

/** Returns the `candidates` that take `role`: all of them for a note, else the likeliest one. */
function selectColumns(candidates: Column[], role: ColumnRole, themeIndex: number): Column[] {
	if (role === "note" || candidates.length < 2) return candidates;
	if (role === "theme") {
		const scores = candidates.map(calculateThemeScore);
		const bestIndex = scores.indexOf(Math.max(...scores));
		return candidates.slice(bestIndex, bestIndex + 1);
	}
	// The other values of a row usually follow its theme.
	return preferItems(candidates, ({ index }) => index > themeIndex).slice(0, 1);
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

	for (const [role, ...predicates] of listGuesses(columns, kind)) {
		if (roles.includes(role)) continue;
		const candidates = columns.filter(
			(column) =>
				roles[column.index] === null && predicates.every((predicate) => predicate(column)),
		);
		for (const { index } of selectColumns(candidates, role, roles.indexOf("theme"))) {
			roles[index] = role;
		}
	}
	return roles;
}
