import { createI18n } from "./create-i18n";

describe("createI18n", () => {
	it.each([
		["en", 0, "0 themes"],
		["en", 1, "1 theme"],
		["en", 2, "2 themes"],
		["fr", 0, "0 thème"],
		["fr", 1, "1 thème"],
		["fr", 2, "2 thèmes"],
	] as const)("selects the %s plural of %i: %s", (language, count, expectedText) => {
		expect(createI18n(language).t("themes.count", { count })).toBe(expectedText);
	});

	it("formats a decimal number with a comma in French", () => {
		expect(createI18n("fr").t("themes.limit.sizeBytes", { megabytes: 1.5 })).toContain(
			"1,5\u00a0Mo",
		);
	});

	it("isolates a right-to-left value from the text around it", () => {
		expect(createI18n("en").t("match.pointsTo", { points: 1, team: "אריות" })).toBe(
			"+1 \u200e\u2068אריות\u2069",
		);
	});

	it.each(["Q&A <live> 'n' / more", "{{count}}", "$t(actions.back)", "$& for $$"])(
		"interpolates the user's text %s literally",
		(theme) => {
			expect(createI18n("en").t("history.delete", { theme })).toBe(`Delete ${theme}`);
		},
	);
});
