import type { TFunction } from "i18next";
import { calculateScores } from "@/domain/results/scores";
import { isSamePlayer } from "@/domain/results/stars";
import type { Message } from "@/i18n/message";
import type { Match } from "@/models/match";
import type { MatchRules } from "@/models/match-rules";
import type { TeamPlayer } from "@/models/team";
import { listExpelledPlayers } from "./fouls";

/** Returns "3 fouls", or "3 foul points" when major fouls make the total differ from the calls. */
export function formatFoulTotal(rules: MatchRules, foulTotal: number, t: TFunction): string {
	return t(rules.majorFoulsOn ? "foul.pointCount" : "match.foulCount", { count: foulTotal });
}

function describePointChanges(match: Match, previousMatch: Match): Message[] {
	const previousScores = calculateScores(previousMatch);
	return calculateScores(match).flatMap(({ team, totalPoints }, teamIndex): Message[] => {
		const difference = totalPoints - (previousScores[teamIndex]?.totalPoints ?? 0);
		if (difference === 0) return [];
		const key = difference > 0 ? "foul.penalty" : "foul.penaltyWithdrawn";
		return [{ key, values: { count: Math.abs(difference), team: team.name } }];
	});
}

/** Returns the players that are expelled in `match` and not in `otherMatch`. */
function listExtraExpulsions(match: Match, otherMatch: Match): TeamPlayer[] {
	const otherPlayers = listExpelledPlayers(otherMatch);
	return listExpelledPlayers(match).filter(
		(player) => !otherPlayers.some((otherPlayer) => isSamePlayer(player, otherPlayer)),
	);
}

/** Describes the points and the expulsions given or withdrawn since `previousMatch`. */
export function describeConsequences(match: Match, previousMatch: Match): Message[] {
	return [
		...describePointChanges(match, previousMatch),
		...listExtraExpulsions(match, previousMatch).map(
			({ playerName }): Message => ({ key: "foul.expelled", values: { player: playerName } }),
		),
		...listExtraExpulsions(previousMatch, match).map(
			({ playerName }): Message => ({
				key: "foul.expulsionWithdrawn",
				values: { player: playerName },
			}),
		),
	];
}
