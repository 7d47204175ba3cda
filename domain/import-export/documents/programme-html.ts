import type { TFunction } from "i18next";
import { formatCardDuration, formatPeriodName, formatPlayers, joinDetails } from "@/domain/labels";
import { getCardNumber, isBlankCard } from "@/domain/match-queries";
import { findCategoryByName } from "@/domain/themes/theme-bank";
import type { Card } from "@/models/card";
import type { Match } from "@/models/match";
import { getCardFontSizePt } from "./card-font-sizes";
import type { DocumentContext } from "./document-context";
import { type Html, html } from "./html";
import { buildHtmlDocument, renderStripes } from "./html-document";
import { PROGRAMME_STYLES } from "./programme-styles";

const CARDS_PER_ROW = 2;
const ROWS_PER_PAGE = 2;
const STRIPE_COUNT = 19;
const WRITING_LINE = html`<div class="writing-line"></div>`;

function renderTheme(card: Card): Html {
	if (isBlankCard(card)) return html`${WRITING_LINE}${WRITING_LINE}${WRITING_LINE}`;
	const sizePt = getCardFontSizePt("theme", card.themeText);
	return html`<h2 class="condensed" style="font-size: ${sizePt}pt">${card.themeText}</h2>`;
}

function renderCategory(card: Card, t: TFunction): Html {
	if (isBlankCard(card) && card.categoryName === null) return WRITING_LINE;
	const name = card.categoryName ?? t("card.free");
	return html`<p style="font-size: ${getCardFontSizePt("category", name)}pt">${name}</p>`;
}

function renderFields(card: Card, t: TFunction): Html {
	return html`<table class="fields"><tr>
		<td><p class="label">${t("card.players")}</p>${formatPlayers(card, t)}</td>
		<td class="category"><p class="label">${t("card.category")}</p>${renderCategory(card, t)}</td>
		<td><p class="label">${t("card.duration")}</p>${formatCardDuration(card, t)}</td>
	</tr></table>`;
}

function renderNotes({ categoryName, note }: Card, { t, categories }: DocumentContext): Html {
	const category = categoryName === null ? undefined : findCategoryByName(categories, categoryName);
	const rule = category?.rule ?? "";
	return html`<div class="notes" style="font-size: ${getCardFontSizePt("notes", rule + note)}pt">
		${rule && html`<p><b>${t("documents.categoryRule")}</b> ${rule}</p>`}
		${note && html`<p><b>${t("card.note")}</b> ${note}</p>`}
	</div>`;
}

function renderCard(match: Match, card: Card, context: DocumentContext): Html {
	const { t } = context;
	const position = joinDetails([
		formatPeriodName(match, card.period, t),
		t("documents.cardNumber", { cardNumber: getCardNumber(match, card) }),
	]);
	return html`<article>
		${renderStripes(STRIPE_COUNT)}
		<table class="card-content">
			<tr><td class="nature">${t(`card.natureTitle.${card.nature}`)}</td></tr>
			<tr><td class="theme">${renderTheme(card)}</td></tr>
			<tr><td class="details">
				${renderFields(card, t)}
				${renderNotes(card, context)}
				<footer><b>${position}</b><p class="match-title">${match.title}</p></footer>
			</td></tr>
		</table>
	</article>`;
}

function splitIntoChunks(items: Html[], chunkSize: number): Html[][] {
	return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_value, chunkIndex) =>
		items.slice(chunkIndex * chunkSize, (chunkIndex + 1) * chunkSize),
	);
}

function renderPages(match: Match, context: DocumentContext): Html {
	if (match.cards.length === 0) return html`<p>${context.t("documents.noCards")}</p>`;
	const cells = match.cards.map(
		(card) => html`<td class="cut-marks">${renderCard(match, card, context)}</td>`,
	);
	const rows = splitIntoChunks(cells, CARDS_PER_ROW).map(
		(rowCells) => html`<table class="card-row"><tr>${rowCells}</tr></table>`,
	);
	const pages = splitIntoChunks(rows, ROWS_PER_PAGE).map(
		(pageRows) => html`<section class="page">${pageRows}</section>`,
	);
	return html`${pages}`;
}

/** Returns the referee's cards, to be cut out of A4 pages. */
export function buildProgrammeHtml(match: Match, context: DocumentContext): string {
	return buildHtmlDocument({
		title: joinDetails([context.t("documents.programmeTitle"), match.title]),
		language: context.language,
		styles: PROGRAMME_STYLES,
		body: renderPages(match, context),
	});
}
