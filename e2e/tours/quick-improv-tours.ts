import type { Preview } from "../support/preview";
import type { Tour } from "./tour";

/** A tablet has no menu: it shows the categories beside the card. */
async function openCategoryMenu(preview: Preview): Promise<void> {
	await preview.page.getByTestId("card-theme").waitFor();
	if (await preview.getControl(preview.t("quick.random")).isHidden())
		await preview.openField("card.category");
}

const visitFirstLaunch: Tour = async ({ preview, inspectState }) => {
	await preview.open();
	await inspectState("home");
	await preview.openTab("Matches");
	await inspectState("matches");
	await preview.openTab("History");
	await inspectState("sessions");
	await preview.showPane("history.pane.matches");
	await inspectState("match-history");
	await preview.openTab("Themes");
	await inspectState("themes");
	await preview.showPane("themes.pane.categories");
	await inspectState("categories");
	await preview.press("categories.add");
	await preview.fillField("categories.name", "Puppets");
	await preview.press("actions.save");
	await preview.openTab("Home");
	await preview.press("home.drawTheme");
	await inspectState("quick-improv");
	await preview.press("themes.addStarter");
	await openCategoryMenu(preview);
	await preview.getControl("Puppets").click();
	await inspectState("empty-category");
};

const visitQuickImprov: Tour = async ({ preview, sample, inspectState }) => {
	const { clock } = preview.page;
	await clock.install();
	await preview.open({ sample });
	await inspectState("home");
	await preview.press("home.drawTheme");
	await preview.press("card.nature.compared");
	await preview.getControl("5:00").click();
	await inspectState("draw");
	await openCategoryMenu(preview);
	await inspectState("categories");
	await preview.press("quick.random");
	await preview
		.getControl(new RegExp(`^${preview.t("card.showRule", { category: "" }).slice(0, 12)}`))
		.click();
	await inspectState("category-rule");
	await preview.closeSheet();
	await preview.press("quick.start");
	await inspectState("running");
	await preview.press("actions.back");
	await inspectState("banner");
	await preview.press("quick.start");
	await inspectState("replace-timer");
	await preview.press("timer.replace");
	await preview.press("timer.pause");
	await inspectState("paused");
	await preview.press("audience.open");
	await inspectState("audience");
	await preview.press("audience.close");
	await preview.press("timer.resume");
	await clock.fastForward("04:05");
	await inspectState("last-minute");
	await preview.press("timer.reset");
	await inspectState("reset");
	await preview.press("timer.resume");
	await clock.fastForward("04:50");
	await inspectState("last-seconds");
	await clock.fastForward("00:22");
	await inspectState("finished");
	await preview.press("summary.secondTeam");
	await clock.fastForward("03:12");
	await preview.press("timer.stop");
	await inspectState("stopped");
};

export const QUICK_IMPROV_TOURS = {
	"first-launch": visitFirstLaunch,
	"quick-improv": visitQuickImprov,
};
