import type { RandomSource } from "@/models/random-source";

/** Returns a uniformly drawn element, or undefined when `items` is empty. */
export function pickRandom<Item>(items: readonly Item[], random: RandomSource): Item | undefined {
	return items.length === 0 ? undefined : items[random.drawIndex(items.length)];
}

export function shuffleItems<Item>(items: readonly Item[], random: RandomSource): Item[] {
	const shuffledItems: Item[] = [];
	for (const item of items) {
		shuffledItems.splice(random.drawIndex(shuffledItems.length + 1), 0, item);
	}
	return shuffledItems;
}
