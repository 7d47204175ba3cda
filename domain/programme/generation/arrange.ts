import { isBlankCard } from "@/domain/match-queries";
import { shuffleItems } from "@/domain/random";
import type { CardContent } from "@/models/card";
import type { RandomSource } from "@/models/random-source";
import { estimatePlayingSec } from "../estimate";

/** A search ends in a local minimum, so the best of several is kept. */
const SEARCH_COUNT = 5;
/** Greater than the squared length of any period, so mixing natures outranks equal lengths. */
const SINGLE_NATURE_COST = 1e12;

interface Slot {
	content: CardContent;
	playingSec: number;
}

/** The total length is constant, so a sum of squared lengths is lowest when the lengths are equal. */
function calculatePeriodCost(slots: readonly Slot[]): number {
	const totalSec = slots.reduce((sumSec, slot) => sumSec + slot.playingSec, 0);
	const hasOneNature = slots.every((slot) => slot.content.nature === slots[0]?.content.nature);
	return totalSec ** 2 + (hasOneNature ? SINGLE_NATURE_COST : 0);
}

function calculateCost(periods: readonly Slot[][]): number {
	return periods.reduce((cost, slots) => cost + calculatePeriodCost(slots), 0);
}

/** Exchanges, in place, the first two cards whose exchange lowers the cost. Returns false if none does. */
function exchangeCards(first: Slot[], second: Slot[], openingSlot: Slot): boolean {
	const currentCost = calculateCost([first, second]);
	for (const [firstIndex, firstSlot] of first.entries()) {
		if (firstSlot === openingSlot) continue;
		for (const [secondIndex, secondSlot] of second.entries()) {
			if (isBlankCard(firstSlot.content) !== isBlankCard(secondSlot.content)) continue;
			[first[firstIndex], second[secondIndex]] = [secondSlot, firstSlot];
			if (calculateCost([first, second]) < currentCost) return true;
			[first[firstIndex], second[secondIndex]] = [firstSlot, secondSlot];
		}
	}
	return false;
}

/** Splits `slots` into periods, then exchanges cards between periods until none lowers the cost. */
function searchPeriods(slots: readonly Slot[], perPeriod: number, openingSlot: Slot): Slot[][] {
	const periods = Array.from({ length: slots.length / perPeriod }, (_value, periodIndex) =>
		slots.slice(periodIndex * perPeriod, (periodIndex + 1) * perPeriod),
	);
	const periodPairs = periods.flatMap((first, periodIndex) =>
		periods.slice(periodIndex + 1).map((second) => ({ first, second })),
	);
	let hasImproved = true;
	while (hasImproved) {
		hasImproved = periodPairs.some(({ first, second }) =>
			exchangeCards(first, second, openingSlot),
		);
	}
	return periods;
}

/**
 * Returns `contents` in playing order, `perPeriod` to a period. The shortest card opens the match,
 * each period has both natures, the periods have similar lengths, and blank cards come last.
 */
export function arrangeCards(
	contents: readonly CardContent[],
	perPeriod: number,
	random: RandomSource,
): CardContent[] {
	const slots = shuffleItems(contents, random).map(
		(content): Slot => ({ content, playingSec: estimatePlayingSec(content) }),
	);
	const compareBlankLast = (first: Slot, second: Slot): number =>
		Number(isBlankCard(first.content)) - Number(isBlankCard(second.content));
	const [openingSlot, ...otherSlots] = slots.sort(
		(first, second) => compareBlankLast(first, second) || first.playingSec - second.playingSec,
	);
	if (!openingSlot) return [];

	const bestPeriods = Array.from({ length: SEARCH_COUNT }, () => {
		const shuffledSlots = shuffleItems(otherSlots, random).sort(compareBlankLast);
		return searchPeriods([openingSlot, ...shuffledSlots], perPeriod, openingSlot);
	}).reduce((best, periods) => (calculateCost(periods) < calculateCost(best) ? periods : best));
	return bestPeriods.flat().map((slot) => slot.content);
}
