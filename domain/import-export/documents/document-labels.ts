import type { TFunction } from "i18next";
import { formatLongDate } from "@/domain/dates";
import type { Match } from "@/models/match";
import type { DocumentContext } from "./document-context";

/** Returns "Venue: The Lido", with the colon of the interface language. */
export function formatField(label: string, value: string, t: TFunction): string {
	return t("documents.field", { label, value });
}

/** Returns the date, then the venue and the referee when they are set. */
export function listMatchDetails(match: Match, { t, language }: DocumentContext): string[] {
	const details = [formatLongDate(match.date, language)];
	if (match.venue) details.push(formatField(t("match.venue"), match.venue, t));
	if (match.referee) details.push(formatField(t("match.referee"), match.referee, t));
	return details;
}
