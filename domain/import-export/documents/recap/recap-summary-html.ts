import type { TFunction } from "i18next";
import { getTeam, isOvertime, listPeriods } from "@/domain/match-queries";
import { listExpelledPlayers } from "@/domain/play/fouls";
import { formatMatchResult, listAwardedStars } from "@/domain/results/result-labels";
import { calculateScores, type TeamScore } from "@/domain/results/scores";
import type { Match } from "@/models/match";
import type { Team, TeamPlayer } from "@/models/team";
import { type Html, html } from "../html";
import { formatFoulTotalLabel } from "./recap-labels";
import { getTeamStyle, renderTeamLabel } from "./team-html";

function renderTeamScore({ team, totalPoints }: TeamScore): Html {
	return html`<div class="team-score" style="${getTeamStyle(team)}">
		<b class="team-name">${team.name}</b>
		<span class="points condensed">${totalPoints}</span>
	</div>`;
}

function renderRoster({ players }: Team, t: TFunction): Html {
	if (players.length === 0) return html`<p></p>`;
	const entries = players.map((playerName, playerIndex) => {
		const separator = playerIndex < players.length - 1 ? "," : "";
		return html` <span class="roster-entry">${playerName}${separator}</span>`;
	});
	return html`<p><b class="inline-heading">${t("card.players")}</b>${entries}</p>`;
}

function renderPointsRow({ team, periodPoints, totalPoints, foulTotal }: TeamScore): Html {
	return html`<tr>
		<td>${renderTeamLabel(team)}</td>
		${periodPoints.map((points) => html`<td class="period-points">${points}</td>`)}
		<td class="total"><b>${totalPoints}</b></td>
		<td class="total muted">${foulTotal}</td>
	</tr>`;
}

function renderPointsTable(match: Match, t: TFunction): Html {
	const periodLabels = listPeriods(match).map((period) =>
		isOvertime(match, period) ? t("match.overtimeShort") : period,
	);
	return html`<div><table class="summary">
		<tr>
			<th><h2>${t("documents.periodPoints")}</h2></th>
			${periodLabels.map((label) => html`<th class="period-points">${label}</th>`)}
			<th class="total">${t("match.total")}</th>
			<th class="total">${formatFoulTotalLabel(match.rules, t)}</th>
		</tr>
		${calculateScores(match).map(renderPointsRow)}
	</table></div>`;
}

function renderTeamPlayer(match: Match, { teamId, playerName }: TeamPlayer): Html {
	const team = getTeam(match, teamId);
	return renderTeamLabel(
		team,
		html`<b>${playerName}</b> <span class="muted">· ${team.name}</span>`,
	);
}

function renderStars(match: Match, t: TFunction): Html | null {
	const rows = listAwardedStars(match, t).map(
		({ label, player }) => html`<tr>
			<td class="star-rank muted">${label}</td>
			<td>${renderTeamPlayer(match, player)}</td>
		</tr>`,
	);
	if (rows.length === 0) return null;
	return html`<div class="stars"><h2>${t("match.stars")}</h2><table>${rows}</table></div>`;
}

export function renderSummary(match: Match, t: TFunction): Html {
	return html`<section class="unbreakable">
		<p class="match-result condensed">${formatMatchResult(match, t)}</p>
		<div class="scoreboard">${calculateScores(match).map(renderTeamScore)}</div>
		<div class="columns">${match.teams.map((team) => renderRoster(team, t))}</div>
	</section>
	<section class="columns unbreakable">
		${renderPointsTable(match, t)}
		${renderStars(match, t)}
	</section>`;
}

export function renderExpulsions(match: Match, t: TFunction): Html | null {
	const players = listExpelledPlayers(match);
	if (players.length === 0) return null;
	return html`<section class="expulsions unbreakable">
		<h2 class="inline-heading">${t("match.expulsions")}</h2>
		${players.map((player) => renderTeamPlayer(match, player))}
	</section>`;
}
