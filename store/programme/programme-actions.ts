import { isOvertime } from "@/domain/match-queries";
import * as additions from "@/domain/programme/add-cards";
import * as generate from "@/domain/programme/generation/generate";
import * as redraw from "@/domain/programme/generation/redraw";
import * as programme from "@/domain/programme/programme";
import { createPlayHistory } from "@/domain/themes/play-history";
import type { Message } from "@/i18n/message";
import type { Card, CardContent } from "@/models/card";
import { MAX_COUNT } from "@/models/limits";
import type { Match } from "@/models/match";
import type { AppStore } from "@/store/app-store";
import { updateMatch, updateMatchWithUndo } from "@/store/match-updates";
import { showNotice } from "@/store/notices";
import { getThemeBank } from "@/store/themes/bank-updates";

export function getGenerationContext(store: AppStore): generate.GenerationContext {
	const { settings, matchesById } = store.getState();
	return {
		bank: getThemeBank(store),
		defaultDurationsSec: settings.defaultDurationsSec,
		freeCardShare: settings.freeCardShare,
		playHistory: createPlayHistory({}, matchesById),
		random: store.services.randomSource,
	};
}

function showNoThemeLeft(store: AppStore): void {
	showNotice(store, { messages: [{ key: "programme.noThemeLeft" }] });
}

/** Returns true when `match` has room for `addedCount` more cards. Otherwise a notice names the limit. */
export function checkCardLimit(store: AppStore, match: Match, addedCount: number): boolean {
	const maximum = MAX_COUNT.cardsPerMatch;
	if (match.cards.length + addedCount <= maximum) return true;
	showNotice(store, { messages: [{ key: "programme.cardLimit", values: { maximum } }] });
	return false;
}

export function generateProgramme(store: AppStore, matchId: string): void {
	updateMatchWithUndo(
		store,
		matchId,
		(match) => generate.generateProgramme(match, getGenerationContext(store)),
		() => [{ key: "programme.regenerated" }],
	);
}

export function fillBlankCards(store: AppStore, matchId: string): void {
	const changedMatch = updateMatch(store, matchId, (match) =>
		redraw.fillBlankCards(match, getGenerationContext(store)),
	);
	if (!changedMatch) showNoThemeLeft(store);
}

/** Draws a theme for the card editor without storing it. Returns null when no theme is left. */
export function drawCardTheme(store: AppStore, match: Match, content: CardContent): string | null {
	const themeText = redraw.drawCardTheme(match, content, getGenerationContext(store));
	if (themeText === null) showNoThemeLeft(store);
	return themeText;
}

export function redrawCard(store: AppStore, matchId: string, card: Card): void {
	const changedMatch = updateMatchWithUndo(
		store,
		matchId,
		(match) => redraw.redrawCard(match, card, getGenerationContext(store)),
		() => [{ key: "programme.redrawn" }],
	);
	if (!changedMatch) showNoThemeLeft(store);
}

export function addDrawnCard(store: AppStore, match: Match): void {
	if (!checkCardLimit(store, match, 1)) return;
	const period = additions.selectPeriodToFill(match);
	const changedMatch = updateMatchWithUndo(
		store,
		match.id,
		(current) => additions.addDrawnCard(current, getGenerationContext(store)),
		() => [
			{
				key: isOvertime(match, period) ? "addCards.drawnToOvertime" : "addCards.drawn",
				values: { period },
			},
		],
	);
	if (!changedMatch) showNoThemeLeft(store);
}

export function addCards(store: AppStore, match: Match, contents: readonly CardContent[]): void {
	if (!checkCardLimit(store, match, contents.length)) return;
	updateMatchWithUndo(
		store,
		match.id,
		(current) => additions.addCards(current, contents, store.services.randomSource),
		() => [{ key: "addCards.added", values: { count: contents.length } }],
	);
}

export function addCard(
	store: AppStore,
	matchId: string,
	content: CardContent,
	period: number,
): void {
	const cardId = store.services.randomSource.createId();
	updateMatch(store, matchId, (match) => programme.addCard(match, content, cardId, period));
}

export function editCard(
	store: AppStore,
	matchId: string,
	cardId: string,
	content: CardContent,
): void {
	updateMatch(store, matchId, (match) => programme.editCard(match, cardId, content));
}

export function deleteCard(store: AppStore, matchId: string, cardId: string): void {
	updateMatchWithUndo(
		store,
		matchId,
		(match) => programme.deleteCard(match, cardId),
		() => [{ key: "programme.deleted" }],
	);
}

function describeMove(match: Match, card: Card, period: number): Message {
	if (period === card.period) return { key: "programme.reordered" };
	if (isOvertime(match, period)) return { key: "programme.movedToOvertime" };
	return { key: "programme.moved", values: { period } };
}

export function moveCard(
	store: AppStore,
	matchId: string,
	card: Card,
	position: programme.CardPosition,
): void {
	const changedMatch = updateMatchWithUndo(
		store,
		matchId,
		(match) => programme.moveCard(match, card.id, position),
		(match) => [describeMove(match, card, position.period)],
	);
	if (!changedMatch) showNotice(store, { messages: [{ key: "programme.periodClosed" }] });
}
