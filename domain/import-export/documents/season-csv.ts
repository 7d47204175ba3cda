import type { TFunction } from "i18next";
import { type CsvSeparator, formatCsv } from "@/domain/import-export/format-csv";
import { getTeam } from "@/domain/match-queries";
import { listExpelledPlayers } from "@/domain/play/fouls";
import { calculateResult, calculateScores } from "@/domain/results/scores";
import { countTeamFouls } from "@/domain/results/season/standings";
import { STAR_RANKS } from "@/domain/results/stars";
import type { Match } from "@/models/match";
import type { TeamPlayer } from "@/models/team";

const TEAM_NUMBERS = [1, 2];

function listHeaders(t: TFunction): string[] {
	return [
		t("season.csv.date"),
		t("season.csv.match"),
		...TEAM_NUMBERS.flatMap((teamNumber) => [
			t("season.csv.team", { teamNumber }),
			t("season.csv.points", { teamNumber }),
			t("season.csv.fouls", { teamNumber }),
		]),
		t("season.csv.winner"),
		...STAR_RANKS.map((rank) => t(`match.star.${rank}`)),
		t("match.expulsions"),
		t("match.venue"),
		t("match.referee"),
	];
}

function listMatchCells(match: Match): (string | number)[] {
	const { isDraw, leading } = calculateResult(match);
	const formatPlayer = ({ teamId, playerName }: TeamPlayer): string =>
		`${playerName} (${getTeam(match, teamId).name})`;
	return [
		match.date,
		match.title,
		...calculateScores(match).flatMap(({ team, totalPoints }) => [
			team.name,
			totalPoints,
			countTeamFouls(match, team),
		]),
		isDraw ? "" : leading.team.name,
		...match.stars.map((star) => (star ? formatPlayer(star) : "")),
		listExpelledPlayers(match).map(formatPlayer).join(", "),
		match.venue,
		match.referee,
	];
}

/** Returns one row per match, oldest first. `matches` must be newest first. */
export function formatSeasonCsv(
	matches: readonly Match[],
	separator: CsvSeparator,
	t: TFunction,
): string {
	return formatCsv(listHeaders(t), matches.map(listMatchCells).reverse(), separator);
}
