import fc from "fast-check";
import { type ImportedTheme, parseThemeList } from "@/domain/import-export/import/parse-theme-list";
import { collapseWhitespace, getDuplicateKey } from "@/domain/text";
import type { ThemeBank } from "@/models/theme";
import { createTestCategory, createTestTheme } from "@/test/factories";
import { formatThemesCsv } from "./format-themes-csv";

const ENGLISH_HEADERS = { theme: "Theme", category: "Category" };
const FRENCH_HEADERS = { theme: "Thème", category: "Catégorie" };
const SYNTAX_TEXTS = [
	...["Theme", "Category", "a;Thème;Catégorie;b", "# x", "- x", "1. x", "[x]", '["x"]', "sep=;"],
	...["=1+1", "'=1+1", "''@x", "'Tis", '"', '"To be"', 'He said, "hi"', "```", "<html>"],
	...["Mixtes", "Dear diary:", "Titre / Thème", "| a | b |", "|---|---|"],
];

function createBank(pairs: ImportedTheme[]): ThemeBank {
	return {
		categories: pairs.flatMap(({ categoryName }, index) =>
			categoryName === null ? [] : createTestCategory({ id: `c-${index}`, name: categoryName }),
		),
		themes: pairs.map(({ text, categoryName }, index) =>
			createTestTheme({ text, categoryId: categoryName === null ? null : `c-${index}` }),
		),
	};
}

function createTextArbitrary(maxLength: number): fc.Arbitrary<string> {
	return fc
		.oneof(
			fc.constantFrom(...SYNTAX_TEXTS),
			fc.string({ unit: fc.constantFrom(..."'\"=+-@,; x"), maxLength }),
			fc.string({ unit: "binary", maxLength, size: "max" }),
		)
		.map(collapseWhitespace)
		.filter((text) => text !== "");
}

describe("formatThemesCsv", () => {
	const bank = createBank([
		{ text: "Marée basse", categoryName: "Chantée" },
		{ text: 'The "best" day', categoryName: null },
	]);

	it("writes a byte-order mark, the header and CRLF line ends", () => {
		expect(formatThemesCsv(bank, ENGLISH_HEADERS, "comma")).toBe(
			'\ufeffTheme,Category\r\n"Marée basse","Chantée"\r\n"The ""best"" day",\r\n',
		);
	});

	it("writes semicolons when separator is semicolon", () => {
		expect(formatThemesCsv(bank, FRENCH_HEADERS, "semicolon")).toContain(
			'Thème;Catégorie\r\n"Marée basse";"Chantée"\r\n',
		);
	});

	it.each(["=1+1", "+1", "-40", "@home", "'=1+1"])("escapes %j in both columns", (text) => {
		const csv = formatThemesCsv(
			createBank([{ text, categoryName: text }]),
			ENGLISH_HEADERS,
			"comma",
		);

		expect(csv).toContain(`\r\n"'${text}","'${text}"\r\n`);
	});
});

describe("formatThemesCsv then parseThemeList", () => {
	it.each(SYNTAX_TEXTS)("returns the theme %j", (text) => {
		const pairs = [{ text, categoryName: "Category" }];

		const csv = formatThemesCsv(createBank(pairs), ENGLISH_HEADERS, "comma");

		expect(parseThemeList(csv).themes).toEqual(pairs);
	});

	it("returns the same pairs for arbitrary valid texts", () => {
		const property = fc.property(
			fc.uniqueArray(
				fc.record({
					text: createTextArbitrary(200),
					categoryName: fc.option(createTextArbitrary(40)),
				}),
				{ selector: (pair) => getDuplicateKey(pair.text) },
			),
			fc.constantFrom(ENGLISH_HEADERS, FRENCH_HEADERS),
			fc.constantFrom("comma", "semicolon"),
			(pairs, headers, separator) => {
				const csv = formatThemesCsv(createBank(pairs), headers, separator);

				expect(parseThemeList(csv).themes).toEqual(pairs);
			},
		);

		fc.assert(property, { seed: 5, numRuns: 500 });
	});
});
