import type { TFunction } from "i18next";
import type { FoulOutcome } from "@/domain/play/fouls";
import { hasEqualDurations } from "@/domain/timer/turns";
import { joinTexts } from "@/i18n/isolate-text";
import { type Card, DRAW_VOTE, type Improvisation } from "@/models/card";
import type { Match } from "@/models/match";
import { formatMinutesSeconds, formatRoundedDuration } from "./durations";
import { findTeam, isOvertime } from "./match-queries";

export const DETAIL_SEPARATOR = " · ";

/** Joins the non-empty parts of a metadata line with middle dots. */
export function joinDetails(parts: readonly (string | null | undefined | false)[]): string {
	const texts = parts.filter((part): part is string => Boolean(part));
	return joinTexts(texts, DETAIL_SEPARATOR);
}

export function formatPlayers(
	{ players, playersLabel }: Pick<Improvisation, "players" | "playersLabel">,
	t: TFunction,
): string {
	return playersLabel || (players === 0 ? t("card.unlimited") : t("card.perTeam", { players }));
}

function formatRepetition(count: number, text: string): string {
	return count === 1 ? text : `${count}\u00a0×\u00a0${text}`;
}

/** Returns "3:00", "6 × 0:30" or "1:00 + 0:30", with `teamCount` teams playing each duration. */
export function formatDurations(durationsSec: readonly number[], teamCount = 1): string {
	const texts = durationsSec.map(formatMinutesSeconds);
	if (hasEqualDurations(durationsSec)) {
		return formatRepetition(teamCount * texts.length, texts[0] ?? "");
	}
	const sequence = texts.join("\u00a0+ ");
	return teamCount === 1 ? sequence : formatRepetition(teamCount, `(${sequence})`);
}

/** Both teams play a compared card, so its 3:00 reads "2 × 3:00". */
export function formatCardDuration(card: Improvisation, t: TFunction): string {
	if (card.durationsSec.length === 0) return t("card.untimed");
	return formatDurations(card.durationsSec, card.nature === "compared" ? 2 : 1);
}

export function formatCardTheme(card: Improvisation, t: TFunction): string {
	return card.themeText || t("card.blank");
}

/** Returns "Mixed · 2 per team · Western". */
export function formatCardDetails(card: Improvisation, t: TFunction): string {
	return joinDetails([t(`card.nature.${card.nature}`), formatPlayers(card, t), card.categoryName]);
}

/** Returns the winner's name, "Draw", "Discarded" or "Not played". */
export function formatCardResult(match: Match, card: Card, t: TFunction): string {
	if (card.state === "discarded") return t("card.discarded");
	if (card.winnerTeamId === DRAW_VOTE) return t("match.draw");
	return findTeam(match, card.winnerTeamId)?.name ?? t("card.notPlayed");
}

/** Returns "4 cards · about 27 min". */
export function formatCardTotals(cardCount: number, estimatedSec: number, t: TFunction): string {
	if (cardCount === 0) return t("documents.noCards");
	return joinDetails([
		t("card.count", { count: cardCount }),
		t("programme.estimate", { duration: formatRoundedDuration(estimatedSec, t) }),
	]);
}

export function formatPeriodName(match: Match, period: number, t: TFunction): string {
	return isOvertime(match, period) ? t("match.overtime") : t("match.period", { period });
}

/** Returns "P2" or "OT". */
export function formatShortPeriodName(match: Match, period: number, t: TFunction): string {
	return isOvertime(match, period) ? t("match.overtimeShort") : t("match.periodShort", { period });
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
