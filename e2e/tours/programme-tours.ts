import type { Preview } from "../support/preview";
import type { Tour } from "./tour";

/** With two columns the fields are already visible. */
async function showMoreFields(preview: Preview): Promise<void> {
	const toggle = preview.getControl(preview.t("setup.more"));
	if (await toggle.isVisible()) await toggle.click();
}

const visitNewMatch: Tour = async ({ preview, inspectState }) => {
	await preview.open();
	await preview.press("matches.new");
	await inspectState("setup");
	await preview.openField("setup.teamColour", { teamNumber: 1 });
	await inspectState("colours");
	await preview.press("setup.colours.black");
	await preview.openField("setup.teamColour", { teamNumber: 2 });
	await preview.press("setup.colours.white");
	await preview.fillField("setup.teamName", "Magpies", { teamNumber: 1 });
	await preview.fillField("setup.teamName", "magpies", { teamNumber: 2 });
	await preview.press("setup.generate");
	await inspectState("same-names");
	await preview.fillField("setup.teamName", "Ghosts", { teamNumber: 2 });
	await preview.openField("setup.roster", { teamNumber: 1 });
	await preview.fillField("setup.roster", "Camille, Noor, Léo, Alex, Alex", { teamNumber: 1 });
	await inspectState("adding-players");
	await preview.press("actions.done");
	await preview.press("actions.increase", { name: preview.t("setup.periodCountdown") });
	await inspectState("roster");
	await preview.getControl("Alex 2").click();
	await preview.fillField("roster.name", "noor");
	await inspectState("renaming-player");
	await preview.fillField("roster.name", "Alex B.");
	await showMoreFields(preview);
	await preview.press("cardBacks.names.curtain");
	await inspectState("more");
	// Overtime is offered only in the last period.
	await preview.press("actions.decrease", { name: preview.t("setup.periods") });
	await preview.press("actions.decrease", { name: preview.t("setup.periods") });
	await preview.press("setup.generate");
	await inspectState("too-few-themes");
	await preview.press("programme.start");
	await inspectState("deck");
	await preview.press("board.reveal");
	await inspectState("blank-card");
	await preview.press("actions.more");
	await preview.press("board.endMatch");
	await inspectState("level-score");
	await preview.press("board.playOvertime");
	await inspectState("overtime");
	await preview.press("board.reveal");
	await preview.press("board.discard");
	await inspectState("empty-deck");
	await preview.press("board.endMatch");
	await preview.press("board.finishAsDraw");
	await inspectState("drawn-match");
};

const visitProgramme: Tour = async ({ preview, sample, inspectState }) => {
	await preview.open({ sample });
	await preview.openTab("Matches");
	await inspectState("match-list");
	await preview.getControl(/^(Winter cup final|Finale d’hiver)/).click();
	await inspectState("draft");
	await preview.getControl(/^2 /).click();
	await inspectState("card-menu");
	await preview.closeSheet();
	await preview.press("addCards.title");
	await inspectState("add-cards");
	await preview.press("addCards.reuse");
	await inspectState("earlier-matches");
	await preview.closeSheet();
	await preview.press("actions.more");
	await preview.press("programme.regenerate");
	await inspectState("regenerate");
	await preview.closeSheet();
	await preview.press("actions.more");
	await inspectState("menu");
	await preview.press("setup.edit");
	await inspectState("edit-setup");
	await preview.openField("setup.team", { teamNumber: 1 });
	await inspectState("earlier-teams");
	await preview.closeSheet();
	await preview.openField("form.date");
	await inspectState("date-picker");
};

const visitCardEditor: Tour = async ({ preview, sample, inspectState }) => {
	await preview.open({ sample });
	await preview.openTab("Matches");
	await preview.getControl(/^(Winter cup final|Finale d’hiver)/).click();
	await preview.getControl(/^2 /).click();
	await preview.press("programme.editCard");
	await inspectState("editor");
	await preview.press("cardEditor.browse");
	await inspectState("theme-picker");
	const playedMark = preview.t("cardEditor.played", { date: "" });
	await preview.getControl(new RegExp(playedMark)).first().click();
	await preview.press("card.nature.compared");
	await preview.press("turnDurations.several");
	await preview.getControl("1:00").click();
	await preview.press("turnDurations.add");
	await preview.getControl("0:10").click();
	await inspectState("several-durations");
	await preview.press("cardEditor.saveAndNext");
	await preview.press("card.untimed");
	await preview.openField("card.players");
	await preview.press("cardEditor.inWords");
	await preview.fillField("cardEditor.playersLabel", "Capitaines");
	await inspectState("open-card");
	await preview.press("actions.save");
	await preview.press("actions.more");
	await preview.press("setup.edit");
	await preview.press("actions.increase", { name: preview.t("setup.periodCountdown") });
	await preview.press("actions.save");
	await inspectState("estimates");
	await preview.press("addCards.title");
	await preview.press("addCards.write");
	await inspectState("new-card");
	await preview.press("cardEditor.addNote");
	await inspectState("note");
};

export const PROGRAMME_TOURS = {
	"new-match": visitNewMatch,
	programme: visitProgramme,
	"card-editor": visitCardEditor,
};
