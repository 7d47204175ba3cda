import { isBlankCard, isOvertime } from "@/domain/match-queries";
import {
	drawCardContent,
	fillBlankCards,
	type GenerationContext,
	generateProgramme,
	redrawCards,
} from "@/domain/programme/generate";
import * as programme from "@/domain/programme/programme";
import type { Message } from "@/i18n/message";
import type { Card, CardContent } from "@/models/card";
import type { Nature } from "@/models/fields";
import type { Match } from "@/models/match";
import type { AppStore } from "@/store/app-store";
import { updateMatch, updateMatchWithUndo } from "@/store/match-updates";
import { showNotice } from "@/store/notices";
import { getThemeBank } from "@/store/themes/bank-updates";

export function getGenerationContext(store: AppStore): GenerationContext {
	const { settings, matchesById } = store.getState();
	return {
		bank: getThemeBank(store),
		defaultDurationsSec: settings.defaultDurationsSec,
		earlierMatches: Object.values(matchesById),
		random: store.services.randomSource,
	};
}

function showNoThemeLeft(store: AppStore): void {
	showNotice(store, { messages: [{ key: "programme.noThemeLeft" }] });
}

export function regenerateProgramme(store: AppStore, matchId: string): void {
	updateMatch(store, matchId, (match) => generateProgramme(match, getGenerationContext(store)));
}

export function drawBlankCardThemes(store: AppStore, matchId: string): void {
	updateMatch(store, matchId, (match) => fillBlankCards(match, getGenerationContext(store)));
}

/** Draws content for the card editor without storing it. Returns null when no theme is left. */
export function drawCardDraft(store: AppStore, match: Match, nature: Nature): CardContent | null {
	const content = drawCardContent(match, nature, getGenerationContext(store));
	if (!isBlankCard(content)) return content;
	showNoThemeLeft(store);
	return null;
}

export function redrawCard(store: AppStore, matchId: string, card: Card): void {
	const changedMatch = updateMatchWithUndo(
		store,
		matchId,
		(match) => redrawCards(match, [card], getGenerationContext(store)),
		() => [{ key: "programme.redrawn" }],
	);
	if (!changedMatch) showNoThemeLeft(store);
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
