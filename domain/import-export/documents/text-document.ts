import type { TFunction } from "i18next";
import {
	formatCardDetails,
	formatCardDuration,
	formatCardTheme,
	joinDetails,
} from "@/domain/labels";
import { getCardNumber } from "@/domain/match-queries";
import type { Card } from "@/models/card";
import type { Match } from "@/models/match";
import { formatField } from "./document-labels";

const LINE_BREAKS = /\s*[\r\n]\s*/g;

/**
 * Joins paragraphs, each a list of lines, and omits those without lines. A line break in users'
 * text becomes a space, so that it cannot look like a new entry.
 */
export function buildTextDocument(paragraphs: string[][]): string {
	return paragraphs
		.filter((lines) => lines.length > 0)
		.map((lines) => lines.map((line) => line.replace(LINE_BREAKS, " ")).join("\n"))
		.join("\n\n");
}

/** The card number has no full stop, because chat apps reformat "1." as a Markdown list. */
export function listCardLines(match: Match, card: Card, t: TFunction): string[] {
	const duration = formatCardDuration(card, t);
	// Without its label, "Open" could be read as a category.
	const durationText =
		card.durationsSec.length === 0 ? formatField(t("card.duration"), duration, t) : duration;
	return [
		joinDetails([String(getCardNumber(match, card)), formatCardTheme(card, t)]),
		joinDetails([formatCardDetails(card, t), durationText]),
	];
}
