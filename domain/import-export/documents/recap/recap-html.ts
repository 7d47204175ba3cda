import { formatShortDate } from "@/domain/dates";
import { joinDetails } from "@/domain/labels";
import type { Match } from "@/models/match";
import type { DocumentContext } from "../document-context";
import { listMatchDetails } from "../document-labels";
import { type Html, html } from "../html";
import { buildHtmlDocument, renderStripes } from "../html-document";
import { listRuleLabels } from "./recap-labels";
import { RECAP_STYLES } from "./recap-styles";
import { renderExpulsions, renderSummary } from "./recap-summary-html";
import { renderCardTable, renderFoulTable } from "./recap-tables-html";

const STRIPE_COUNT = 51;

function renderSheetHeader(match: Match, context: DocumentContext): Html {
	return html`${renderStripes(STRIPE_COUNT)}
		<header>
			<div class="match-title">
				<p class="document-type">${context.t("documents.recapTitle")}</p>
				<h1 class="condensed">${match.title}</h1>
			</div>
			<div class="match-details">
				${listMatchDetails(match, context).map((detail) => html`<p>${detail}</p>`)}
			</div>
		</header>`;
}

function renderSignatureLine(role: string, name: string): Html {
	return html`<div><p class="signature">${joinDetails([role, name])}</p></div>`;
}

/** Names the match again, because the signatures can be alone on the last page. */
function renderFooter(match: Match, { t, language }: DocumentContext): Html {
	const matchReference = joinDetails([match.title, formatShortDate(match.date, language)]);
	const rules = listRuleLabels(match.rules, t).map((label) => `${label}. `);
	return html`<footer class="unbreakable">
		<h2 class="inline-heading">${t("documents.rules.title")}</h2>
		<span class="muted">${rules}</span>
		<div class="columns">
			${renderSignatureLine(t("match.referee"), match.referee)}
			${match.teams.map((team) => renderSignatureLine(t("documents.captain"), team.name))}
		</div>
		<p class="match-reference muted">${matchReference}</p>
	</footer>`;
}

/** Returns the A4 match sheet. The referee's card notes are private and are left out. */
export function buildRecapHtml(match: Match, context: DocumentContext): string {
	const { t, language } = context;
	return buildHtmlDocument({
		title: joinDetails([t("documents.recapTitle"), match.title]),
		language,
		styles: RECAP_STYLES,
		body: html`
			${renderSheetHeader(match, context)}
			${renderSummary(match, t)}
			${renderCardTable(match, t)}
			${renderFoulTable(match, t)}
			${renderExpulsions(match, t)}
			${renderFooter(match, context)}`,
	});
}
