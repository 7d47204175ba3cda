import { expect, type Page } from "@playwright/test";
import type Axe from "axe-core";
import { CONTROL_HEIGHT } from "@/theme/tokens";
import { DISPLAYS } from "./support/displays";
import {
	listControlProblems,
	listDanglingSeparators,
	listOverflowingTexts,
	listSidewaysScrollers,
	listTruncatedTexts,
	waitForStableLayout,
} from "./support/layout-checks";
import { test } from "./support/preview";
import { ALL_TOURS } from "./tours/all-tours";

/** Every user's text in the long-text sample contains this. */
const USER_TEXT_MARKER = " when Grandm";

/** One display per colour scheme. Contrast does not depend on the window size or the language. */
const CONTRAST_DISPLAY_NAMES = ["phone", "tablet-portrait"];

declare const axe: typeof Axe;

/** Runs inside the page. */
async function listContrastFailures(): Promise<string[]> {
	const { violations } = await axe.run({ runOnly: "color-contrast", resultTypes: ["violations"] });
	return violations.flatMap(({ nodes }) =>
		nodes.map((node) => `contrast: ${node.html.slice(-60)}`),
	);
}

/** The label of a field that has just taken the focus fades in, and has no final contrast until then. */
async function waitForFocusedLabel(page: Page): Promise<void> {
	const label = page.locator(":has(> input:focus, > textarea:focus)").getByTestId(/label-active$/);
	if ((await label.count()) > 0) await expect(label).toHaveCSS("opacity", "1");
}

async function listLayoutProblems(page: Page): Promise<string[]> {
	await page.evaluate(waitForStableLayout);
	return [
		...(await page.evaluate(listSidewaysScrollers)),
		...(await page.evaluate(listTruncatedTexts, USER_TEXT_MARKER)),
		...(await page.evaluate(listOverflowingTexts)),
		...(await page.evaluate(listDanglingSeparators)),
		...(await page.evaluate(listControlProblems, CONTROL_HEIGHT.regular)),
	];
}

for (const [displayName, display] of Object.entries(DISPLAYS)) {
	const checksContrast = CONTRAST_DISPLAY_NAMES.includes(displayName);

	test.describe(displayName, () => {
		test.use({ ...display, reducedMotion: "reduce" });

		for (const [tourName, runTour] of Object.entries(ALL_TOURS)) {
			test(`${tourName} has no layout or contrast problem`, async ({ preview, page }) => {
				if (checksContrast)
					await page.addInitScript({ path: require.resolve("axe-core/axe.min.js") });
				await preview.skipPressGuards();

				await runTour({
					preview,
					sample: "long-text",
					inspectState: async (stateName) => {
						await preview.waitForPressGuard();
						if (checksContrast) {
							await waitForFocusedLabel(page);
							expect.soft(await page.evaluate(listContrastFailures), stateName).toEqual([]);
						}
						expect.soft(await listLayoutProblems(page), stateName).toEqual([]);
					},
				});
			});
		}
	});
}

test("a fitted text is checked only once it has followed its box", async ({ preview, page }) => {
	await page.setViewportSize(DISPLAYS["tablet-landscape"].viewport);
	await preview.skipPressGuards();
	await preview.open({ sample: "long-text" });
	await preview.press("home.resumeMatch");
	await preview.waitForPressGuard();
	await page.evaluate(waitForStableLayout);

	// One script, so that no frame is rendered between the resize and the first check.
	const [before, after] = await page.evaluate<string[][]>(`(async () => {
		document.body.style.height = "700px";
		const before = (${listOverflowingTexts})();
		await (${waitForStableLayout})();
		return [before, (${listOverflowingTexts})()];
	})()`);

	expect(before).toEqual(["overflowing text: 40", "overflowing text: 20"]);
	expect(after).toEqual([]);
});
