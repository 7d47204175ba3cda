import { expect } from "@playwright/test";
import { DISPLAYS } from "./support/displays";
import { dragVertically, swipeHorizontally } from "./support/gestures";
import { type Preview, test } from "./support/preview";

const LONG_PRESS_MS = 800;

async function openProgrammeWithOneCardPerPeriod(preview: Preview): Promise<void> {
	await preview.open({ sample: "starter" });
	await preview.press("matches.new");
	await preview.getControl("Cards per period: decrease").click({ clickCount: 3, delay: 50 });
	await preview.press("setup.generate");
}

async function revealMixedCard(preview: Preview): Promise<void> {
	await preview.open({ sample: "demo" });
	for (const name of ["Resume match", "Reveal card", "Edit card", "Mixed", "Save"])
		await preview.getControl(name).click();
}

async function doubleTap(preview: Preview, name: string): Promise<void> {
	await preview.getControl(name).dblclick({ delay: 40 });
	await preview.waitForPressGuard();
}

test("a swipe deletes a session", async ({ preview }) => {
	await preview.open({ sample: "demo" });
	await preview.openTab("History");

	await swipeHorizontally(preview.getText(/^of \d/).first(), -200);

	await expect(preview.getText("5 sessions")).toBeVisible();
});

test("a card is dragged by its handle into an empty period", async ({ preview, page }) => {
	await openProgrammeWithOneCardPerPeriod(preview);
	await preview.getControl(/^2 /).click();
	await preview.press("actions.delete");

	await dragVertically(page.getByTestId("drag-handle").first(), preview.getText("No cards"));

	await expect(preview.getText("Card moved to period 2")).toBeVisible();
});

test("a tap on a handle leaves no card lifted", async ({ preview, page }) => {
	await openProgrammeWithOneCardPerPeriod(preview);
	await page.getByTestId("drag-handle").first().click();

	await dragVertically(page.getByTestId("drag-handle").last(), preview.getControl(/^1 /));

	await expect(preview.getText("Card moved to period 1")).toBeVisible();
});

test("a card is dragged after a long press", async ({ preview }) => {
	await openProgrammeWithOneCardPerPeriod(preview);

	await dragVertically(preview.getControl(/^1 /), preview.getControl(/^3 /), LONG_PRESS_MS);

	await expect(preview.getText("Card moved to period 3")).toBeVisible();
});

test("a short swipe leaves the revealed card unplayed", async ({ preview, page }) => {
	await revealMixedCard(preview);

	await swipeHorizontally(page.getByTestId("card-theme"), 40);

	await expect(preview.getControl("Play")).toBeVisible();
});

test("a double tap on Stop stays on the vote", async ({ preview }) => {
	await revealMixedCard(preview);
	await preview.press("board.play");
	await preview.press("play.skip");

	await doubleTap(preview, "Stop");

	await expect(preview.getText("Who won the vote?")).toBeVisible();
});

test("a double tap on a vote does not reveal the next card", async ({ preview }) => {
	await revealMixedCard(preview);
	await preview.press("actions.more");
	await preview.press("board.voteWithoutTimer");

	await doubleTap(preview, "Blue Moons");

	await expect(preview.getControl("Reveal card")).toBeVisible();
});

test("a double tap on Start does not pause the timer", async ({ preview }) => {
	await preview.open({ sample: "starter" });
	await preview.press("home.drawTheme");

	await doubleTap(preview, "Start");

	await expect(preview.getControl("Pause")).toBeVisible();
});

test("a double tap on the Undo of a foul does not vote", async ({ preview }) => {
	await revealMixedCard(preview);
	await preview.press("actions.more");
	await preview.press("board.voteWithoutTimer");
	for (const name of ["Foul", /^Red Herrings/, "Cliché", "Cliché on Red Herrings"])
		await preview.getControl(name).first().click();

	await doubleTap(preview, "Undo");

	await expect(preview.getText("Who won the vote?")).toBeVisible();
});

test("a notice leaves the vote targets whole on a phone in landscape", async ({
	preview,
	page,
}) => {
	await page.setViewportSize(DISPLAYS["phone-landscape"].viewport);
	await revealMixedCard(preview);
	await preview.press("actions.more");
	await preview.press("board.voteWithoutTimer");

	for (const name of ["Foul", /^Red Herrings/, "Cliché", "Cliché on Red Herrings"])
		await preview.getControl(name).first().click();

	await expect(preview.getControl("Undo")).toBeVisible();
	// A short timeout, since the targets regain their height when the notice expires.
	await expect(preview.getControl("Blue Moons")).toBeInViewport({ ratio: 1, timeout: 1000 });
});

test("a tap on the selected tab scrolls its list to the top", async ({ preview, page }) => {
	await preview.open({ sample: "starter" });
	await preview.openTab("Themes");
	const firstTheme = preview.getText(/^A /).first();
	await firstTheme.hover();
	await page.mouse.wheel(0, 300);
	await expect(firstTheme).not.toBeInViewport();

	await preview.openTab("Themes");

	await expect(firstTheme).toBeInViewport();
});
