import { createCard, replaceCards } from "@/domain/card-list";
import { isBlankCard, isEditable } from "@/domain/match-queries";
import { memoizeByReference } from "@/domain/memoize";
import { pickRandom, shuffleItems } from "@/domain/random";
import { getDuplicateKey } from "@/domain/text";
import { createTiming } from "@/domain/timer/turns";
import {
	BLANK_CARD_CONTENT,
	type Card,
	type CardContent,
	DEFAULT_DURATION_SEC,
} from "@/models/card";
import { type Nature, natureSchema } from "@/models/fields";
import type { Match } from "@/models/match";
import type { RandomSource } from "@/models/random-source";
import type { Category, Theme, ThemeBank } from "@/models/theme";
import { editCard } from "./programme";

const MAX_GENERATED_PLAYERS = 4;

export interface GenerationContext {
	bank: ThemeBank;
	defaultDurationsSec: readonly number[];
	/** A theme that these matches played is drawn only to avoid a repeated category or a blank card. */
	earlierMatches: readonly Match[];
	random: RandomSource;
}

const listKeyedThemes = memoizeByReference((themes: Theme[]) =>
	themes.map((theme) => ({ theme, key: getDuplicateKey(theme.text) })),
);

const listPlayedThemeKeys = memoizeByReference((match: Match) =>
	match.cards
		.filter((card) => card.state === "played")
		.map((card) => getDuplicateKey(card.themeText)),
);

function collectThemeKeys(cards: readonly Card[]): Set<string> {
	return new Set(cards.map((card) => getDuplicateKey(card.themeText)));
}

/** Returns the items that satisfy `predicate`, or all of them when none does. */
function preferItems<Item>(items: Item[], predicate: (item: Item) => boolean): Item[] {
	const preferredItems = items.filter(predicate);
	return preferredItems.length > 0 ? preferredItems : items;
}

/**
 * Returns a function that draws cards whose themes repeat neither each other nor those of
 * `existingCards`. The categories of the cards in `replacedCardIds` count as unused.
 */
function createCardGenerator(
	existingCards: readonly Card[],
	context: GenerationContext,
	replacedCardIds: readonly string[] = [],
): (nature: Nature) => CardContent {
	const { bank, random } = context;
	const playedKeys = new Set(context.earlierMatches.flatMap(listPlayedThemeKeys));
	const usedKeys = collectThemeKeys(existingCards);
	const keptCards = existingCards.filter(({ id }) => !replacedCardIds.includes(id));
	const usedCategoryNames = new Set(keptCards.map((card) => card.categoryName));

	function drawThemeAndCategory(): { theme?: Theme; category?: Category } {
		const unusedCategories = bank.categories.filter(({ name }) => !usedCategoryNames.has(name));
		const unusedCategoryIds = new Set(unusedCategories.map(({ id }) => id));
		const unusedThemes = listKeyedThemes(bank.themes).filter(({ key }) => !usedKeys.has(key));
		const themesWithUnusedCategory = preferItems(unusedThemes, ({ theme: { categoryId } }) =>
			categoryId === null ? unusedCategoryIds.size > 0 : unusedCategoryIds.has(categoryId),
		);
		const candidates = preferItems(themesWithUnusedCategory, ({ key }) => !playedKeys.has(key));
		const theme = pickRandom(candidates, random)?.theme;
		if (!theme) return {};

		const ownCategory = bank.categories.find(({ id }) => id === theme.categoryId);
		const drawableCategories = unusedCategories.length > 0 ? unusedCategories : bank.categories;
		return { theme, category: ownCategory ?? pickRandom(drawableCategories, random) };
	}

	return (nature) => {
		const { theme, category } = drawThemeAndCategory();
		if (theme) usedKeys.add(getDuplicateKey(theme.text));
		if (category) usedCategoryNames.add(category.name);
		return {
			...BLANK_CARD_CONTENT,
			nature,
			themeText: theme?.text ?? "",
			categoryName: category?.name ?? null,
			players: random.drawIndex(MAX_GENERATED_PLAYERS + 1),
			...createTiming(
				category?.defaultDurationsSec.length
					? category.defaultDurationsSec
					: [pickRandom(context.defaultDurationsSec, random) ?? DEFAULT_DURATION_SEC],
			),
		};
	};
}

/** Returns `cardCount` shuffled natures, split evenly; the extra one of an odd count is random. */
function drawNatures(cardCount: number, random: RandomSource): Nature[] {
	const firstIndex = random.drawIndex(natureSchema.options.length);
	const natures = Array.from(
		{ length: cardCount },
		(_value, cardIndex): Nature => ((firstIndex + cardIndex) % 2 === 0 ? "mixed" : "compared"),
	);
	return shuffleItems(natures, random);
}

/** Replaces the cards of a draft with `periods × perPeriod` new ones, blank once the themes run out. */
export function generateProgramme(match: Match, context: GenerationContext): Match {
	if (match.status !== "draft") return match;
	const generateCard = createCardGenerator([], context);
	const natures = drawNatures(match.periods * match.perPeriod, context.random);
	const contents = natures.map(generateCard);
	// Unused categories are drawn first, so the rare ones would otherwise all open the match.
	const drawnContents = shuffleItems(
		contents.filter((content) => !isBlankCard(content)),
		context.random,
	);
	const cards = [...drawnContents, ...contents.filter(isBlankCard)].map((content, cardIndex) => {
		const period = Math.floor(cardIndex / match.perPeriod) + 1;
		return createCard(content, context.random.createId(), period);
	});
	return replaceCards(match, cards);
}

/** Draws one card whose theme is not in `match`; it is blank when the bank has no such theme. */
export function drawCardContent(
	match: Match,
	nature: Nature,
	context: GenerationContext,
): CardContent {
	return createCardGenerator(match.cards, context)(nature);
}

/** Redraws each of `cards`, keeping its nature and note. A card is unchanged when no theme is left. */
export function redrawCards(
	match: Match,
	cards: readonly Card[],
	context: GenerationContext,
): Match {
	const cardIds = cards.map((card) => card.id);
	const generateCard = createCardGenerator(match.cards, context, cardIds);
	return cards.reduce((editedMatch, card) => {
		const content = generateCard(card.nature);
		return isBlankCard(content)
			? editedMatch
			: editCard(editedMatch, card.id, { ...content, note: card.note });
	}, match);
}

/** Gives each blank card a theme. Its players stay, as do a category and a duration that the referee set. */
export function fillBlankCards(match: Match, context: GenerationContext): Match {
	const generateCard = createCardGenerator(match.cards, context);
	const blankCards = match.cards.filter((card) => isBlankCard(card) && isEditable(match, card));
	return blankCards.reduce((filledMatch, card) => {
		const content = generateCard(card.nature);
		if (isBlankCard(content)) return filledMatch;

		const isEdited =
			card.categoryName !== null ||
			!context.defaultDurationsSec.includes(card.durationsSec[0] ?? 0);
		const category = context.bank.categories.find(({ name }) => name === content.categoryName);
		return editCard(filledMatch, card.id, {
			themeText: content.themeText,
			categoryName: card.categoryName ?? content.categoryName,
			...(!isEdited && category?.defaultDurationsSec.length
				? createTiming(category.defaultDurationsSec)
				: {}),
		});
	}, match);
}

export function hasUnusedTheme(match: Match, themes: Theme[]): boolean {
	const usedKeys = collectThemeKeys(match.cards);
	return listKeyedThemes(themes).some(({ key }) => !usedKeys.has(key));
}
