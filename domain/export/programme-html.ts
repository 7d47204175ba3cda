import type { TFunction } from "i18next";
import type { Card } from "@/models/card";
import type { Match } from "@/models/match";
import { formatCardDuration, formatPeriodName, formatPlayers, joinDetails } from "../format/labels";
import { isBlank } from "../match/queries";
import { findCategoryByName } from "../themes/theme-bank";
import { getCardFontSizePt } from "./card-font-sizes";
import type { DocumentContext } from "./document-context";
import { getCardNumber } from "./document-labels";
import { type Html, html } from "./html";
import { buildHtmlDocument, renderStripes } from "./html-document";
import { PROGRAMME_STYLES } from "./programme-styles";

const CARDS_PER_PAGE = 4;
const STRIPE_COUNT = 19;
const WRITING_LINE = html`<div class="writing-line"></div>`;

function renderTheme(card: Card): Html {
	if (isBlank(card)) return html`${WRITING_LINE}${WRITING_LINE}${WRITING_LINE}`;
	const sizePt = getCardFontSizePt("theme", card.themeText);
	return html`<h2 class="condensed" style="font-size: ${sizePt}pt">${card.themeText}</h2>`;
}

function renderCategory(card: Card, t: TFunction): Html {
	if (isBlank(card) && card.categoryName === null) return WRITING_LINE;
	const name = card.categoryName ?? t("card.noCategory");
	return html`<p style="font-size: ${getCardFontSizePt("category", name)}pt">${name}</p>`;
}

function renderFields(card: Card, t: TFunction): Html {
	return html`<dl>
		<div><dt>${t("card.players")}</dt><dd>${formatPlayers(card.players, t)}</dd></div>
		<div class="category"><dt>${t("card.category")}</dt><dd>${renderCategory(card, t)}</dd></div>
		<div><dt>${t("card.duration")}</dt><dd>${formatCardDuration(card)}</dd></div>
	</dl>`;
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
	return html`<div class="cut-marks"><article>
		${renderStripes(STRIPE_COUNT)}
		<div class="card-content">
			<p class="nature">${t(`card.natureTitle.${card.nature}`)}</p>
			<div class="theme">${renderTheme(card)}</div>
			${renderFields(card, t)}
			${renderNotes(card, context)}
			<footer><b>${position}</b><span class="match-title">${match.title}</span></footer>
		</div>
	</article></div>`;
}

function renderPages(match: Match, context: DocumentContext): Html {
	if (match.cards.length === 0) return html`<p>${context.t("documents.noCards")}</p>`;
	const cards = match.cards.map((card) => renderCard(match, card, context));
	const pages: Html[] = [];
	for (let startIndex = 0; startIndex < cards.length; startIndex += CARDS_PER_PAGE) {
		const pageCards = cards.slice(startIndex, startIndex + CARDS_PER_PAGE);
		pages.push(html`<section class="page">${pageCards}</section>`);
	}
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
