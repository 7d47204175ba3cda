import type { TFunction } from "i18next";
import { formatCardTotals, formatPeriodName } from "@/domain/labels";
import { listPeriods } from "@/domain/match-queries";
import { joinTexts } from "@/i18n/isolate-text";
import type { Match } from "@/models/match";
import { listProgrammeCards } from "./document-cards";
import type { DocumentContext } from "./document-context";
import { formatField, listMatchDetails } from "./document-labels";
import { buildTextDocument, listCardLines } from "./text-document";

function listPeriodLines(match: Match, period: number, t: TFunction): string[] {
	const cards = listProgrammeCards(match).filter((card) => card.period === period);
	return [
		formatField(formatPeriodName(match, period, t), formatCardTotals(cards, t), t),
		...cards.flatMap((card) => listCardLines(match, card, t)),
	];
}

export function buildProgrammeText(match: Match, context: DocumentContext): string {
	const { t } = context;
	const teamNames = match.teams.map((team) => team.name);
	return buildTextDocument([
		[
			formatField(t("documents.programmeTitle"), match.title, t),
			joinTexts(teamNames, " – "),
			...listMatchDetails(match, context),
		],
		...listPeriods(match).map((period) => listPeriodLines(match, period, t)),
		[formatField(t("match.total"), formatCardTotals(listProgrammeCards(match), t), t)],
	]);
}
