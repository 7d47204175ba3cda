import { existsSync } from "node:fs";
import path from "node:path";
import type { LaunchOptions } from "@playwright/test";

// The headless shell opens no browser window, which saves about 3 s of CPU time per test.
const EXECUTABLE_NAMES = [
	"chromium-headless-shell",
	"chromium",
	"chromium-browser",
	"google-chrome",
];

function findChromiumOnPath(): string {
	const directories: string[] = (process.env.PATH ?? "").split(path.delimiter);
	const executablePath = directories
		.flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
		.find(existsSync);
	if (!executablePath) {
		throw new Error(`PATH has none of ${EXECUTABLE_NAMES.join(", ")}; set CHROMIUM_PATH`);
	}
	return executablePath;
}

/** Returns Playwright's launch options for the Chromium in CHROMIUM_PATH or on PATH. */
export function getChromiumLaunchOptions(): LaunchOptions {
	return { executablePath: process.env.CHROMIUM_PATH ?? findChromiumOnPath() };
}
