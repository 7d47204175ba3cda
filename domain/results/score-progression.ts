import { listPeriods } from "@/domain/match-queries";
import { type LogEntry, listLogEntries } from "@/domain/play/log";
import type { Match } from "@/models/match";
import type { Team } from "@/models/team";
import { calculateVotePoints } from "./scores";

/** A vote, or a foul that gave a point. Each pair is in the order of `match.teams`. */
export interface ScoreStep {
	id: string;
	period: number;
	isPenalty: boolean;
	addedPoints: [number, number];
	totalPoints: [number, number];
	/** Positive while the first team leads, negative while the second does. */
	lead: number;
}

function isScoreEntry(entry: LogEntry): boolean {
	return entry.kind === "card" ? entry.card.state === "played" : entry.outcome.penaltyPoints > 0;
}

function calculateEntryPoints(match: Match, entry: LogEntry, team: Team): number {
	if (entry.kind === "card") return calculateVotePoints(match, entry.card, team);
	return entry.outcome.foul.teamId === team.id ? 0 : entry.outcome.penaltyPoints;
}

/** Returns the score after each vote and penalty, oldest first. The last step is the current score. */
export function listScoreSteps(match: Match): ScoreStep[] {
	const [firstTeam, secondTeam] = match.teams;
	const steps: ScoreStep[] = [];
	let firstTotal = 0;
	let secondTotal = 0;

	for (const period of listPeriods(match)) {
		for (const entry of listLogEntries(match, period).filter(isScoreEntry)) {
			const firstPoints = calculateEntryPoints(match, entry, firstTeam);
			const secondPoints = calculateEntryPoints(match, entry, secondTeam);
			firstTotal += firstPoints;
			secondTotal += secondPoints;
			steps.push({
				id: entry.id,
				period,
				isPenalty: entry.kind === "foul",
				addedPoints: [firstPoints, secondPoints],
				totalPoints: [firstTotal, secondTotal],
				lead: firstTotal - secondTotal,
			});
		}
	}
	return steps;
}

/** Counts how often the lead passed from one team to the other. A tie alone is no change. */
export function countLeadChanges(steps: readonly Pick<ScoreStep, "lead">[]): number {
	const signs = steps.map(({ lead }) => Math.sign(lead)).filter((sign) => sign !== 0);
	return signs.filter((sign, index) => index > 0 && sign !== signs[index - 1]).length;
}

/** Returns each team's largest lead, which is 0 for a team that never led. */
export function calculateLargestLeads(steps: readonly Pick<ScoreStep, "lead">[]): [number, number] {
	const leads = steps.map(({ lead }) => lead);
	return [Math.max(0, ...leads), Math.max(0, ...leads.map((lead) => -lead))];
}
