import { getByteLength } from "@/domain/text";
import type { Match } from "@/models/match";

/** The date, three parts of this size and their separators stay under 200 bytes. */
const MAX_PART_BYTES = 60;

/** Letters and digits of any script, with their combining marks: no platform reserves these. */
const WORDS = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;
const CHARACTERS_WITH_MARKS = /\P{M}\p{M}*/gu;

function truncateToBytes(text: string, maxBytes: number): string {
	let truncatedText = "";
	for (const character of text.match(CHARACTERS_WITH_MARKS) ?? []) {
		if (getByteLength(truncatedText + character) > maxBytes) break;
		truncatedText += character;
	}
	return truncatedText;
}

export function createSlug(text: string): string {
	const words = text.normalize("NFC").match(WORDS) ?? [];
	return truncateToBytes(words.join("-"), MAX_PART_BYTES).replace(/-$/, "");
}

/** Returns a base name without extension: "2027-01-09_Red-Herrings_Blue-Moons_match-sheet". */
export function buildMatchFileName(match: Match, documentLabel: string): string {
	const teamNames = match.teams.map((team) => team.name);
	return [match.date, ...teamNames, documentLabel].map(createSlug).filter(Boolean).join("_");
}
