import type { TFunction } from "i18next";
import {
	formatCardDuration,
	formatCardResult,
	formatCardTheme,
	formatPeriodName,
	formatPlayers,
} from "@/domain/labels";
import { findTeam, getCardNumber, getTeam, listPeriods } from "@/domain/match-queries";
import { type FoulOutcome, listFoulOutcomes } from "@/domain/play/fouls";
import type { Card } from "@/models/card";
import type { Match } from "@/models/match";
import { getRecapCards } from "../document-cards";
import { type Html, html } from "../html";
import { formatFoulType, listFoulPenalties } from "./recap-labels";
import { renderTeamLabel } from "./team-html";

const EMPTY_CELL = "–";

function renderCardRow(match: Match, card: Card, t: TFunction): Html {
	const winner = findTeam(match, card.winnerTeamId);
	const result = winner
		? renderTeamLabel(winner)
		: html`<div class="team-label">${formatCardResult(match, card, t)}</div>`;
	return html`<tr class="${card.state === "played" ? "played" : "muted"}">
		<td class="number muted">${getCardNumber(match, card)}</td>
		<td class="theme">${formatCardTheme(card, t)}</td>
		<td class="nature">${t(`card.nature.${card.nature}`)}</td>
		<td class="players">${formatPlayers(card, t)}</td>
		<td class="category">${card.categoryName ?? EMPTY_CELL}</td>
		<td class="duration">${formatCardDuration(card, t)}</td>
		<td class="result">${result}</td>
	</tr>`;
}

function renderRemarkRow(text: string): Html {
	return html`<tr class="muted"><td class="number"></td><td>${text}</td></tr>`;
}

/** The heading shares an unbreakable group with the first row, so that it never ends a page. */
function renderPeriodRows(match: Match, period: number, t: TFunction): Html {
	const { listedCards, unplayedCount } = getRecapCards(match, period);
	const rows = listedCards.map((card) => renderCardRow(match, card, t));
	if (unplayedCount > 0) {
		rows.push(renderRemarkRow(t("documents.unplayedCount", { count: unplayedCount })));
	}
	const [firstRow = renderRemarkRow(t("documents.noCards")), ...otherRows] = rows;
	return html`<tbody class="unbreakable">
		<tr class="period-heading"><td>${formatPeriodName(match, period, t)}</td></tr>
		${firstRow}
	</tbody>
	<tbody>${otherRows}</tbody>`;
}

export function renderCardTable(match: Match, t: TFunction): Html {
	return html`<section><table class="records">
		<thead><tr>
			<th><h2>${t("documents.improvisations")}</h2></th>
			<th class="nature">${t("card.natureLabel")}</th>
			<th class="players">${t("card.players")}</th>
			<th class="category">${t("card.category")}</th>
			<th class="duration">${t("card.duration")}</th>
			<th class="result">${t("documents.result")}</th>
		</tr></thead>
		${listPeriods(match).map((period) => renderPeriodRows(match, period, t))}
	</table></section>`;
}

function renderFoulRow(match: Match, outcome: FoulOutcome, t: TFunction): Html {
	const { period, teamId, playerName, note } = outcome.foul;
	const penalties = listFoulPenalties(match, outcome, t);
	return html`<tr>
		<td><b>${formatFoulType(outcome, t)}</b> ${note && html`<span class="muted">· ${note}</span>`}</td>
		<td class="period">${formatPeriodName(match, period, t)}</td>
		<td class="team">${renderTeamLabel(getTeam(match, teamId))}</td>
		<td class="player">${playerName ?? EMPTY_CELL}</td>
		<td class="result">${penalties.map((penalty) => html`<p><b>${penalty}</b></p>`)}</td>
	</tr>`;
}

export function renderFoulTable(match: Match, t: TFunction): Html {
	if (match.fouls.length === 0) {
		return html`<section>
			<h2 class="inline-heading">${t("match.fouls")}</h2> ${t("documents.noFouls")}
		</section>`;
	}
	return html`<section class="unbreakable"><table class="records">
		<thead><tr>
			<th><h2>${t("match.fouls")}</h2></th>
			<th class="period">${t("match.periodLabel")}</th>
			<th class="team">${t("documents.team")}</th>
			<th class="player">${t("documents.player")}</th>
			<th class="result">${t("documents.penalty")}</th>
		</tr></thead>
		<tbody>${listFoulOutcomes(match).map((outcome) => renderFoulRow(match, outcome, t))}</tbody>
	</table></section>`;
}
