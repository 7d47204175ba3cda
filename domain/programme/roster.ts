import { collapseWhitespace, getDuplicateKey, getSearchKey } from "@/domain/text";
import type { Team } from "@/models/team";

const LINE_BREAKS = /[\n\r\v\u2028\u2029]+/;
/** Word processors put a tab after a marker, so a marker can be a whole entry. */
const LIST_MARKER = /^([-–—*•◦·]|\d+[.)](?!\d))\s*/;

/** Splits a typed or pasted list into names, without list markers, blanks or duplicates. */
export function parseRoster(text: string): string[] {
	const lines = text.trim().split(LINE_BREAKS);
	// One spreadsheet row has a player per cell. Several rows have a player each, in one or more cells.
	const separators = lines.length === 1 ? /[\t,;]/ : /[,;]/;

	const namesByKey = new Map<string, string>();
	for (const entry of lines.flatMap((line) => line.split(separators))) {
		const name = collapseWhitespace(entry).replace(LIST_MARKER, "");
		const key = getDuplicateKey(name);
		if (name !== "" && !namesByKey.has(key)) namesByKey.set(key, name);
	}
	return [...namesByKey.values()];
}

/** Returns true when the words of one name are all in the other, whatever their case and accents. */
function isRespelling(firstName: string, secondName: string): boolean {
	const firstWords = getSearchKey(firstName).split(" ");
	const secondWords = getSearchKey(secondName).split(" ");
	return (
		firstWords.every((word) => secondWords.includes(word)) ||
		secondWords.every((word) => firstWords.includes(word))
	);
}

/** Returns the name under which `editedTeam` lists the player `playerName` of `team`. */
export function resolvePlayerName(playerName: string, team: Team, editedTeam: Team): string {
	if (editedTeam.players.includes(playerName)) return playerName;
	const [respelling, ...otherRespellings] = editedTeam.players.filter(
		(name) => !team.players.includes(name) && isRespelling(name, playerName),
	);
	return respelling && otherRespellings.length === 0 ? respelling : playerName;
}
