import { createCard, insertCard, replaceCards } from "@/domain/card-list";
import { getOriginalId, stopCountdowns } from "@/domain/import-export/backup/restore-matches";
import { findCard, isUnplayedCard } from "@/domain/match-queries";
import { findCardCategory } from "@/domain/themes/card-category";
import type { Card } from "@/models/card";
import { MAX_COUNT } from "@/models/limits";
import type { Match, MatchesById } from "@/models/match";
import type { Category } from "@/models/theme";
import type { MatchFile } from "./match-file-format";

/** Returns the device's version of the match in `file`: the match itself, else a copy of it. */
export function findLocalMatch(matchesById: MatchesById, file: MatchFile): Match | undefined {
	const matches = Object.values(matchesById);
	return (
		matches.find(({ id }) => id === file.match.id) ??
		matches.find(({ copiedFromId }) => copiedFromId === file.match.id)
	);
}

export function isLocalMatchNewer(localMatch: Match, file: MatchFile): boolean {
	return Date.parse(localMatch.updatedAt) > Date.parse(file.match.updatedAt);
}

/** Returns the match of `file` as a device stores it: its cards in order, and no countdown running. */
export function getReceivedMatch({ match }: MatchFile): Match {
	return stopCountdowns(replaceCards(match, match.cards), Date.parse(match.updatedAt));
}

/** Returns the match of `file` as a copy of `localMatch`, so that a season counts only one of them. */
export function createReceivedCopy(file: MatchFile, localMatch: Match, copyId: string): Match {
	return { ...getReceivedMatch(file), id: copyId, copiedFromId: getOriginalId(localMatch) };
}

/** Returns the cards of `localMatch` that `match` omits because it finished without playing them. */
function listOmittedCards(localMatch: Match, match: Match): Card[] {
	if (match.status !== "finished") return [];
	const lastPeriod = Math.max(match.periods, match.currentPeriod);
	return localMatch.cards
		.filter(({ id }) => !findCard(match, id))
		.map((card) => ({
			...(isUnplayedCard(card) ? card : createCard(card, card.id, card.period)),
			period: Math.min(card.period, lastPeriod),
			order: card.order,
		}));
}

/** Returns false when the cards of `file`, with those that it omits, are more than a match holds. */
export function canReplaceMatch(localMatch: Match, { match }: MatchFile): boolean {
	return match.cards.length + listOmittedCards(localMatch, match).length <= MAX_COUNT.cardsPerMatch;
}

/** Returns the match of `file`, with what a file omits from `localMatch`: notes, cards and card back. */
export function replaceMatch(localMatch: Match, file: MatchFile): Match {
	if (!canReplaceMatch(localMatch, file)) return localMatch;

	const { id, copiedFromId, sourceContentHash, cardBackId } = localMatch;
	const receivedMatch = getReceivedMatch(file);
	const cards = receivedMatch.cards.map((card) => ({
		...card,
		note: card.note || (findCard(localMatch, card.id)?.note ?? ""),
	}));
	return listOmittedCards(localMatch, receivedMatch).reduce(
		(match, card) => insertCard(match, card, card.order),
		{ ...receivedMatch, id, copiedFromId, sourceContentHash, cardBackId, cards },
	);
}

interface CategoryComparison {
	newCategories: MatchFile["categories"];
	/** The device has these with another rule, and keeps its own. */
	differingCategories: MatchFile["categories"];
	/** The bank has no room for `newCategories`. */
	exceedsLimit: boolean;
}

export function compareCategories(
	localCategories: readonly Category[],
	file: MatchFile,
): CategoryComparison {
	function findLocalRule(categoryName: string): string | undefined {
		return findCardCategory(localCategories, { categoryName })?.rule;
	}
	const newCategories = file.categories.filter(({ name }) => findLocalRule(name) === undefined);
	return {
		newCategories,
		differingCategories: file.categories.filter(
			({ name, rule }) => (findLocalRule(name) ?? rule) !== rule,
		),
		exceedsLimit: localCategories.length + newCategories.length > MAX_COUNT.categories,
	};
}
