import { expect, type Locator, type Page } from "@playwright/test";
import { DISPLAYS, PROJECTOR } from "./support/displays";
import { waitForStableLayout } from "./support/layout-checks";
import { type Preview, test } from "./support/preview";
import { PLAY_TOURS } from "./tours/play-tours";

const MIN_AUDIENCE_FONT_SIZE = 24;
/** Longer than a PressGuard, and shorter than the controls and the announcements. */
const STEP_MS = 500;

/** Runs inside the page. */
function listSmallAudienceTexts(minFontSize: number): string[] {
	const selector = ":is([data-testid=audience-slide], [data-testid=audience-band]) [dir=auto]";
	return [...document.querySelectorAll(selector)]
		.filter((text) => Number.parseFloat(getComputedStyle(text).fontSize) < minFontSize)
		.map((text) => text.textContent);
}

/** Runs inside the page. */
function listButtonsOverSlide(): (string | null)[] {
	const slideBox = document.querySelector("[data-testid=audience-slide]")?.getBoundingClientRect();
	if (!slideBox) throw new Error("no element has the testID audience-slide");
	return [...document.querySelectorAll("[role=button]:not([aria-label$='the controls'])")]
		.filter((button) => {
			const { left, right, top } = button.getBoundingClientRect();
			return right > slideBox.left + 1 && left < slideBox.right - 1 && top < slideBox.bottom - 1;
		})
		.map((button) => button.ariaLabel);
}

/** Presses each control in turn. The page's clock is paused, so that nothing fades between two. */
async function pressControls(preview: Preview, ...names: (string | RegExp)[]): Promise<void> {
	for (const name of names) {
		await preview.page.clock.runFor(STEP_MS);
		await preview.getControl(name).click();
	}
	await preview.page.clock.runFor(STEP_MS);
}

function getScore(page: Page, name: string): Locator {
	return page.getByTestId("audience-band").getByRole("group", { name });
}

test.describe("on a projector", () => {
	test.use(PROJECTOR);

	test("two periods are refereed without closing the audience view", async ({ preview, page }) => {
		const slide = page.getByTestId("audience-slide");
		const periodDigits = page.getByTestId("audience-band").getByTestId("period-digits");
		await page.clock.install();
		await preview.open({ sample: "show-night" });
		await preview.press("home.resumeMatch");
		await preview.press("audience.open");
		await page.clock.pauseAt(await page.evaluate(() => Date.now() + 60_000));

		await test.step("show the teams before the match", async () => {
			await expect(slide).toContainText("Show night");
			await expect(slide).toContainText("Camille · Noor\nLéo · Maya\nAda · Hugo");
			await expect(periodDigits).toHaveText("30:00");
		});

		await test.step("reveal a compared card and let Blue Moons start", async () => {
			await pressControls(preview, "Show the controls", "Reveal card", "Swap", "Play");
			await expect(slide).toContainText(
				/Blue Moons start.*Caucus.*The last train to nowhere.*2.×.3:00/,
			);
			await expect(slide).not.toContainText(/Dim the lights|Low tide/);
		});

		await test.step("expel Camille, and give a point for the third foul", async () => {
			await pressControls(preview, "Skip", "Foul", "Camille", "Cliché");
			await expect(slide.getByRole("timer")).toBeInViewport({ ratio: 1 });
			await pressControls(preview, "Cliché on Camille", "Show the controls");
			await pressControls(preview, "Foul", "Camille", "Roughness", "Roughness on Camille");
			await expect(slide).toContainText("Camille is expelled");
			await pressControls(preview, "Show the controls", "Foul", "Noor", "Other", "Other on Noor");
			await expect(slide).toContainText(/Other.*Noor.*1 point to Blue Moons/);
			await expect(getScore(page, "Blue Moons, 1 point, 0 fouls")).toBeVisible();
		});

		await test.step("play the second turn, and correct the vote with Undo", async () => {
			await page.clock.fastForward("03:00");
			await pressControls(preview, "Show the controls", "Start Red Herrings");
			await expect(slide).toContainText("Red Herrings playing");
			await pressControls(preview, "Stop", "Blue Moons", "Undo", "Red Herrings");
			await expect(slide).toContainText("Red Herrings win the vote");
			await expect(periodDigits).toHaveText(/^26:\d\d$/);
		});

		await test.step("discard a card and end the period", async () => {
			await pressControls(preview, "Reveal card", "Discard", "End period", "End period");
			await expect(slide).toContainText(/End of period 1.*Red Herrings1–1Blue Moons1–1/);
			await expect(periodDigits).toHaveText("30:00");
		});

		await test.step("return to the audience view after a restart", async () => {
			await page.clock.resume();
			await preview.open();
			await expect(slide).toContainText("End of period 1");
			await page.clock.pauseAt(await page.evaluate(() => Date.now() + 60_000));
		});

		await test.step("win the second period and award a star", async () => {
			await pressControls(preview, "Show the controls", "Reveal card", "Play", "Skip", "Stop");
			await pressControls(preview, "Red Herrings", "End match", "End match", "First star", "Léo");
			await expect(slide).toContainText("Red Herrings win2 – 1against Blue Moons");
			await expect(page.getByTestId("audience-band")).toContainText("First starLéo");
		});
	});

	test("no audience text is under 24 px with the longest texts", async ({ preview, page }) => {
		await preview.skipPressGuards();
		await PLAY_TOURS.audience({
			preview,
			sample: "long-text",
			inspectState: (stateName) =>
				expect
					.poll(() => page.evaluate(listSmallAudienceTexts, MIN_AUDIENCE_FONT_SIZE), stateName)
					.toEqual([]),
		});
	});
});

for (const displayName of ["small-phone", "phone-landscape", "tablet-portrait"] as const) {
	test(`the audience controls cover no part of the slide on ${displayName}`, async ({
		preview,
		page,
	}) => {
		await page.setViewportSize(DISPLAYS[displayName].viewport);
		await preview.open({ sample: "show-night" });
		await preview.press("home.resumeMatch");
		await preview.press("board.reveal");

		await preview.press("audience.open");

		await expect(preview.getControl("Play")).toBeVisible();
		await expect.poll(() => page.evaluate(listButtonsOverSlide), { timeout: 3000 }).toEqual([]);
	});
}

test("the foul panel leaves a small phone's countdown readable under the longest theme", async ({
	preview,
	page,
}) => {
	await page.setViewportSize(DISPLAYS["small-phone"].viewport);
	await preview.skipPressGuards();
	await preview.open({ sample: "long-text" });
	await preview.press("home.resumeMatch");
	for (const key of ["board.reveal", "board.play", "play.skip", "audience.open"] as const) {
		await preview.press(key);
	}

	await preview.press("foul.title");

	await page.evaluate(waitForStableLayout);
	const digitsBox = await page.getByTestId("audience-slide").getByRole("timer").boundingBox();
	expect(digitsBox?.height).toBeGreaterThan(40);
});

async function openFoulForm(preview: Preview): Promise<void> {
	await preview.open({ sample: "show-night" });
	await preview.press("home.resumeMatch");
	await preview.press("foul.title");
}

test("the foul form fits a 390 × 844 phone with six players a team", async ({ preview, page }) => {
	// The height of that phone without its status bar and its home indicator.
	await page.setViewportSize({ width: 390, height: 844 - 47 - 34 });
	await openFoulForm(preview);

	await preview.getControl("Cliché").click();
	await preview.getControl("Camille").click();

	for (const name of ["Red Herrings", "Mei", "Match penalty", "Cliché on Camille"]) {
		await expect(preview.getControl(name)).toBeInViewport({ ratio: 1 });
	}
});

test("the foul form scrolls to the missing choice on a small phone", async ({ preview, page }) => {
	await page.setViewportSize({ width: 320, height: 568 });
	await openFoulForm(preview);

	await preview.getControl("Match penalty").click();

	await expect(preview.getControl("Red Herrings")).toBeInViewport({ ratio: 1 });
});
