import type { TFunction } from "i18next";
import { joinDetails } from "@/domain/labels";
import { formatSeason, formatSeasonTotals } from "@/domain/results/season/season-labels";
import type { Season } from "@/domain/results/season/seasons";
import { calculateStandings, type Standing } from "@/domain/results/season/standings";
import { listStandingColumns } from "@/domain/results/season/stat-columns";
import type { Match } from "@/models/match";
import { formatField } from "./document-labels";
import { buildTextDocument } from "./text-document";

/** Each figure has its label, because a chat's proportional font does not keep columns aligned. */
function listStandingLines(standing: Standing, t: TFunction): string[] {
	const figures = listStandingColumns(t).map(
		({ label, formatValue }) => `${label}\u00a0${formatValue(standing)}`,
	);
	return [joinDetails([String(standing.rank), standing.team.name]), joinDetails(figures)];
}

export function buildStandingsText(
	season: Season,
	matches: readonly Match[],
	t: TFunction,
): string {
	return buildTextDocument([
		[
			formatField(t("season.standings"), formatSeason(season, t), t),
			formatSeasonTotals(matches, t),
		],
		...calculateStandings(matches).map((standing) => listStandingLines(standing, t)),
	]);
}
