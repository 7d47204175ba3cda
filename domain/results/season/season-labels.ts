import type { TFunction } from "i18next";
import { joinDetails } from "@/domain/labels";
import type { Match } from "@/models/match";
import { countPlayedCards, type Season } from "./seasons";

/** Returns "2026–27" or "All time". */
export function formatSeason(season: Season, t: TFunction): string {
	return season === "all_time" ? t("season.allTime") : `${season}–${String(season + 1).slice(-2)}`;
}

/** Returns "10 matches · 118 scenes". */
export function formatSeasonTotals(matches: readonly Match[], t: TFunction): string {
	return joinDetails([
		t("matches.count", { count: matches.length }),
		t("season.sceneCount", { count: countPlayedCards(matches) }),
	]);
}

/** Returns "+7", "0" or "−3". */
export function formatPointsDifference(pointsDifference: number): string {
	if (pointsDifference === 0) return "0";
	return `${pointsDifference > 0 ? "+" : "−"}${Math.abs(pointsDifference)}`;
}
