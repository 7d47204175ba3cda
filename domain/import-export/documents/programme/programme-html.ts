import { joinDetails } from "@/domain/labels";
import type { Match } from "@/models/match";
import { listProgrammeCards } from "../document-cards";
import type { DocumentContext } from "../document-context";
import { type Html, html } from "../html";
import { buildHtmlDocument } from "../html-document";
import { renderCard, renderRuleCards } from "./programme-card-html";
import { PROGRAMME_STYLES } from "./programme-styles";

const CARDS_PER_ROW = 2;
const ROWS_PER_PAGE = 2;

function splitIntoChunks(items: Html[], chunkSize: number): Html[][] {
	return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_value, chunkIndex) =>
		items.slice(chunkIndex * chunkSize, (chunkIndex + 1) * chunkSize),
	);
}

function renderPages(match: Match, context: DocumentContext): Html {
	const cards = listProgrammeCards(match);
	if (cards.length === 0) return html`<p>${context.t("documents.noCards")}</p>`;
	const cells = [
		...cards.map((card) => renderCard(match, card, context)),
		...renderRuleCards(cards, context),
	].map((article) => html`<td class="cut-marks">${article}</td>`);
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
