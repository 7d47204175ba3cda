import type { Tour } from "./tour";

const visitBoard: Tour = async ({ preview, sample, inspectState }) => {
	await preview.open({ sample });
	await preview.press("home.resumeMatch");
	await inspectState("deck");
	await preview.press("audience.open");
	await inspectState("audience");
	await preview.press("audience.close");
	await preview.press("puck.title");
	await preview.getText(preview.t("puck.question")).waitFor({ state: "hidden" });
	await inspectState("puck-toss");
	await preview.press("actions.done");
	await preview.press("foul.title");
	await preview.press("foul.record");
	await inspectState("foul-incomplete");
	await preview.getControl(/^Camille/).click();
	await preview.press("foulTypes.cliche");
	await inspectState("foul");
	await preview.press("foul.record");
	await inspectState("foul-notice");
	await preview.press("board.endPeriod");
	await inspectState("end-period");
	await preview.closeSheet();
	await preview.press("actions.more");
	await inspectState("menu");
	await preview.press("log.title");
	await inspectState("log");
	await preview.getControl(/\d:00/).first().click();
	await inspectState("change-vote");
	await preview.closeSheet();
	for (const screen of ["programme.title", "rules.thisMatch"] as const) {
		await preview.press("actions.back");
		await preview.press("actions.more");
		await preview.press(screen);
		await inspectState(screen.replace(/\..*/, ""));
	}
	await preview.press("actions.back");
	await preview.press("actions.more");
	await preview.press("board.endMatch");
	await inspectState("end-match");
};

const visitComparedCard: Tour = async ({ preview, sample, inspectState }) => {
	const { clock } = preview.page;
	await clock.install();
	await preview.open({ sample });
	await preview.press("home.resumeMatch");
	await preview.press("board.reveal");
	await preview.press("programme.editCard");
	await preview.press("card.nature.compared");
	await preview.getControl("3:00").click();
	await preview.press("actions.save");
	await inspectState("revealed");
	await preview.press("board.move");
	await inspectState("move");
	await preview.closeSheet();
	await preview.press("audience.open");
	await inspectState("audience-theme");
	await preview.press("audience.close");
	await preview.press("board.play");
	await inspectState("caucus");
	await preview.press("play.skip");
	await preview.press("audience.open");
	await inspectState("audience-clock");
	await preview.press("audience.close");
	await clock.fastForward("02:05");
	await inspectState("first-turn");
	await clock.fastForward("01:00");
	await inspectState("between-turns");
	await preview
		.getControl(new RegExp(`^${preview.t("play.startTeam", { team: "" }).slice(0, 5)}`))
		.click();
	await preview.press("foul.title");
	await inspectState("foul-over-clock");
	await preview.press("actions.back");
	await preview.press("timer.stop");
	await inspectState("vote");
	await preview.press("match.draw");
	await inspectState("undo");
};

export const PLAY_TOURS = { board: visitBoard, "compared-card": visitComparedCard };
