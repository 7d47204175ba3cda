import type { TFunction } from "i18next";
import { formatCardTotals, formatPeriodName } from "@/domain/labels";
import { listPeriodCards, listPeriods } from "@/domain/match-queries";
import type { Match } from "@/models/match";
import type { DocumentContext } from "./document-context";
import { formatField, listMatchDetails } from "./document-labels";
import { buildTextDocument, listCardLines } from "./text-document";

function listPeriodLines(match: Match, period: number, t: TFunction): string[] {
	const cards = listPeriodCards(match, period);
	return [
		formatField(formatPeriodName(match, period, t), formatCardTotals(cards, t), t),
		...cards.flatMap((card) => listCardLines(match, card, t)),
	];
}

export function buildProgrammeText(match: Match, context: DocumentContext): string {
	const { t } = context;
	return buildTextDocument([
		[
			formatField(t("documents.programmeTitle"), match.title, t),
			match.teams.map((team) => team.name).join(" – "),
			...listMatchDetails(match, context),
		],
		...listPeriods(match).map((period) => listPeriodLines(match, period, t)),
		[formatField(t("match.total"), formatCardTotals(match.cards, t), t)],
	]);
}
