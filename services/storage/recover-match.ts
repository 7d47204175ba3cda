import * as z from "zod";
import { replaceCards } from "@/domain/card-list";
import { toCalendarDate } from "@/domain/dates";
import { BLANK_CARD_CONTENT, type Card, cardSchema, DRAW_VOTE } from "@/models/card";
import { DEFAULT_CARD_BACK_ID } from "@/models/card-back";
import { createIntegerSchema, idSchema, timestampSchema } from "@/models/fields";
import { type Foul, foulSchema, MAJOR_FOUL_TYPES } from "@/models/foul";
import { MAX_COUNT, MAX_TEXT_LENGTH, RANGES } from "@/models/limits";
import { type Match, matchSchema, matchSetupSchema } from "@/models/match";
import { DEFAULT_MATCH_RULES, matchRulesSchema } from "@/models/match-rules";
import { type Team, teamPlayerSchema, teamSchema } from "@/models/team";
import { TEAM_COLOURS } from "@/theme/team-colours";
import {
	createRecoveredId,
	type Fields,
	getFields,
	getRows,
	type Recovery,
	recoverObject,
} from "./recover-content";

// recoverObject replaces a nested value whole, so each part of a match is repaired on its own first.

/** The defaults that depend on no other field. */
const MATCH_DEFAULTS: Partial<Match> = {
	venue: "",
	referee: "",
	perPeriod: RANGES.perPeriod.min,
	cardBackId: DEFAULT_CARD_BACK_ID,
	startingTeamId: null,
	cards: [],
	fouls: [],
	phase: null,
	periodDurationSec: null,
	periodCountdown: null,
	copiedFromId: null,
	sourceContentHash: null,
};

/** The same in every language. */
const DEFAULT_TEAM_NAMES = ["A", "B"];

function listFieldValues(rows: unknown, fieldName: string): unknown[] {
	return getRows(rows).map((row) => getFields(row)[fieldName]);
}

function recoverTeam(match: Fields, teamIndex: number): Team | null {
	const teams = getRows(match.teams);
	const opponent = getFields(teams[1 - teamIndex]);
	// The votes and fouls that are not the opponent's hold this team's id.
	const referencedId = [
		...listFieldValues(match.cards, "winnerTeamId"),
		...listFieldValues(match.fouls, "teamId"),
	].find((id) => idSchema.safeParse(id).success && id !== DRAW_VOTE && id !== opponent.id);
	const canInferId = idSchema.safeParse(opponent.id).success;

	return recoverObject(teams[teamIndex], teamSchema, {
		id: canInferId ? (referencedId ?? createRecoveredId(opponent, teamIndex)) : undefined,
		name: DEFAULT_TEAM_NAMES[teamIndex],
		colour: TEAM_COLOURS.slice(teamIndex).find(({ fill }) => fill !== opponent.colour)?.fill,
		players: [],
	});
}

/** Returns the highest of the valid `periods` up to `maxPeriod`, or 1 when there is none. */
function findLastPeriod(periods: unknown[], maxPeriod: number): number {
	const periodSchema = z.int().min(1).max(maxPeriod).catch(1);
	return Math.max(1, ...periods.map((period) => periodSchema.parse(period)));
}

function recoverPeriods(match: Fields): Pick<Match, "periods" | "currentPeriod"> {
	const cards = getRows(match.cards);
	const usedCards = cards.filter((card) => getFields(card).state !== "deck");
	const foulPeriods = listFieldValues(match.fouls, "period");

	const periods =
		createIntegerSchema(RANGES.periods).safeParse(match.periods).data ??
		findLastPeriod([...listFieldValues(cards, "period"), match.currentPeriod], RANGES.periods.max);
	const overtimePeriod = periods + 1;
	const currentPeriod =
		z.int().min(1).max(overtimePeriod).safeParse(match.currentPeriod).data ??
		findLastPeriod([...listFieldValues(usedCards, "period"), ...foulPeriods], overtimePeriod);
	return { periods, currentPeriod };
}

/** Repairs cards or fouls. One with an invalid period takes that of the row before it. */
function recoverPeriodRows<Row extends { period: number }>(
	content: unknown,
	rowSchema: z.ZodType<Row>,
	lastPeriod: number,
	getDefaults: (row: Fields) => Fields,
): Row[] {
	const schema = rowSchema.refine(({ period }) => period <= lastPeriod, { path: ["period"] });
	const recoveredRows: Row[] = [];
	getRows(content).forEach((row, rowIndex) => {
		const recoveredRow = recoverObject(row, schema, {
			...getDefaults(getFields(row)),
			id: createRecoveredId(row, rowIndex),
			period: recoveredRows.at(-1)?.period ?? 1,
		});
		if (recoveredRow) recoveredRows.push(recoveredRow);
	});
	return recoveredRows;
}

/** `winnerTeamId` has no default, since it is the vote. */
function getCardDefaults(card: Fields, timestamp: string): Partial<Card> {
	const defaults = { ...BLANK_CARD_CONTENT, order: 0, playedAt: null, discardedAt: null };
	if (card.winnerTeamId) return { ...defaults, state: "played", playedAt: timestamp };
	if (card.discardedAt) return { ...defaults, state: "discarded", discardedAt: timestamp };
	return { ...defaults, state: "deck" };
}

/** `teamId` has no default, since it decides who gains the point. */
function getFoulDefaults(foul: Fields, timestamp: string): Partial<Foul> {
	const isMajor = MAJOR_FOUL_TYPES.some((type) => type === foul.type);
	return { playerName: null, type: "other", isMajor, note: "", cardId: null, at: timestamp };
}

function recoverStars(content: unknown, teams: readonly Team[]): Match["stars"] {
	return [0, 1, 2].map((starIndex) => {
		const star = teamPlayerSchema.safeParse(getRows(content)[starIndex]).data;
		return star && teams.some(({ id }) => id === star.teamId) ? star : null;
	});
}

function inferStatus(match: Fields, cards: readonly Card[]): Match["status"] {
	if (match.finishedAt) return "finished";
	const hasStarted = cards.some(({ state }) => state !== "deck") || getRows(match.fouls).length > 0;
	return hasStarted ? "in_progress" : "draft";
}

function recoverFields(match: Fields, matchId: string): Match | null {
	const [firstTeam, secondTeam] = [recoverTeam(match, 0), recoverTeam(match, 1)];
	if (!firstTeam || !secondTeam) return null;

	const timestamp =
		timestampSchema.safeParse(match.createdAt).data ??
		timestampSchema.safeParse(match.updatedAt).data ??
		new Date().toISOString();
	const { periods, currentPeriod } = recoverPeriods(match);
	const lastPeriod = Math.max(periods, currentPeriod);
	const cards = recoverPeriodRows(match.cards, cardSchema, lastPeriod, (card) =>
		getCardDefaults(card, timestamp),
	);
	const fouls = recoverPeriodRows(match.fouls, foulSchema, lastPeriod, (foul) =>
		getFoulDefaults(foul, timestamp),
	);

	const repairedFields = {
		...match,
		id: matchId,
		teams: [firstTeam, secondTeam],
		periods,
		currentPeriod,
		rules: recoverObject(getFields(match.rules), matchRulesSchema, DEFAULT_MATCH_RULES),
		cards: cards.slice(0, MAX_COUNT.cardsPerMatch),
		fouls,
		stars: recoverStars(match.stars, [firstTeam, secondTeam]),
	};
	const recoveredMatch = recoverObject(repairedFields, matchSchema, {
		...MATCH_DEFAULTS,
		title: `${firstTeam.name} – ${secondTeam.name}`.slice(0, MAX_TEXT_LENGTH.matchTitle),
		date: toCalendarDate(Date.parse(timestamp)),
		status: inferStatus(match, cards),
		createdAt: timestamp,
		updatedAt: timestamp,
		finishedAt: match.status === "finished" ? timestamp : null,
	});
	// An omitted card leaves a gap in `order`.
	return recoveredMatch && replaceCards(recoveredMatch, recoveredMatch.cards);
}

/** Returns true when `match` has every value of `content` that a score is calculated from. */
function hasSameScoreInputs(match: Match, content: Fields): boolean {
	const scoreInputsSchema = z.object({
		rules: matchRulesSchema,
		cards: z.array(z.unknown()).length(match.cards.length),
		fouls: z.array(foulSchema.pick({ isMajor: true })).length(match.fouls.length),
	});
	return scoreInputsSchema.safeParse(content).success;
}

/** Gives each invalid field its default. A match is lost only without its two teams. */
export function recoverMatch(content: unknown, matchId: string): Recovery<Match> {
	const fields = getFields(content);
	const match = recoverFields(fields, matchId);
	if (!match) {
		const matchTitle = matchSetupSchema.shape.title.safeParse(fields.title).data;
		return { value: null, loss: { kind: "everything" }, matchTitle };
	}
	const kind = hasSameScoreInputs(match, fields) ? "fields" : "score";
	return { value: match, loss: { kind }, matchTitle: match.title };
}
