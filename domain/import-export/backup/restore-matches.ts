import { calculateHash } from "@/domain/calculate-hash";
import { cancelPlay, findMatchCountdown } from "@/domain/play/play";
import { applyCountdownCommand } from "@/domain/timer/countdown";
import { type Match, type MatchesById, matchSchema } from "@/models/match";

/** The length of a UUID. It keeps the id of a copy of a copy within the limit of idSchema. */
const ID_PREFIX_LENGTH = 36;

/** Returns the id that a match shares with its copies. */
export function getOriginalId(match: Match): string {
	return match.copiedFromId ?? match.id;
}

/** Omits the fields that a running countdown changes, and those that distinguish a copy. */
function serializeContent(match: Match): string {
	const content: Match = {
		...match,
		id: getOriginalId(match),
		phase: null,
		periodCountdown: null,
		updatedAt: match.createdAt,
		copiedFromId: null,
		sourceContentHash: null,
	};
	// The schema fixes the key order.
	return JSON.stringify(matchSchema.safeParse(content).data ?? content);
}

/** A copy's id depends only on the content of `match`, so a repeated restore finds the same copy. */
function createCopy(match: Match): Match {
	const sourceContentHash = calculateHash(serializeContent(match));
	return {
		...match,
		id: `${match.id.slice(0, ID_PREFIX_LENGTH)}-copy-${sourceContentHash}`,
		copiedFromId: getOriginalId(match),
		sourceContentHash,
	};
}

/**
 * Returns the matches that a restore adds: those with a new id, and a copy of each that differs.
 * `version1Hashes` has, by match id, the hashes that a restore under format version 1 gave its copies.
 */
export function listMissingMatches(
	localMatchesById: MatchesById,
	backupMatches: readonly Match[],
	version1Hashes?: ReadonlyMap<string, string>,
): Match[] {
	const localCopies = Object.values(localMatchesById).filter(
		(match) => match.copiedFromId !== null,
	);
	const localMatches = new Map(Object.entries(localMatchesById));

	return backupMatches.flatMap((match) => {
		const localMatch = localMatches.get(match.id);
		if (!localMatch) return [match];
		const content = serializeContent(match);
		const hashes = [calculateHash(content), version1Hashes?.get(match.id)];
		const copies = localCopies.filter(({ copiedFromId }) => copiedFromId === getOriginalId(match));
		const isRestored = [localMatch, ...copies].some(
			(version) =>
				hashes.some((hash) => hash === version.sourceContentHash) ||
				serializeContent(version) === content,
		);
		return isRestored ? [] : [createCopy(match)];
	});
}

/** Only one countdown may be active, so a card in a timed phase returns to revealed. */
export function stopCountdowns(match: Match, nowMs: number): Match {
	const periodCountdown =
		match.periodCountdown && applyCountdownCommand(match.periodCountdown, "pause", nowMs);
	return { ...(findMatchCountdown(match) ? cancelPlay(match) : match), periodCountdown };
}
