import { readFile } from "node:fs/promises";
import { expect } from "@playwright/test";
import { dragVertically, swipeHorizontally } from "./support/gestures";
import { type Preview, test } from "./support/preview";

const VOTES_BY_PERIOD = [
	["Reds", "Blues", "Reds", "Draw"],
	["Blues", "Blues", "Reds", "Reds"],
	["Reds", "Draw", "Reds", "Blues"],
];

/** Plays the top card with swipes, and returns its theme. */
async function playTopCard(preview: Preview, vote: string, foulCount: number): Promise<string> {
	const theme = preview.page.getByTestId("card-theme");
	await swipeHorizontally(preview.getControl("Top card, face down"), 140);
	await expect(theme).not.toBeEmpty();
	const themeText = await theme.innerText();
	const isCompared = await preview.getText("Compared improvisation").isVisible();
	await swipeHorizontally(theme, 140);
	await preview.press("play.skip");
	for (let foulIndex = 0; foulIndex < foulCount; foulIndex += 1) {
		for (const name of ["Foul", "Reds", "Cliché", "Cliché on Reds"])
			await preview.getControl(name).click();
	}
	await preview.press("timer.stop");
	if (isCompared) {
		await preview.getControl("Start Blues").click();
		await preview.press("timer.stop");
	}
	await preview.getControl(vote).click();
	return themeText;
}

test("the board, the recap and both exports agree after a 3 × 4 match", async ({
	preview,
	page,
}) => {
	const playedThemes: string[] = [];
	const getCardRow = (cardNumber: number) => preview.getControl(new RegExp(`^${cardNumber} `));
	let draggedTheme = "";

	await test.step("generate a programme and drag its third card to the top", async () => {
		await preview.open();
		await preview.press("matches.new");
		await preview.press("setup.generate");
		await preview.press("themes.addStarter");
		draggedTheme = (await getCardRow(3).innerText()).split("\n")[1];
		await dragVertically(page.getByTestId("drag-handle").nth(2), getCardRow(1));
		await expect(getCardRow(1)).toContainText(draggedTheme);
		await preview.press("programme.start");
	});

	await test.step("play every card, with three fouls on the fifth", async () => {
		for (const [periodIndex, votes] of VOTES_BY_PERIOD.entries()) {
			if (periodIndex > 0) {
				await preview.press("board.endPeriod");
				await page.getByRole("dialog").getByRole("button", { name: "End period" }).click();
			}
			for (const vote of votes)
				playedThemes.push(await playTopCard(preview, vote, playedThemes.length === 4 ? 3 : 0));
		}
		expect(playedThemes[0]).toBe(draggedTheme);
		expect(new Set(playedThemes).size).toBe(12);
		await expect(page.getByRole("group", { name: "Reds, 6 points, 3 fouls" })).toBeVisible();
		await expect(page.getByRole("group", { name: "Blues, 5 points, 0 fouls" })).toBeVisible();
	});

	await test.step("read the recap", async () => {
		await preview.press("board.endMatch");
		await page.getByRole("dialog").getByRole("button", { name: "End match" }).click();
		await expect(preview.getText("6 – 5")).toBeVisible();
		await expect(page.getByTestId("period-results")).toHaveText(["Reds2226", "Blues1315"]);
		for (const theme of playedThemes) await expect(preview.getText(theme)).toHaveCount(1);
	});

	await test.step("export the text", async () => {
		const download = page.waitForEvent("download");
		await preview.press("recap.exportText");
		const text = await readFile(await (await download).path(), "utf8");
		expect(text).toMatch(/Reds 6\s?–\s?5 Blues/);
		for (const theme of playedThemes) expect(text).toContain(theme);
	});

	await test.step("print the match sheet", async () => {
		await preview.press("recap.exportPdf");
		const sheet = page.frameLocator('iframe[title="Printed document"]').locator("body");
		await expect(sheet).toContainText(/Reds\s*6\s*Blues\s*5/);
		for (const theme of playedThemes) await expect(sheet).toContainText(theme);
	});
});
