import fc from "fast-check";
import { createSeededRandomSource } from "@/dev/seeded-random-source";
import { parseThemeList } from "@/domain/import-export/import/parse-theme-list";
import { planThemeImport } from "@/domain/import-export/import/plan-theme-import";
import { collapseWhitespace, getDuplicateKey } from "@/domain/text";
import { createI18n } from "@/i18n/create-i18n";
import type { ThemeBank } from "@/models/theme";
import { createTestCategory, createTestTheme, TEST_NOW_MS } from "@/test/factories";
import { formatThemesCsv } from "./format-themes-csv";

const TRANSLATORS = { en: createI18n("en").t, fr: createI18n("fr").t };
const SYNTAX_TEXTS = [
	...["Theme", "Category", "a;Thème;Catégorie;b", "# x", "- x", "1. x", "[x]", '["x"]', "sep=;"],
	...["=1+1", "'=1+1", "''@x", "'Tis", '"', '"To be"', 'He said, "hi"', "```", "<html>"],
	...["Mixtes", "Dear diary:", "Titre / Thème", "| a | b |", "|---|---|", "None", "-", "L"],
];

/** Returns a bank of one theme in one category, both named `text`. */
function createBank(text: string): ThemeBank {
	return {
		categories: [createTestCategory({ id: "c", name: text, rule: "", defaultDurationsSec: [] })],
		themes: [createTestTheme({ text, categoryId: "c" })],
	};
}

/** Returns `bank` without its ids and timestamps, which an import creates anew. */
function getContent({ categories, themes }: ThemeBank) {
	return {
		categories: categories.map(({ name, rule, defaultDurationsSec, minPlayerCount }) => ({
			name,
			rule,
			defaultDurationsSec,
			minPlayerCount,
		})),
		themes: themes.map(({ text, categoryId, isHidden = false }) => ({
			text,
			categoryName: categories.find(({ id }) => id === categoryId)?.name,
			isHidden,
		})),
	};
}

function importCsv(csv: string): ThemeBank {
	const emptyBank = { categories: [], themes: [] };
	return planThemeImport(emptyBank, parseThemeList(csv), createSeededRandomSource(1), TEST_NOW_MS)
		.bank;
}

function createTextArbitrary(maxLength: number): fc.Arbitrary<string> {
	return fc
		.oneof(
			fc.constantFrom(...SYNTAX_TEXTS),
			fc.string({ unit: fc.constantFrom(..."'\"=+-@,; x"), maxLength }),
			fc.string({ unit: "binary", maxLength, size: "max" }),
		)
		.map((text) => collapseWhitespace(text.replaceAll("\u200b", "")))
		.filter((text) => text !== "");
}

describe("formatThemesCsv", () => {
	const bank = {
		categories: [
			createTestCategory({
				id: "c",
				name: "Sung",
				rule: "Sing it.",
				defaultDurationsSec: [60],
				minPlayerCount: 2,
			}),
		],
		themes: [
			createTestTheme({ text: "Marée basse", categoryId: "c" }),
			createTestTheme({ text: 'The "best" day', categoryId: null, isHidden: true }),
		],
	};

	it("writes the header, the categories and then the themes", () => {
		expect(formatThemesCsv(bank, "comma", TRANSLATORS.en).split("\r\n")).toEqual([
			"\ufeffTheme,Category,Rule,Default duration,Minimum players,Hidden",
			',"Sung","Sing it.","1:00","2",',
			'"Marée basse","Sung",,,,',
			'"The ""best"" day",,,,,"x"',
			"",
		]);
	});

	it("writes semicolons when separator is semicolon", () => {
		expect(formatThemesCsv(bank, "semicolon", TRANSLATORS.fr)).toContain(
			'\r\n"Marée basse";"Sung";',
		);
	});

	it.each(["=1+1", "+1", "-40", "@home", "'=1+1"])("escapes %j in both columns", (text) => {
		expect(formatThemesCsv(createBank(text), "comma", TRANSLATORS.en)).toContain(
			`\r\n"'${text}","'${text}",`,
		);
	});
});

describe("an exported file, imported into an empty bank", () => {
	it.each(SYNTAX_TEXTS)("returns the theme and the category %j", (text) => {
		const bank = createBank(text);

		const importedBank = importCsv(formatThemesCsv(bank, "comma", TRANSLATORS.en));

		expect(getContent(importedBank)).toEqual(getContent(bank));
	});

	it("returns the same bank for arbitrary valid content", () => {
		const categoriesArbitrary = fc.uniqueArray(
			fc.record({
				name: createTextArbitrary(20),
				rule: fc.array(createTextArbitrary(60), { maxLength: 3 }).map((lines) => lines.join("\n")),
				defaultDurationsSec: fc.array(fc.integer({ min: 5, max: 1800 }), { maxLength: 12 }),
				minPlayerCount: fc.integer({ min: 1, max: 4 }),
			}),
			{ selector: ({ name }) => getDuplicateKey(name), maxLength: 4 },
		);
		const themesArbitrary = fc.uniqueArray(
			fc.record({
				text: createTextArbitrary(100),
				categoryId: fc.constantFrom(null, "0", "1"),
				isHidden: fc.boolean(),
			}),
			{ selector: ({ text }) => getDuplicateKey(text) },
		);
		const property = fc.property(
			categoriesArbitrary,
			themesArbitrary,
			fc.constantFrom("en", "fr"),
			fc.constantFrom("comma", "semicolon"),
			(categories, themes, language, separator) => {
				const bank = {
					categories: categories.map((row, index) =>
						createTestCategory({ ...row, id: `${index}` }),
					),
					themes: themes.map((row) => createTestTheme(row)),
				};

				const importedBank = importCsv(formatThemesCsv(bank, separator, TRANSLATORS[language]));

				expect(getContent(importedBank)).toEqual(getContent(bank));
			},
		);

		fc.assert(property, { seed: 5, numRuns: 500 });
	});

	it("returns the pairs of an earlier export, which has two columns", () => {
		const csv = '\ufeffTheme,Category\r\n"Theme","Category"\r\n"\'-40 degrees",\r\n"Mixtes",\r\n';

		expect(parseThemeList(csv).themes).toEqual([
			{ text: "Theme", categoryName: "Category" },
			{ text: "-40 degrees", categoryName: null },
			{ text: "Mixtes", categoryName: null },
		]);
	});
});
