import { DEFAULT_QUICK_OPTIONS } from "@/models/session";
import type { StoredData } from "@/models/stored-data";
import { createTestThemes } from "./factories";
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

export async function renderTab(
	tabName: string,
	data: Partial<StoredData> = {},
): Promise<FakeDevice> {
	const device = await renderApp(data);
	await openTab(tabName);
	return device;
}
