import type { Match, MatchSetup } from "@/models/match";
import { DEFAULT_MATCH_RULES } from "@/models/match-rules";
import type { RandomSource } from "@/models/random-source";
import { collapseWhitespace, getDuplicateKey } from "../text";
import { createCard, replaceCards } from "./card-list";
import { isOvertime } from "./queries";

export function createMatch(setup: MatchSetup, random: RandomSource, nowMs: number): Match {
	return {
		...setup,
		id: random.createId(),
		status: "draft",
		teams: [
			{ ...setup.teams[0], id: random.createId() },
			{ ...setup.teams[1], id: random.createId() },
		],
		currentPeriod: 1,
		startingTeamId: null,
		rules: DEFAULT_MATCH_RULES,
		cards: [],
		fouls: [],
		phase: null,
		stars: [null, null, null],
		createdAt: new Date(nowMs).toISOString(),
		finishedAt: null,
	};
}

/** The number of periods changes only in a draft, where orphaned cards move to the last period. */
export function applySetup(match: Match, setup: MatchSetup): Match {
	const editedMatch: Match = {
		...match,
		...setup,
		teams: [
			{ ...setup.teams[0], id: match.teams[0].id },
			{ ...setup.teams[1], id: match.teams[1].id },
		],
	};
	if (match.status !== "draft") return { ...editedMatch, periods: match.periods };

	const cards = match.cards.map((card) => ({
		...card,
		period: Math.min(card.period, setup.periods),
	}));
	return replaceCards(editedMatch, cards);
}

/** Returns a draft on `date` with the setup and the programme of `match`, without overtime or results. */
export function duplicateMatch(
	match: Match,
	date: string,
	random: RandomSource,
	nowMs: number,
): Match {
	const cards = match.cards
		.filter((card) => !isOvertime(match, card.period))
		.map((card) => createCard(card, random.createId(), card.period));
	return replaceCards(createMatch({ ...match, date }, random, nowMs), cards);
}

const NAME_SEPARATORS = /[\n\r\t\v\u2028\u2029,;]/;
/** Word processors put a tab after a marker, so a marker can be a whole entry. */
const LIST_MARKER = /^([-–—*•◦·]|\d+[.)](?!\d))\s*/;

/** Splits a typed or pasted list into names, without list markers, blanks or duplicates. */
export function parseRoster(text: string): string[] {
	const namesByKey = new Map<string, string>();
	for (const entry of text.split(NAME_SEPARATORS)) {
		const name = collapseWhitespace(entry).replace(LIST_MARKER, "");
		const key = getDuplicateKey(name);
		if (name !== "" && !namesByKey.has(key)) namesByKey.set(key, name);
	}
	return [...namesByKey.values()];
}
