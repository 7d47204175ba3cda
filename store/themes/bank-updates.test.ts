import { createTestThemes } from "@/test/factories";
import { createTestStore } from "@/test/launch-store";
import { replaceBank } from "./bank-updates";

describe("replaceBank", () => {
	it("accepts a deletion that leaves the bank over its limit", () => {
		const themes = createTestThemes(7502);
		const { store } = createTestStore({ themes });

		replaceBank(store, { categories: [], themes: themes.slice(1) });

		expect(store.getState().themes).toHaveLength(7501);
	});
});
