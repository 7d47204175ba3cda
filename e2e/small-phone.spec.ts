import { expect } from "@playwright/test";
import { DISPLAYS } from "./support/displays";
import { type Preview, test } from "./support/preview";

test.use({ viewport: DISPLAYS["small-phone"].viewport });

/** Opens Quick improv on its tallest card: a 200-character theme, two suggestions and four long names. */
async function openTallestCard(preview: Preview): Promise<void> {
	await preview.open({ sample: "long-text" });
	await preview.press("home.drawTheme");
	await preview.press("groups.title");
	await preview.getControl(/^Tuesday class/).click();
	await preview.press("groups.usePairs");
	await preview.press("actions.done");
	await preview.press("drawOptions.title");
	await preview.press("suggestions.kind.place");
	await preview.press("suggestions.kind.relationship");
	await preview.press("actions.done");
	await preview.press("card.nature.compared");
}

async function scrollToDurations(preview: Preview): Promise<void> {
	await openTallestCard(preview);
	await preview.getControl("5:00").click();
	await expect(preview.page.getByTestId("card-theme")).not.toBeInViewport({ ratio: 1 });
}

test("Again scrolls the new theme into view", async ({ preview, page }) => {
	await scrollToDurations(preview);
	await preview.press("quick.start");
	await preview.press("timer.stop");

	await preview.press("summary.again");

	await expect(page.getByTestId("card-theme")).toBeInViewport({ ratio: 1 });
});

test("Redraw scrolls the new theme into view", async ({ preview, page }) => {
	await scrollToDurations(preview);

	await preview.press("quick.redraw");

	await expect(page.getByTestId("card-theme")).toBeInViewport({ ratio: 1 });
});

test("a 200-character theme leaves the ring whole", async ({ preview, page }) => {
	await openTallestCard(preview);
	const ring = page.locator("svg[viewBox='0 0 100 100']").filter({ visible: true });

	await preview.press("quick.start");
	await expect(ring).toBeInViewport({ ratio: 1 });

	await preview.press("timer.stop");
	await preview.getControl("Again").waitFor();
	await expect(ring).toBeInViewport({ ratio: 1 });
});
