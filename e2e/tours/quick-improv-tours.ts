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
	await inspectState("own-category");
	await preview.press("groups.title");
	await inspectState("no-group");
	await preview.press("groups.new");
	await preview.fillField("groups.people", "Noor, Sam, Inès, Alex, Alex");
	await inspectState("new-group");
	await preview.press("actions.save");
	await inspectState("unlimited-players");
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

const visitEmptyPool: Tour = async ({ preview, inspectState }) => {
	await preview.open();
	await preview.openTab("Themes");
	await preview.press("themes.add");
	await preview.fillField("card.theme", "Low tide");
	await preview.press("actions.save");
	await preview.openTab("Home");
	await preview.press("home.drawTheme");
	await preview.press("quick.themeMenu");
	await preview.press("quick.hideTheme");
	await inspectState("all-hidden");
};

const visitWorkshop: Tour = async ({ preview, sample, inspectState }) => {
	const { clock } = preview.page;
	await clock.install();
	await preview.open({ sample });
	await preview.press("home.drawTheme");
	await preview.press("groups.title");
	await inspectState("no-group-chosen");
	await preview.getControl(/^(Tuesday class|Atelier du mardi)/).click();
	await preview.press("groups.usePairs");
	await preview.press("actions.done");
	await preview.press("drawOptions.title");
	await preview.press("autoAdvance.title");
	await preview.press("suggestions.kind.place");
	await preview.press("suggestions.kind.relationship");
	await preview.getControl(/^(Sung|Chantée)/).click();
	await inspectState("options");
	await preview.press("actions.done");
	await preview.getControl("1:00").click();
	await inspectState("card");
	await preview.press("quick.themeMenu");
	await inspectState("theme-menu");
	await preview.closeSheet();
	await preview.press("quick.typeTheme");
	await preview.fillField("card.theme", "Low tide");
	await inspectState("typing");
	await preview.press("quick.start");
	await inspectState("running");
	await clock.fastForward("01:00");
	await preview.getControl(preview.t("autoAdvance.startNow")).waitFor();
	await preview.press("timer.pause");
	await inspectState("next-scene");
	await preview.press("timer.stop");
	await preview.press("card.nature.compared");
	await openCategoryMenu(preview);
	await preview.getControl(/^(Sports commentary|Commentaire sportif)/).click();
	await preview.press("quick.typeTheme");
	await preview.fillField("card.theme", "");
	await preview.press("actions.done");
	await inspectState("no-theme");
	await preview.press("quick.start");
	await clock.fastForward("01:00");
	await preview.getControl(preview.t("autoAdvance.startNow")).waitFor();
	await preview.press("timer.pause");
	await inspectState("next-turn");
	await preview.press("autoAdvance.startNow");
	await clock.fastForward("00:20");
	await preview.press("timer.stop");
	await preview.press("summary.again");
	await preview.press("groups.title");
	await inspectState("group");
	await preview.press("groups.edit");
	await inspectState("group-editor");
	for (let screenCount = 0; screenCount < 3; screenCount += 1) await preview.press("actions.back");
	await preview.openTab("History");
	await inspectState("history");
};

export const QUICK_IMPROV_TOURS = {
	"first-launch": visitFirstLaunch,
	"quick-improv": visitQuickImprov,
	"empty-pool": visitEmptyPool,
	workshop: visitWorkshop,
};
