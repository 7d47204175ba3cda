import { getCachedSearchKey } from "@/domain/text";
import { createPlayHistory } from "@/domain/themes/play-history";
import { sortThemes } from "@/domain/themes/search-themes";
import type { AppStore } from "@/store/app-store";
import { waitForNextFrame } from "@/store/wait-for-next-frame";

const THEMES_PER_FRAME = 250;

/**
 * Fills the caches that the theme list, the import and generation read, so that their first tap does
 * not pay for the size of the bank. The work is spread over frames, to leave time for input.
 */
export async function warmThemeCaches(store: AppStore): Promise<void> {
	const { themes, sessionsByMonth, matchesById } = store.getState();
	for (let startIndex = 0; startIndex < themes.length; startIndex += THEMES_PER_FRAME) {
		await waitForNextFrame();
		for (const { text } of themes.slice(startIndex, startIndex + THEMES_PER_FRAME)) {
			getCachedSearchKey(text);
		}
	}
	await waitForNextFrame();
	sortThemes(themes);
	await waitForNextFrame();
	createPlayHistory(sessionsByMonth, matchesById);
}
