import type { TFunction } from "i18next";
import { formatCardResult, formatPeriodName, joinDetails } from "@/domain/labels";
import { getTeam, listPeriods } from "@/domain/match-queries";
import { type FoulOutcome, listExpelledPlayers, listFoulOutcomes } from "@/domain/play/fouls";
import { formatMatchResult, listAwardedStars } from "@/domain/results/result-labels";
import { calculateScores } from "@/domain/results/scores";
import { isolateText, joinTexts } from "@/i18n/isolate-text";
import type { Match } from "@/models/match";
import type { TeamPlayer } from "@/models/team";
import { getRecapCards } from "../document-cards";
import type { DocumentContext } from "../document-context";
import { formatField, listMatchDetails } from "../document-labels";
import { buildTextDocument, listCardLines } from "../text-document";
import {
	formatFoulTotalLabel,
	formatFoulType,
	listFoulPenalties,
	listRuleLabels,
} from "./recap-labels";

/** A section without lines has no heading either. */
function buildSection(heading: string, lines: string[]): string[] {
	return lines.length > 0 ? [heading, ...lines] : [];
}

function formatTeamPlayer(match: Match, { teamId, playerName }: TeamPlayer): string {
	return `${isolateText(playerName)} (${isolateText(getTeam(match, teamId).name)})`;
}

function formatScoreLine(match: Match): string {
	const [first, second] = calculateScores(match);
	const score = `${first.totalPoints} – ${second.totalPoints}`;
	return joinTexts([first.team.name, score, second.team.name], " ");
}

function listPeriodScoreLines(match: Match, t: TFunction): string[] {
	const scores = calculateScores(match);
	return listPeriods(match).map((period, periodIndex) => {
		const points = scores.map((score) => score.periodPoints[periodIndex]);
		return formatField(formatPeriodName(match, period, t), points.join(" – "), t);
	});
}

function buildPeriodSection(match: Match, period: number, t: TFunction): string[] {
	const { listedCards, unplayedCount } = getRecapCards(match, period);
	const lines = listedCards.flatMap((card) => [
		...listCardLines(match, card, t),
		`→ ${isolateText(formatCardResult(match, card, t))}`,
	]);
	if (unplayedCount > 0) lines.push(t("documents.unplayedCount", { count: unplayedCount }));
	return buildSection(formatPeriodName(match, period, t), lines);
}

function listFoulLines(match: Match, outcome: FoulOutcome, t: TFunction): string[] {
	const { period, teamId, playerName, note } = outcome.foul;
	return [
		`• ${formatFoulType(outcome, t)}`,
		joinDetails([formatPeriodName(match, period, t), getTeam(match, teamId).name, playerName]),
		...(note ? [`(${isolateText(note)})`] : []),
		...listFoulPenalties(match, outcome, t).map((penalty) => `→ ${penalty}`),
	];
}

function buildFoulSection(match: Match, t: TFunction): string[] {
	if (match.fouls.length === 0) return [t("documents.noFouls")];
	const foulTotals = calculateScores(match).map((score) => score.foulTotal);
	return [
		formatField(formatFoulTotalLabel(match.rules, t), foulTotals.join(" – "), t),
		...listFoulOutcomes(match).flatMap((outcome) => listFoulLines(match, outcome, t)),
	];
}

export function buildRecapText(match: Match, context: DocumentContext): string {
	const { t } = context;
	const starLines = listAwardedStars(match, t).map(({ label, player }) =>
		formatField(label, formatTeamPlayer(match, player), t),
	);
	const expulsionLines = listExpelledPlayers(match).map((player) =>
		formatTeamPlayer(match, player),
	);
	const rosterLines = match.teams
		.filter((team) => team.players.length > 0)
		.map((team) => formatField(team.name, joinTexts(team.players, ", "), t));

	return buildTextDocument([
		[formatMatchResult(match, t), formatScoreLine(match)],
		[match.title, ...listMatchDetails(match, context)],
		buildSection(t("documents.periodPoints"), listPeriodScoreLines(match, t)),
		buildSection(t("match.stars"), starLines),
		...listPeriods(match).map((period) => buildPeriodSection(match, period, t)),
		buildFoulSection(match, t),
		buildSection(t("match.expulsions"), expulsionLines),
		buildSection(t("documents.rosters"), rosterLines),
		buildSection(t("documents.rules.title"), listRuleLabels(match.rules, t)),
	]);
}
