import type { Locator } from "@playwright/test";
import type { ParseKeys } from "i18next";
import type { Preview } from "../support/preview";
import type { Tour } from "./tour";

/** Chooses `player` and a type in the open foul form, and returns the button that names the call. */
async function chooseFoul(preview: Preview, player: RegExp, typeKey: ParseKeys): Promise<Locator> {
	await preview.getControl(player).click();
	await preview.press(typeKey);
	return preview.page.getByRole("button", { name: new RegExp(`^${preview.t(typeKey)} `) });
}

async function revealComparedCard(preview: Preview): Promise<void> {
	await preview.press("board.reveal");
	await preview.press("programme.editCard");
	await preview.press("card.nature.compared");
	await preview.getControl("3:00").click();
	await preview.press("actions.save");
}

function getStartTeamButton(preview: Preview): Locator {
	return preview.getControl(
		new RegExp(`^${preview.t("play.startTeam", { team: "" }).slice(0, 5)}`),
	);
}

const visitBoard: Tour = async ({ preview, sample, inspectState }) => {
	await preview.open({ sample });
	await preview.press("home.resumeMatch");
	await inspectState("deck");
	await preview.press("board.playNext");
	await inspectState("play-next");
	await preview.closeSheet();
	await preview.press("actions.more");
	await preview.press("periodCountdown.title");
	await inspectState("period-clock");
	await preview.press("actions.done");
	await preview.press("puck.title");
	await preview.getText(preview.t("puck.question")).waitFor({ state: "hidden" });
	await inspectState("puck-toss");
	await preview.press("actions.done");
	await preview.press("foul.title");
	await preview.press("foul.record");
	await inspectState("foul-incomplete");
	const callButton = await chooseFoul(preview, /^Camille/, "foulTypes.cliche");
	await inspectState("foul");
	await preview.press("foul.addNote");
	await inspectState("foul-note");
	await callButton.click();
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
	await revealComparedCard(preview);
	await inspectState("revealed");
	await clock.fastForward("08:00");
	await inspectState("will-not-fit");
	await preview.press("board.move");
	await inspectState("move");
	await preview.closeSheet();
	await preview.press("board.play");
	await inspectState("caucus");
	await preview.press("play.skip");
	await clock.fastForward("02:05");
	await inspectState("first-turn");
	await clock.fastForward("01:00");
	await inspectState("between-turns");
	await getStartTeamButton(preview).click();
	await preview.press("foul.title");
	await inspectState("foul-over-clock");
	await (await chooseFoul(preview, /^Camille/, "foulTypes.cliche")).click();
	await preview.press("foul.title");
	await (await chooseFoul(preview, /^Jules/, "foulTypes.match_penalty")).click();
	await preview.press("timer.stop");
	await inspectState("vote");
	await preview.press("match.draw");
	await inspectState("undo");
};

const visitTurns: Tour = async ({ preview, sample, inspectState }) => {
	const { clock } = preview.page;
	await clock.install();
	await preview.open({ sample });
	await preview.press("home.resumeMatch");
	await revealComparedCard(preview);
	await preview.press("programme.editCard");
	await preview.press("turnDurations.several");
	await preview.press("turnDurations.add");
	await preview.press("actions.save");
	await preview.press("board.play");
	await preview.press("play.skip");
	await preview.press("timer.stop");
	await getStartTeamButton(preview).click();
	await clock.fastForward("00:09");
	await inspectState("second-of-six");
	await preview.press("actions.back");
	await clock.fastForward("03:00");
	await inspectState("elapsed-banner");
	await preview.press("home.resumeMatch");
	await preview.press("actions.more");
	await preview.press("timer.skipTurns");
	await preview.press("match.draw");
	await preview.press("board.reveal");
	await preview.press("programme.editCard");
	await preview.press("card.nature.mixed");
	await preview.press("card.untimed");
	await preview.press("actions.save");
	await preview.press("board.play");
	await preview.press("play.skip");
	await clock.fastForward("12:34");
	await inspectState("untimed");
};

const visitAudienceView: Tour = async ({ preview, sample, inspectState }) => {
	const { clock } = preview.page;
	const showButton = preview.getControl(preview.t("audience.showControls"));

	/** Lets the controls and any announcement expire. */
	async function expireControls(): Promise<void> {
		await clock.fastForward("00:07");
		await showButton.waitFor();
	}

	async function showControls(): Promise<void> {
		await expireControls();
		await showButton.click();
	}

	async function pressControl(key: ParseKeys): Promise<void> {
		await showControls();
		await preview.press(key);
	}

	async function inspectSlide(stateName: string): Promise<void> {
		await expireControls();
		await inspectState(stateName);
	}

	async function pressDialogButton(name: RegExp): Promise<void> {
		await preview.page.getByRole("dialog").getByRole("button", { name }).click();
	}

	await clock.install();
	await preview.open({ sample });
	await preview.openTab("Matches");
	await preview
		.getControl(/^(Winter cup final|Finale d’hiver)/)
		.first()
		.click();
	await preview.press("programme.start");
	await preview.press("audience.open");
	await inspectSlide("lineup");

	await preview.open({ sample });
	await preview.press("home.resumeMatch");
	await revealComparedCard(preview);
	await preview.press("audience.open");
	await inspectSlide("card");
	await showControls();
	await inspectState("card-controls");
	await pressControl("puck.title");
	await preview.press("audience.hideControls");
	await preview.getText(preview.t("puck.question")).waitFor({ state: "hidden" });
	await inspectState("toss");
	await pressControl("board.play");
	await pressControl("timer.pause");
	await inspectSlide("caucus");
	await pressControl("play.skip");
	await clock.fastForward("02:00");
	await inspectSlide("scene");
	await pressControl("foul.title");
	const callButton = await chooseFoul(preview, /^Camille/, "foulTypes.match_penalty");
	await inspectState("foul-panel");
	await callButton.click();
	await inspectState("foul");
	await clock.fastForward("01:00");
	await inspectSlide("between-turns");
	await showControls();
	await getStartTeamButton(preview).click();
	await pressControl("timer.stop");
	await inspectSlide("vote");
	await showControls();
	await inspectState("vote-controls");
	await pressControl("match.draw");
	await inspectSlide("draw");
	await pressControl("actions.undo");
	await showControls();
	await preview.getControl(/^(Red Herrings|Les Coquelicots)/).click();
	await inspectSlide("point");
	await pressControl("board.endPeriod");
	await pressDialogButton(
		new RegExp(`^(${preview.t("board.leaveUnplayed")}|${preview.t("board.endPeriod")})$`),
	);
	await inspectSlide("periods");
	await pressControl("actions.more");
	await preview.press("board.endMatch");
	await preview.press("board.endMatch");
	for (const [rank, player] of [
		["first", /^Léo/],
		["second", /^Priya/],
		["third", /^Maya/],
	] as const) {
		await pressControl(`match.star.${rank}`);
		await preview.getControl(player).click();
	}
	await inspectSlide("result");
	await showControls();
	await inspectState("result-controls");
};

const visitBlankCard: Tour = async ({ preview, sample, inspectState }) => {
	await preview.open({ sample });
	await preview.press("home.resumeMatch");
	await preview.press("board.reveal");
	await preview.press("programme.editCard");
	await preview.fillField("card.theme", "");
	await preview.press("actions.save");
	await preview.press("audience.open");
	await preview.press("board.setTheme");
	await preview.press("home.drawTheme");
	await inspectState("theme-panel");
};

export const PLAY_TOURS = {
	board: visitBoard,
	"compared-card": visitComparedCard,
	turns: visitTurns,
	audience: visitAudienceView,
	"blank-card": visitBlankCard,
};
