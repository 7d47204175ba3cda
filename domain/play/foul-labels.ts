import type { TFunction } from "i18next";
import { joinDetails } from "@/domain/labels";
import { getTeam } from "@/domain/match-queries";
import { calculateScores } from "@/domain/results/scores";
import { isSamePlayer } from "@/domain/results/stars";
import { type Message, translateMessage } from "@/i18n/message";
import type { FoulCorrection, FoulInput } from "@/models/foul";
import type { Match } from "@/models/match";
import type { MatchRules } from "@/models/match-rules";
import type { TeamPlayer } from "@/models/team";
import { calculateFoulTotal, editFoul, listExpelledPlayers, recordFoul } from "./fouls";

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

export function formatOffender(match: Match, { teamId, playerName }: FoulInput): string {
	return playerName ?? getTeam(match, teamId).name;
}

/** Returns "Cliché on Camille". */
export function formatCall(match: Match, foul: FoulInput, t: TFunction): string {
	return t("foul.call", {
		type: t(`foulTypes.${foul.type}`),
		offender: formatOffender(match, foul),
	});
}

function translateConsequences(match: Match, previousMatch: Match, t: TFunction): string[] {
	return describeConsequences(match, previousMatch).map((message) => translateMessage(message, t));
}

/** Returns what recording `input` would do: "That makes 3 fouls · 1 point to Blue Moons". */
export function previewFoul(match: Match, input: FoulInput, t: TFunction): string {
	const changedMatch = recordFoul(match, input, "preview", 0);
	const total = formatFoulTotal(match.rules, calculateFoulTotal(changedMatch, input.teamId), t);
	return joinDetails([
		t("foul.newTotal", { total }),
		...translateConsequences(changedMatch, match, t),
	]);
}

/** Returns the points and the expulsions that `correction` would give or withdraw. */
export function previewCorrection(
	match: Match,
	foulId: string,
	correction: FoulCorrection,
	t: TFunction,
): string {
	return joinDetails(translateConsequences(editFoul(match, foulId, correction), match, t));
}
