import type { TFunction } from "i18next";
import type { FoulOutcome } from "@/domain/play/fouls";
import { calculatePlayingSec } from "@/domain/programme/programme";
import { type Card, DRAW_VOTE, type Improvisation } from "@/models/card";
import type { Match } from "@/models/match";
import { formatMinutesSeconds, formatRoundedDuration } from "./durations";
import { findTeam, isOvertime } from "./match-queries";

/** Joins the non-empty parts of a metadata line with middle dots. */
export function joinDetails(parts: readonly (string | null | undefined | false)[]): string {
	return parts.filter(Boolean).join(" · ");
}

export function formatPlayers(players: number, t: TFunction): string {
	return players === 0 ? t("card.unlimited") : t("card.perTeam", { players });
}

/** A compared improvisation is played twice: "2 × 3:00". */
export function formatCardDuration(card: Improvisation): string {
	const clock = formatMinutesSeconds(card.durationSec);
	return card.nature === "compared" ? `2\u00a0×\u00a0${clock}` : clock;
}

export function formatCardTheme(card: Improvisation, t: TFunction): string {
	return card.themeText || t("card.blank");
}

/** Returns "Mixed · 2 per team · Western". */
export function formatCardDetails(card: Improvisation, t: TFunction): string {
	return joinDetails([
		t(`card.nature.${card.nature}`),
		formatPlayers(card.players, t),
		card.categoryName,
	]);
}

/** Returns the winner's name, "Draw", "Discarded" or "Not played". */
export function formatCardResult(match: Match, card: Card, t: TFunction): string {
	if (card.state === "discarded") return t("card.discarded");
	if (card.winnerTeamId === DRAW_VOTE) return t("match.draw");
	return findTeam(match, card.winnerTeamId)?.name ?? t("card.notPlayed");
}

/** Returns "4 cards · 17 min". */
export function formatCardTotals(cards: Card[], t: TFunction): string {
	if (cards.length === 0) return t("documents.noCards");
	return joinDetails([
		t("card.count", { count: cards.length }),
		formatRoundedDuration(calculatePlayingSec(cards), t),
	]);
}

export function formatPeriodName(match: Match, period: number, t: TFunction): string {
	return isOvertime(match, period) ? t("match.overtime") : t("match.period", { period });
}

/** Returns "Period 2 of 3" or "Overtime". */
export function formatCurrentPeriod(match: Match, t: TFunction): string {
	if (isOvertime(match, match.currentPeriod)) return t("match.overtime");
	return t("match.periodOf", { period: match.currentPeriod, periods: match.periods });
}

/** Returns "Foul: cliché" or "Major foul: obstruction". */
export function formatFoulTitle({ foul, countsAsMajor }: FoulOutcome, t: TFunction): string {
	const type = t(`foulTypes.${foul.type}`).toLowerCase();
	return t(countsAsMajor ? "match.majorFoulTitle" : "match.foulTitle", { type });
}
