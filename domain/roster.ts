import { parseRoster } from "@/domain/import-export/import/parse-roster";
import { MAX_TEXT_LENGTH } from "@/models/limits";
import { createDistinctName, includesName } from "./distinct-name";
import { collapseWhitespace } from "./text";

export interface PlayerRename {
	oldName: string;
	newName: string;
}

/** The text being typed: names to add, or the new name of `renamedName`. */
export interface RosterInput {
	text: string;
	renamedName: string | null;
}

/** A list of distinct names in a form. It holds the typed text too, so that a submit includes it. */
export interface RosterDraft {
	names: string[];
	/** In the order in which they were made. */
	renames: PlayerRename[];
	input: RosterInput | null;
}

type RosterProblem = "tooManyNames" | "nameTooLong" | "nameTaken" | "noName";

export function createRosterDraft(names: string[]): RosterDraft {
	return { names, renames: [], input: null };
}

function isTooLong(name: string): boolean {
	return name.length > MAX_TEXT_LENGTH.personName;
}

function findAdditionProblem(
	{ names }: RosterDraft,
	addedNames: readonly string[],
	maxCount: number,
): RosterProblem | null {
	if (names.length + addedNames.length > maxCount) return "tooManyNames";
	return addedNames.some(isTooLong) ? "nameTooLong" : null;
}

/** Returns the reason why the input of `draft` cannot be applied, if there is one. */
export function findInputProblem(draft: RosterDraft, maxCount: number): RosterProblem | null {
	if (!draft.input) return null;
	const { text, renamedName } = draft.input;
	if (renamedName === null) {
		const addedNames = parseRoster(text);
		if (addedNames.length === 0 && text.trim() !== "") return "noName";
		return findAdditionProblem(draft, addedNames, maxCount);
	}

	if (isTooLong(collapseWhitespace(text))) return "nameTooLong";
	const otherNames = draft.names.filter((name) => name !== renamedName);
	return includesName(otherNames, text) ? "nameTaken" : null;
}

function appendNames(draft: RosterDraft, addedNames: readonly string[]): RosterDraft {
	const names = [...draft.names];
	for (const name of addedNames) {
		names.push(createDistinctName(name, names, MAX_TEXT_LENGTH.personName));
	}
	return { ...draft, names };
}

function renamePlayer(draft: RosterDraft, oldName: string, newName: string): RosterDraft {
	if (newName === "" || newName === oldName) return draft;
	return {
		...draft,
		names: draft.names.map((name) => (name === oldName ? newName : name)),
		renames: [...draft.renames, { oldName, newName }],
	};
}

/** Applies and closes the input of `draft`, which must have no problem. A repeated name is numbered. */
export function applyInput(draft: RosterDraft): RosterDraft {
	if (!draft.input) return draft;
	const { text, renamedName } = draft.input;
	const closedDraft = { ...draft, input: null };
	return renamedName === null
		? appendNames(closedDraft, parseRoster(text))
		: renamePlayer(closedDraft, renamedName, collapseWhitespace(text));
}

/** Adds names read from a file. Over a limit they become the input instead, to be corrected there. */
export function addNames(
	draft: RosterDraft,
	addedNames: readonly string[],
	maxCount: number,
): RosterDraft {
	if (!findAdditionProblem(draft, addedNames, maxCount)) return appendNames(draft, addedNames);
	return { ...draft, input: { text: addedNames.join("\n"), renamedName: null } };
}

export function removeName(draft: RosterDraft, removedName: string): RosterDraft {
	return { ...draft, names: draft.names.filter((name) => name !== removedName), input: null };
}

/** Returns the name that `playerName` has after `renames`. */
export function resolveRenames(playerName: string, renames: readonly PlayerRename[]): string {
	return renames.reduce(
		(name, { oldName, newName }) => (name === oldName ? newName : name),
		playerName,
	);
}
