import { NO_THEME_FILTER, searchThemes } from "@/domain/themes/search-themes";
import { createTestThemes } from "@/test/factories";
import { launchStore } from "@/test/launch-store";

afterEach(() => jest.restoreAllMocks());

describe("warmThemeCaches", () => {
	it("leaves only the query to normalise in the first search after a launch", async () => {
		const { store } = await launchStore({ themes: createTestThemes(600) });
		await jest.advanceTimersByTimeAsync(1000);
		const normalize = jest.spyOn(String.prototype, "normalize");

		searchThemes(store.getState(), "tide", NO_THEME_FILTER, new Map());

		expect(new Set(normalize.mock.contexts.map(String))).toEqual(new Set(["tide"]));
	});
});
