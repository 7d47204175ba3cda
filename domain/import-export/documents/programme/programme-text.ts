import { formatCardTotals, formatPeriodName } from "@/domain/labels";
import { listPeriods } from "@/domain/match-queries";
import { estimateMatchSec, estimatePeriod } from "@/domain/programme/estimate";
import { joinTexts } from "@/i18n/isolate-text";
import type { Match } from "@/models/match";
import { listProgrammeCards } from "../document-cards";
import type { DocumentContext } from "../document-context";
import { formatField, listMatchDetails } from "../document-labels";
import { buildTextDocument, listCardLines } from "../text-document";

function listPeriodLines(
	match: Match,
	period: number,
	{ t, caucusSec }: DocumentContext,
): string[] {
	const cards = listProgrammeCards(match).filter((card) => card.period === period);
	const totals = formatCardTotals(
		cards.length,
		estimatePeriod(match, period, caucusSec).roundedSec,
		t,
	);
	return [
		formatField(formatPeriodName(match, period, t), totals, t),
		...cards.flatMap((card) => listCardLines(match, card, t)),
	];
}

export function buildProgrammeText(match: Match, context: DocumentContext): string {
	const { t, caucusSec } = context;
	const totals = formatCardTotals(
		listProgrammeCards(match).length,
		estimateMatchSec(match, caucusSec),
		t,
	);
	const teamNames = match.teams.map((team) => team.name);
	return buildTextDocument([
		[
			formatField(t("documents.programmeTitle"), match.title, t),
			joinTexts(teamNames, " – "),
			...listMatchDetails(match, context),
		],
		...listPeriods(match).map((period) => listPeriodLines(match, period, context)),
		[formatField(t("match.total"), totals, t)],
	]);
}
