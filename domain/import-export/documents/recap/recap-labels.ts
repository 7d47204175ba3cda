import type { TFunction } from "i18next";
import { getOpponent } from "@/domain/match-queries";
import type { FoulOutcome } from "@/domain/play/fouls";
import type { Match } from "@/models/match";
import type { MatchRules } from "@/models/match-rules";

/** Returns "Cliché" or "Obstruction (major)". */
export function formatFoulType({ foul, countsAsMajor }: FoulOutcome, t: TFunction): string {
	const type = t(`foulTypes.${foul.type}`);
	return countsAsMajor ? t("documents.majorFoul", { type }) : type;
}

/** Returns the points that a foul gave to the opponent and the expulsion that it caused, if any. */
export function listFoulPenalties(match: Match, outcome: FoulOutcome, t: TFunction): string[] {
	const penalties: string[] = [];
	if (outcome.penaltyPoints > 0) {
		const opponent = getOpponent(match, outcome.foul.teamId);
		penalties.push(t("match.pointsTo", { points: outcome.penaltyPoints, team: opponent.name }));
	}
	if (outcome.causesExpulsion) penalties.push(t("documents.expulsion"));
	return penalties;
}

/** Names `TeamScore.foulTotal`, which differs from the number of fouls when major fouls are on. */
export function formatFoulTotalLabel(rules: MatchRules, t: TFunction): string {
	return t(rules.majorFoulsOn ? "foul.points" : "match.fouls");
}

export function listRuleLabels(rules: MatchRules, t: TFunction): string[] {
	const labels = [
		t("documents.rules.win", { count: rules.pointsPerWin }),
		t("documents.rules.draw", { count: rules.pointsPerDraw }),
		t("documents.rules.foulThreshold", { count: rules.foulThreshold }),
	];
	if (rules.majorFoulsOn) labels.push(t("documents.rules.majorFouls"));
	if (rules.expulsionFoulCount > 0) {
		labels.push(t("documents.rules.expulsion", { count: rules.expulsionFoulCount }));
	}
	return labels;
}
