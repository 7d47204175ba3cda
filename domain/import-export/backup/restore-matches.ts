import { cancelPlay, findMatchCountdown } from "@/domain/play/play";
import { type Match, type MatchesById, matchSchema } from "@/models/match";

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;
/** The length of a UUID. It keeps the id of a copy of a copy within the limit of idSchema. */
const ID_PREFIX_LENGTH = 36;

/** Returns the 32-bit FNV-1a hash of `text`, in hexadecimal. */
function calculateHash(text: string): string {
	let hash = FNV_OFFSET_BASIS;
	for (let index = 0; index < text.length; index++) {
		hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
	}
	return (hash >>> 0).toString(16);
}

/** Omits the phase and `updatedAt`, which a deadline changes. The schema fixes the key order. */
function serializeContent(match: Match): string {
	const content = { ...cancelPlay(match), updatedAt: match.createdAt };
	return JSON.stringify(matchSchema.safeParse(content).data ?? content);
}

/** A copy's id depends only on the backed-up content, so a repeated restore finds the same copy. */
function copyIfDifferent(match: Match, localMatch: Match | undefined): Match {
	const content = serializeContent(match);
	if (!localMatch || content === serializeContent(localMatch)) return match;
	const sourceContentHash = calculateHash(content);
	return {
		...match,
		id: `${match.id.slice(0, ID_PREFIX_LENGTH)}-copy-${sourceContentHash}`,
		copiedFromId: match.copiedFromId ?? match.id,
		sourceContentHash,
	};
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
		.map((match) => copyIfDifferent(match, localMatches.get(match.id)))
		.filter((match) => !localMatches.has(match.id))
		.map(removeCountdown);
}
