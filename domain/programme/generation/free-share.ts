import { isBlankCard } from "@/domain/match-queries";
import { isFreeCategory } from "@/domain/themes/free-category";
import type { Improvisation } from "@/models/card";
import type { FreeCardShare } from "@/models/settings";
import type { Category } from "@/models/theme";

const FREE_FRACTIONS: Record<FreeCardShare, number> = {
	third: 1 / 3,
	half: 1 / 2,
	two_thirds: 2 / 3,
};

/** Returns how many free cards `cards` lack for them to be `share` of `cardCount`. */
export function countMissingFreeCards(
	cards: readonly Improvisation[],
	cardCount: number,
	share: FreeCardShare | null,
): number {
	if (share === null) return 0;
	const freeCards = cards.filter((card) => !isBlankCard(card) && isFreeCategory(card.categoryName));
	return Math.max(0, Math.round(cardCount * FREE_FRACTIONS[share]) - freeCards.length);
}

/** With a share, the free cards are drawn separately, so the other cards must not be free. */
export function isAllowedCategory(category: Category, share: FreeCardShare | null): boolean {
	return share === null || !isFreeCategory(category.name);
}
