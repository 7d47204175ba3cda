import type { Tour } from "./tour";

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
	await preview.press("cardBacks.names.curtain");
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
	await preview.press("programme.editCard");
	await inspectState("card-editor");
	await preview.press("actions.back");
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
	await preview.openField("form.datePart.day");
	await inspectState("date-picker");
};

const visitRecap: Tour = async ({ preview, sample, inspectState }) => {
	await preview.open({ sample });
	await preview.openTab("Matches");
	await preview.getControl(/^(New Year friendly|Amical du Nouvel An)/).click();
	await inspectState("result");
	await preview.getControl(new RegExp(preview.t("match.star.first"))).click();
	await inspectState("star-menu");
	await preview.closeSheet();
	await preview.getText(preview.t("match.period", { period: 2 })).scrollIntoViewIfNeeded();
	await inspectState("periods");
	await preview.getText(preview.t("match.referee")).scrollIntoViewIfNeeded();
	await inspectState("details");
	await preview.press("actions.more");
	await preview.press("matches.delete");
	await inspectState("delete-match");
};

export const MATCH_TOURS = {
	"new-match": visitNewMatch,
	programme: visitProgramme,
	recap: visitRecap,
};
