import { replaceCards } from "@/domain/card-list";
import { getOriginalId } from "@/domain/import-export/backup/restore-matches";
import { isUnplayedCard } from "@/domain/match-queries";
import { getDuplicateKey } from "@/domain/text";
import { findCardCategory } from "@/domain/themes/card-category";
import type { Card } from "@/models/card";
import { BUILT_IN_CARD_BACK_IDS, DEFAULT_CARD_BACK_ID } from "@/models/card-back";
import type { Match } from "@/models/match";
import { FORMAT_VERSION } from "@/models/stored-data";
import type { Category } from "@/models/theme";
import { MATCH_FILE_FORMAT, type MatchFile } from "./match-file-format";

interface MatchFileOptions {
	categories: readonly Category[];
	includesNotes: boolean;
}

/** A finished match omits its unplayed cards, so that the referee can use them another time. */
export function listSentCards(match: Match): Card[] {
	return match.cards.filter((card) => match.status !== "finished" || !isUnplayedCard(card));
}

/** Returns each rule once, under the name that the cards have, even if the category was renamed. */
function listCategoryRules(
	cards: readonly Card[],
	categories: readonly Category[],
): MatchFile["categories"] {
	const rulesByKey = new Map<string, MatchFile["categories"][number]>();
	for (const card of cards) {
		const name = card.categoryName;
		const rule = findCardCategory(categories, card)?.rule;
		if (name !== null && rule) rulesByKey.set(getDuplicateKey(name), { name, rule });
	}
	return [...rulesByKey.values()];
}

export function createMatchFile(match: Match, options: MatchFileOptions): MatchFile {
	const { categories, includesNotes } = options;
	const cards = listSentCards(match).map((card) => (includesNotes ? card : { ...card, note: "" }));
	return {
		// Written first, so that a truncated file keeps its signature.
		format: MATCH_FILE_FORMAT,
		formatVersion: FORMAT_VERSION,
		match: {
			...replaceCards(match, cards),
			// A copy is sent as the match itself, so that a device that has the original finds it.
			id: getOriginalId(match),
			copiedFromId: null,
			sourceContentHash: null,
			cardBackId:
				BUILT_IN_CARD_BACK_IDS.find((id) => id === match.cardBackId) ?? DEFAULT_CARD_BACK_ID,
		},
		categories: listCategoryRules(cards, categories),
	};
}
