import { defineConfig } from "@playwright/test";
import { getChromiumLaunchOptions } from "./scripts/chromium";

const PORT = Number(process.env.PREVIEW_PORT ?? 8391);

export default defineConfig({
	testDir: "e2e",
	outputDir: ".tmp/playwright",
	fullyParallel: true,
	workers: "75%",
	forbidOnly: Boolean(process.env.CI),
	timeout: 300_000,
	expect: { timeout: 15_000 },
	reporter: "list",
	use: {
		baseURL: `http://localhost:${PORT}`,
		launchOptions: getChromiumLaunchOptions(),
		actionTimeout: 20_000,
		viewport: { width: 390, height: 844 },
		locale: "en-GB",
	},
	projects: [
		{ name: "e2e", testMatch: "*.spec.ts" },
		{ name: "screenshots", testMatch: "screenshots.ts" },
		{ name: "bench", testMatch: "*.bench.ts", timeout: 0 },
	],
	webServer: {
		command: `npm run build:preview && npx expo serve dev/dist --port ${PORT}`,
		port: PORT,
		env: { EXPO_OFFLINE: "1" },
		reuseExistingServer: !process.env.CI,
		timeout: 600_000,
	},
});
