import AxeBuilder from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";
import { CONTROL_HEIGHT } from "@/theme/tokens";
import { DISPLAYS } from "./support/displays";
import {
	listControlProblems,
	listOverflowingTexts,
	listSidewaysScrollers,
	listTruncatedTexts,
} from "./support/layout-checks";
import { test } from "./support/preview";
import { ALL_TOURS } from "./tours/all-tours";

/** Every user's text in the long-text sample contains this. */
const USER_TEXT_MARKER = " when Grandm";

async function listContrastFailures(page: Page): Promise<string[]> {
	// Legacy mode runs in the page itself instead of opening a second one, which is faster.
	const { violations } = await new AxeBuilder({ page })
		.withRules("color-contrast")
		.setLegacyMode()
		.analyze();
	return violations.flatMap(({ nodes }) =>
		nodes.map((node) => `contrast: ${node.html.slice(-60)}`),
	);
}

async function listProblems(page: Page): Promise<string[]> {
	return [
		...(await listContrastFailures(page)),
		...(await page.evaluate(listSidewaysScrollers)),
		...(await page.evaluate(listTruncatedTexts, USER_TEXT_MARKER)),
		...(await page.evaluate(listOverflowingTexts)),
		...(await page.evaluate(listControlProblems, CONTROL_HEIGHT.regular)),
	];
}

for (const [displayName, display] of Object.entries(DISPLAYS)) {
	test.describe(displayName, () => {
		test.use({ ...display, contextOptions: { reducedMotion: "reduce" } });

		for (const [tourName, runTour] of Object.entries(ALL_TOURS)) {
			test(`${tourName} has no layout or contrast problem`, async ({ preview, page }) => {
				await runTour({
					preview,
					sample: "long-text",
					inspectState: async (stateName) => {
						await preview.waitForPressGuard();
						expect.soft(await listProblems(page), stateName).toEqual([]);
					},
				});
			});
		}
	});
}
