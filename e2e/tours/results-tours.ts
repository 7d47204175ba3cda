import type { Tour } from "./tour";

const visitHistory: Tour = async ({ preview, sample, inspectState }) => {
	await preview.open({ sample });
	await preview.openTab("History");
	await inspectState("sessions");
	await preview.press("history.clear");
	await inspectState("clear-all");
	await preview.closeSheet();
	await preview.showPane("history.pane.matches");
	await inspectState("matches");
};

const visitSeason: Tour = async ({ preview, sample, inspectState }) => {
	await preview.open({ sample });
	await preview.openTab("History");
	await preview.press("history.pane.season");
	await inspectState("standings");
	await preview.press("season.share");
	await inspectState("share-menu");
	await preview.closeSheet();
	await preview.openField("history.pane.season");
	await inspectState("season-menu");
	await preview.press("season.allTime");
	await preview.getText(preview.t("season.column.fouls.label")).scrollIntoViewIfNeeded();
	await inspectState("leaders");
	await preview.openField("season.allPlayers");
	await inspectState("players");
	await preview.press("actions.back");
	await preview.getControl(/Red Herrings|Les Coquelicots/).click();
	await inspectState("team-matches");
	await preview.showPane("season.pane.players");
	await inspectState("team-players");
};

const visitEmptySeason: Tour = async ({ preview, inspectState }) => {
	await preview.open({ sample: "starter" });
	await preview.openTab("History");
	await preview.press("history.pane.season");
	await inspectState("no-standings");
};

const visitRecap: Tour = async ({ preview, sample, inspectState }) => {
	await preview.open({ sample });
	await preview.openTab("Matches");
	await preview.getControl(/^(New Year friendly|Amical du Nouvel An)/).click();
	await inspectState("result");
	await preview.getControl(new RegExp(preview.t("match.star.first"))).click();
	await inspectState("star-menu");
	await preview.closeSheet();
	await preview.getText(preview.t("match.periodShort", { period: 1 })).scrollIntoViewIfNeeded();
	await inspectState("lead-chart");
	await preview.getText(preview.t("match.period", { period: 2 })).scrollIntoViewIfNeeded();
	await inspectState("periods");
	await preview.getText(preview.t("match.referee")).scrollIntoViewIfNeeded();
	await inspectState("details");
	await preview.press("actions.more");
	await preview.press("matches.delete");
	await inspectState("delete-match");
};

export const RESULTS_TOURS = {
	history: visitHistory,
	season: visitSeason,
	"empty-season": visitEmptySeason,
	recap: visitRecap,
};
