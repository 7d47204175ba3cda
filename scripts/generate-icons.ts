import { readFileSync } from "node:fs";
import path from "node:path";
import { chromium } from "@playwright/test";
import { ARTWORK_COLOURS } from "@/theme/palettes";
import { getChromiumLaunchOptions } from "./chromium";

const IMAGE_DIRECTORY = path.resolve(__dirname, "../assets/images");
const IMAGE_SIZE_PX = 1024;

/** A launcher shows the middle 72 of 108 dp. At this scale the ring is inside the 66 dp safe zone. */
const ADAPTIVE_ICON_CSS = `svg { scale: ${72 / 108} } #disc { display: none }`;

/** The CSS that turns logo.svg into each image. */
const IMAGE_STYLES = {
	// iOS rounds the corners itself, and the App Store refuses an icon with transparency.
	"icon.png": `svg { scale: 0.9 } body { background: ${ARTWORK_COLOURS.teal} } #disc { display: none }`,
	"adaptive-icon-foreground.png": ADAPTIVE_ICON_CSS,
	"adaptive-icon-monochrome.png": `${ADAPTIVE_ICON_CSS} svg { filter: brightness(0) }`,
	"splash-icon.png": "",
};

async function generateIcons(): Promise<void> {
	const logoSvg = readFileSync(path.join(IMAGE_DIRECTORY, "logo.svg"), "utf8");
	const browser = await chromium.launch(getChromiumLaunchOptions());
	const page = await browser.newPage({ viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX } });
	for (const [fileName, css] of Object.entries(IMAGE_STYLES)) {
		await page.setContent(`<style>body { margin: 0 } ${css}</style>${logoSvg}`);
		await page.screenshot({ path: path.join(IMAGE_DIRECTORY, fileName), omitBackground: true });
	}
	await browser.close();
}

void generateIcons();
