import type { Locator } from "@playwright/test";

const GESTURE_STEP_COUNT = 12;

async function getCentre(locator: Locator): Promise<{ x: number; y: number }> {
	const box = await locator.boundingBox();
	if (!box) throw new Error(`${locator} has no bounding box`);
	return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

export async function swipeHorizontally(locator: Locator, distance: number): Promise<void> {
	const { mouse } = locator.page();
	await locator.hover();
	const { x, y } = await getCentre(locator);
	await mouse.down();
	await mouse.move(x + distance, y, { steps: GESTURE_STEP_COUNT });
	await mouse.up();
}

/** Holds `handle` for `holdMs`, then drags it to the height of `target`. */
export async function dragVertically(
	handle: Locator,
	target: Locator,
	holdMs = 200,
): Promise<void> {
	const page = handle.page();
	await handle.hover();
	const { x } = await getCentre(handle);
	const { y } = await getCentre(target);
	await page.mouse.down();
	await page.waitForTimeout(holdMs);
	await page.mouse.move(x, y, { steps: GESTURE_STEP_COUNT });
	await page.waitForTimeout(holdMs);
	await page.mouse.up();
}
