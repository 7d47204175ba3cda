import type { TFunction } from "i18next";
import { formatCardDuration, formatPeriodName, formatPlayers, joinDetails } from "@/domain/labels";
import { getCardNumber, isBlankCard } from "@/domain/match-queries";
import { findCardCategory } from "@/domain/themes/card-category";
import type { Card } from "@/models/card";
import type { Match } from "@/models/match";
import type { Category } from "@/models/theme";
import type { DocumentContext } from "../document-context";
import { type Html, html } from "../html";
import { renderStripes } from "../html-document";
import { fitsFieldRow, getCardFontSizePt, getRuleFontSizePt } from "./card-font-sizes";

const STRIPE_COUNT = 19;
const WRITING_LINE = html`<div class="writing-line"></div>`;
/** A longer rule would be too small to read beside the theme, so it has a card of its own. */
const MAX_INLINE_RULE_LENGTH = 320;

function needsRuleCard(category: Category): boolean {
	return category.rule.length > MAX_INLINE_RULE_LENGTH;
}

function renderTheme(card: Card): Html {
	if (isBlankCard(card)) return html`${WRITING_LINE}${WRITING_LINE}${WRITING_LINE}`;
	const sizePt = getCardFontSizePt("theme", card.themeText);
	return html`<h2 class="condensed" style="font-size: ${sizePt}pt">${card.themeText}</h2>`;
}

/** The three fields are side by side when they fit one line, and one per row otherwise. */
function renderFields(card: Card, t: TFunction): Html {
	const categoryName = card.categoryName ?? (isBlankCard(card) ? "" : t("card.free"));
	const fields = [
		{ label: t("card.players"), value: formatPlayers(card, t) },
		{ label: t("card.category"), value: categoryName },
		{ label: t("card.duration"), value: formatCardDuration(card, t) },
	];
	const text = fields.map(({ value }) => value).join(" ");

	if (fitsFieldRow(text)) {
		const cells = fields.map(
			({ label, value }) => html`<td><p class="label">${label}</p>${value || WRITING_LINE}</td>`,
		);
		return html`<table class="fields"><tr>${cells}</tr></table>`;
	}
	const rows = fields.map(
		({ label, value }) =>
			html`<tr><td class="label">${label}</td><td>${value || WRITING_LINE}</td></tr>`,
	);
	const sizePt = getCardFontSizePt("fieldList", text);
	return html`<table class="fields stacked" style="font-size: ${sizePt}pt">${rows}</table>`;
}

function renderNotes(card: Card, { t, categories }: DocumentContext): Html {
	const category = findCardCategory(categories, card);
	const rule = category && needsRuleCard(category) ? t("documents.seeRuleCard") : category?.rule;
	const sizePt = getCardFontSizePt("notes", (rule ?? "") + card.note);
	return html`<div class="notes" style="font-size: ${sizePt}pt">
		${rule ? html`<p><b>${t("documents.categoryRule")}</b> ${rule}</p>` : null}
		${card.note && html`<p><b>${t("card.note")}</b> ${card.note}</p>`}
	</div>`;
}

export function renderCard(match: Match, card: Card, context: DocumentContext): Html {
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

function renderRuleCard({ name, rule }: Category, t: TFunction): Html {
	const paragraphs = rule.split(/\s*\n\s*/);
	const sizePt = getRuleFontSizePt(paragraphs);
	return html`<article>
		${renderStripes(STRIPE_COUNT)}
		<table class="card-content"><tr><td class="rule-card" style="font-size: ${sizePt}pt">
			<h2><b>${t("documents.categoryRule")}</b> ${name}</h2>
			${paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)}
		</td></tr></table>
	</article>`;
}

/** Returns one card for each category of `cards` whose rule is too long to be printed on them. */
export function renderRuleCards(
	cards: readonly Card[],
	{ t, categories }: DocumentContext,
): Html[] {
	const cardCategories = new Set(cards.flatMap((card) => findCardCategory(categories, card) ?? []));
	return [...cardCategories].filter(needsRuleCard).map((category) => renderRuleCard(category, t));
}
