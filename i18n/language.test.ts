import { resolveLanguage } from "./language";

describe("resolveLanguage", () => {
	it("returns an explicit setting regardless of the device languages", () => {
		expect(resolveLanguage("en", ["fr"])).toBe("en");
	});

	it("returns the first supported device language for system", () => {
		expect(resolveLanguage("system", ["de", "fr", "en"])).toBe("fr");
	});

	it.each([[["de"]], [[]]])(
		"returns English for system when deviceLanguageCodes is %j",
		(codes) => {
			expect(resolveLanguage("system", codes)).toBe("en");
		},
	);
});
