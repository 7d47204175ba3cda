import { DISPLAYS, PROJECTOR } from "./support/displays";
import { test } from "./support/preview";
import { ALL_TOURS } from "./tours/all-tours";

const sample = process.env.SAMPLE ?? "demo";
const displays = {
	...DISPLAYS,
	"phone-light": { ...DISPLAYS.phone, colorScheme: "light" },
	projector: PROJECTOR,
} as const;
/** Longer than the card flip and the score pulse. */
const ANIMATION_MS = 400;

for (const [displayName, display] of Object.entries(displays)) {
	test.describe(displayName, () => {
		test.use({ ...display, deviceScaleFactor: 1.5 });

		for (const [tourName, runTour] of Object.entries(ALL_TOURS)) {
			test(tourName, async ({ preview, page }) => {
				let stateCount = 0;
				await runTour({
					preview,
					sample,
					inspectState: async (stateName) => {
						stateCount += 1;
						await preview.waitForPressGuard();
						// Moves the pointer off the last control, since a phone has no hover state.
						await page.mouse.move(0, 0);
						await page.waitForTimeout(ANIMATION_MS);
						const fileName = `${tourName}-${String(stateCount).padStart(2, "0")}-${stateName}.png`;
						await page.screenshot({
							path: `.tmp/screenshots/${sample}/${displayName}/${fileName}`,
						});
					},
				});
			});
		}
	});
}
