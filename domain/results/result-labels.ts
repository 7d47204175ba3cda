import type { TFunction } from "i18next";
import type { Match } from "@/models/match";
import type { TeamPlayer } from "@/models/team";
import { calculateResult } from "./scores";
import { STAR_RANKS } from "./stars";

interface AwardedStar {
	label: string;
	player: TeamPlayer;
}

export function formatMatchResult(match: Match, t: TFunction): string {
	if (match.status !== "finished") return t("documents.unfinished");
	const { isDraw, leading } = calculateResult(match);
	return isDraw ? t("match.drawnMatch") : t("match.winner", { team: leading.team.name });
}

/** Returns "against Blue Moons", or both team names after a draw. */
export function formatResultTeams(match: Match, t: TFunction): string {
	const { isDraw, leading, trailing } = calculateResult(match);
	return t(isDraw ? "recap.between" : "recap.against", {
		team: leading.team.name,
		opponent: trailing.team.name,
	});
}

export function listAwardedStars(match: Match, t: TFunction): AwardedStar[] {
	return STAR_RANKS.flatMap((rank, starIndex) => {
		const player = match.stars[starIndex];
		return player ? [{ label: t(`match.star.${rank}`), player }] : [];
	});
}
