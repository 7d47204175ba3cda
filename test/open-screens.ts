import type { Match } from "@/models/match";
import { DEFAULT_QUICK_OPTIONS } from "@/models/session";
import type { StoredData } from "@/models/stored-data";
import { createTestMatch, createTestThemes } from "./factories";
import type { FakeDevice } from "./fakes/fake-services";
import { openTab, pressControls } from "./interactions";
import { renderApp } from "./render-app";

/** Launches the app and starts a quick improvisation on "Theme 1". */
export async function startQuickTimer(
	durationSec: number,
	data: Partial<StoredData> = {},
): Promise<FakeDevice> {
	const device = await renderApp({
		themes: createTestThemes(1),
		...data,
		quickOptions: { ...DEFAULT_QUICK_OPTIONS, ...data.quickOptions, durationSec },
	});
	await pressControls("Draw a theme", "Start");
	return device;
}

/** Launches the app with the match "match-1" in progress, and opens it from Home. */
export async function resumeMatch(
	overrides: Partial<Match> = {},
	data: Partial<StoredData> = {},
): Promise<FakeDevice> {
	const device = await renderApp({
		...data,
		matchesById: { "match-1": createTestMatch(overrides) },
	});
	await pressControls("Resume match");
	return device;
}

export async function renderTab(
	tabName: string,
	data: Partial<StoredData> = {},
): Promise<FakeDevice> {
	const device = await renderApp(data);
	await openTab(tabName);
	return device;
}
