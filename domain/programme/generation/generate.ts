import { createCard, replaceCards } from "@/domain/card-list";
import { pickRandom, shuffleItems } from "@/domain/random";
import { createTiming } from "@/domain/timer/turns";
import { BLANK_CARD_CONTENT, type CardContent, DEFAULT_DURATION_SEC } from "@/models/card";
import type { Nature } from "@/models/fields";
import type { Match } from "@/models/match";
import type { RandomSource } from "@/models/random-source";
import type { FreeCardShare } from "@/models/settings";
import { hasEnoughPlayers } from "../card-content";
import { arrangeCards } from "./arrange";
import { countMissingFreeCards, isAllowedCategory } from "./free-share";
import { createThemePool, type DrawContext, type ThemePool } from "./theme-pool";

/** 0 is unlimited. */
const GENERATED_PLAYER_COUNTS = [0, 1, 2, 3, 4];

export interface GenerationContext extends DrawContext {
	defaultDurationsSec: readonly number[];
	freeCardShare: FreeCardShare | null;
}

/** The card is blank when `pool` is empty. */
function generateContent(
	pool: ThemePool,
	{ nature, isFree }: { nature: Nature; isFree: boolean },
	{ defaultDurationsSec, freeCardShare, random }: GenerationContext,
): CardContent {
	const drawnTheme = isFree
		? pool.drawFree()
		: pool.drawWithCategory((category) => isAllowedCategory(category, freeCardShare));
	const category = drawnTheme?.category;
	const playerCounts = GENERATED_PLAYER_COUNTS.filter((players) =>
		hasEnoughPlayers(players, category),
	);
	const durationsSec = category?.defaultDurationsSec.length
		? category.defaultDurationsSec
		: [pickRandom(defaultDurationsSec, random) ?? DEFAULT_DURATION_SEC];
	return {
		...BLANK_CARD_CONTENT,
		...createTiming(durationsSec),
		nature,
		themeText: drawnTheme?.themeText ?? "",
		categoryName: category?.name ?? null,
		players: pickRandom(playerCounts, random) ?? 0,
	};
}

/** Returns `cardCount` shuffled natures, split evenly; the extra one of an odd count is random. */
function drawNatures(cardCount: number, random: RandomSource): Nature[] {
	const firstIndex = random.drawIndex(2);
	const natures = Array.from(
		{ length: cardCount },
		(_value, cardIndex): Nature => ((firstIndex + cardIndex) % 2 === 0 ? "mixed" : "compared"),
	);
	return shuffleItems(natures, random);
}

/** Replaces the cards of a draft with `periods × perPeriod` new ones, blank once the themes run out. */
export function generateProgramme(match: Match, context: GenerationContext): Match {
	if (match.status !== "draft") return match;
	const { random, freeCardShare } = context;
	const pool = createThemePool([], context);
	const cardCount = match.periods * match.perPeriod;
	const freeCardCount = countMissingFreeCards([], cardCount, freeCardShare);
	const contents = drawNatures(cardCount, random).map((nature, cardIndex) =>
		generateContent(pool, { nature, isFree: cardIndex < freeCardCount }, context),
	);
	const cards = arrangeCards(contents, match.perPeriod, random).map((content, cardIndex) =>
		createCard(content, random.createId(), Math.floor(cardIndex / match.perPeriod) + 1),
	);
	return replaceCards(match, cards);
}

/** Draws one more card for `match`; it is blank when the bank has no theme that `match` lacks. */
export function drawCardContent(
	{ cards }: Match,
	nature: Nature,
	context: GenerationContext,
): CardContent {
	const isFree = countMissingFreeCards(cards, cards.length + 1, context.freeCardShare) > 0;
	return generateContent(createThemePool(cards, context), { nature, isFree }, context);
}
