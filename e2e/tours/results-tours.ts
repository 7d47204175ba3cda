import type { Locator } from "@playwright/test";
import type { Tour } from "./tour";

/** The chart is then complete, and the confetti is still falling. */
const CELEBRATION_WAIT_MS = 800;

async function scrollToTop(locator: Locator): Promise<void> {
	await locator.evaluate((element) => element.scrollIntoView());
}

const visitHistory: Tour = async ({ preview, sample, inspectState }) => {
	await preview.open({ sample });
	await preview.openTab("History");
	await inspectState("sessions");
	const clearLabels = [preview.t("history.clear"), preview.t("history.clearSessions")];
	await preview.getControl(new RegExp(clearLabels.join("|"))).click();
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
	await scrollToTop(preview.getText(preview.t("season.column.stars.label")));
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
	await preview.page.waitForTimeout(CELEBRATION_WAIT_MS);
	await inspectState("result");
	await preview.getControl(new RegExp(preview.t("match.star.first"))).click();
	await inspectState("star-menu");
	await preview.closeSheet();
	await scrollToTop(preview.getText(preview.t("leadChart.title")));
	await inspectState("lead-chart");
	await scrollToTop(preview.getText(preview.t("match.period", { period: 2 })));
	await inspectState("periods");
	await preview.getText(preview.t("match.referee")).scrollIntoViewIfNeeded();
	await inspectState("details");
	await preview.press("actions.more");
	await preview.press("matches.delete");
	await inspectState("delete-match");
	await preview.closeSheet();
	await preview.press("actions.back");
	await preview.getControl(/^(League night 8|Soirée de ligue 8)/).click();
	await preview.page.waitForTimeout(CELEBRATION_WAIT_MS);
	await inspectState("draw");
};

export const RESULTS_TOURS = {
	history: visitHistory,
	season: visitSeason,
	"empty-season": visitEmptySeason,
	recap: visitRecap,
};
