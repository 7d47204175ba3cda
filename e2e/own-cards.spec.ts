import { readFile } from "node:fs/promises";
import { expect } from "@playwright/test";
import { type Preview, test } from "./support/preview";

const PASTED_CARDS = [
	"Période\tNature\tThème\tJoueurs\tCatégorie\tDurée",
	"1\tM\tThe heist goes well\t3\tHalf-life\t1:00 + 0:30 + 0:10",
	"1\tM\tAn honest salesman\tCaptains\tLibre\tà la discrétion de l'arbitre",
].join("\n");

async function restartApp(preview: Preview): Promise<void> {
	await preview.waitForPressGuard();
	await preview.page.reload();
}

async function startTopCard(preview: Preview): Promise<void> {
	await preview.press("board.reveal");
	await preview.press("board.play");
	await preview.press("play.skip");
}

test("pasted cards, one with several turns and one open, reach the match sheet", async ({
	preview,
	page,
}) => {
	await test.step("paste the cards into a match of one period", async () => {
		await preview.open();
		await preview.press("matches.new");
		await preview.getControl("Periods: decrease").click({ clickCount: 2, delay: 50 });
		await preview.press("setup.myCards");
		await preview.fillField("import.list", PASTED_CARDS);
		await preview.press("import.preview");
		await preview.getControl("Add 2 cards").click();
		await expect(preview.getControl("Start match")).toBeVisible();
	});

	await test.step("find them in order after a restart", async () => {
		await restartApp(preview);
		await preview.openTab("Matches");
		await preview.getControl(/^Improv match/).click();
		await expect(preview.getControl(/^1 /)).toContainText(/heist.*Half-life.*1:00\s\+\s2\smore/);
		await expect(preview.getControl(/^2 /)).toContainText(/salesman.*Captains.*Open/);
		await preview.press("programme.start");
	});

	await test.step("play three turns, with a restart during the second", async () => {
		await startTopCard(preview);
		await expect(preview.getText(/Turn 1 of 3/)).toBeVisible();
		await preview.press("timer.stop");
		await preview.press("timer.startTurn", { turn: 2 });
		await restartApp(preview);
		await expect(preview.getText(/Turn 2 of 3/)).toBeVisible();
		await preview.press("timer.stop");
		await preview.press("timer.startTurn", { turn: 3 });
		await preview.press("timer.stop");
		await preview.getControl("Reds").click();
	});

	await test.step("count the open card up until Stop", async () => {
		await startTopCard(preview);
		await expect(page.getByRole("timer")).toHaveText("0:02");
		await preview.press("timer.stop");
		await preview.getControl("Reds").click();
	});

	await test.step("print the match sheet", async () => {
		await preview.press("board.endMatch");
		await page.getByRole("dialog").getByRole("button", { name: "End match" }).click();
		await preview.press("recap.exportPdf");
		const sheet = page.frameLocator('iframe[title="Printed document"]');
		await expect(sheet.locator("body")).toContainText(/Reds\s*2\s*Blues\s*0/);
		await expect(sheet.locator("tr", { hasText: "heist" })).toContainText("1:00 + 0:30 + 0:10");
		await expect(sheet.locator("tr", { hasText: "salesman" })).toContainText(/Captains.*Open/s);
	});
});

test("a transparent PNG stays transparent as a card back", async ({ preview, page }) => {
	await preview.open();
	await preview.press("matches.new");
	await preview.press("setup.more");
	const png = await readFile("assets/images/adaptive-icon-foreground.png");

	await preview.chooseFile("cardBacks.add", "logo.png", png, "image/png");

	const photo = page.getByRole("radio", { name: "Photo 1" }).locator("img");
	const cornerAlpha = await photo.evaluate(async (image: HTMLImageElement) => {
		await image.decode();
		const context = new OffscreenCanvas(1, 1).getContext("2d");
		context?.drawImage(image, 0, 0);
		return context?.getImageData(0, 0, 1, 1).data[3];
	});
	expect(cornerAlpha).toBe(0);
});
