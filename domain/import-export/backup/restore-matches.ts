import { cancelPlay, findMatchCountdown } from "@/domain/play/play";
import { type Match, type MatchesById, matchSchema } from "@/models/match";

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;
/** The length of a UUID. It keeps the id of a copy of a copy within the limit of idSchema. */
const ID_PREFIX_LENGTH = 36;
const COPY_ID_INFIX = "-copy-";

export function isRestoredCopy(match: Match): boolean {
	return match.id.includes(COPY_ID_INFIX);
}

/** Returns the 32-bit FNV-1a hash of `text`, in hexadecimal. */
function calculateHash(text: string): string {
	let hash = FNV_OFFSET_BASIS;
	for (let index = 0; index < text.length; index++) {
		hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
	}
	return (hash >>> 0).toString(16);
}

/** Leaves out the phase, which the clock advances by itself. The schema fixes the key order. */
function serializeContent(match: Match): string {
	const content = cancelPlay(match);
	return JSON.stringify(matchSchema.safeParse(content).data ?? content);
}

/** A copy's id depends only on the backed-up content, so a repeated restore finds the same copy. */
function getRestoredId(match: Match, localMatch: Match | undefined): string {
	if (!localMatch) return match.id;
	const content = serializeContent(match);
	if (content === serializeContent(localMatch)) return match.id;
	return `${match.id.slice(0, ID_PREFIX_LENGTH)}${COPY_ID_INFIX}${calculateHash(content)}`;
}

/** Only one countdown may be active, so a restored card in a timed phase returns to revealed. */
function removeCountdown(match: Match): Match {
	return findMatchCountdown(match) ? cancelPlay(match) : match;
}

/** Returns the matches that a restore adds: those with a new id, and a copy of each that differs. */
export function listMissingMatches(
	localMatchesById: MatchesById,
	backupMatches: readonly Match[],
): Match[] {
	const localMatches = new Map(Object.entries(localMatchesById));
	return backupMatches
		.map((match) => ({ ...match, id: getRestoredId(match, localMatches.get(match.id)) }))
		.filter((match) => !localMatches.has(match.id))
		.map(removeCountdown);
}
