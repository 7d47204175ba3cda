import fc from "fast-check";
import { themeTextSchema } from "@/models/fields";
import { parseThemeList, type ThemeListOptions } from "./parse-theme-list";

function parseTexts(text: string, options?: ThemeListOptions): string[] {
	return parseThemeList(text, options).themes.map((theme) => theme.text);
}

function parsePairs(text: string, options?: ThemeListOptions): (string | null)[][] {
	return parseThemeList(text, options).themes.map((theme) => [theme.text, theme.categoryName]);
}

describe("parseThemeList with plain lines", () => {
	it("returns one theme per line, without columns", () => {
		expect(parseThemeList("Low tide\nRoom 13")).toStrictEqual({
			format: "lines",
			themes: [
				{ text: "Low tide", categoryName: null },
				{ text: "Room 13", categoryName: null },
			],
			duplicateTexts: [],
			refusedRows: [],
			separator: "none",
			columns: [],
			themeColumnIndex: 0,
			categoryColumnIndex: null,
			error: null,
		});
	});

	it.each([
		["a byte-order mark", "\ufeffLow tide\nRoom 13"],
		["CRLF line ends", "Low tide\r\nRoom 13\r\n"],
		["CR line ends", "Low tide\rRoom 13\r"],
		["the kind of soft line break", "Low tide\u2028\vRoom 13"],
		["blank lines", "\n\nLow tide\n \n\u200b\nRoom 13\n\n"],
		["stray and no-break spaces", "  Low\u00a0tide \nRoom   13\u202f"],
		["tabs around a line", "\tLow tide\nRoom 13\t"],
		["Markdown headings", "# Spring, week 1\nLow tide\n## Week 2\nRoom 13"],
		["a horizontal rule", "Low tide\n---\nRoom 13"],
		["a code fence", "```text\nLow tide\nRoom 13\n```"],
		["headings that end with a colon", "Warm-up:\n- Low tide\nMatch :\n- Room 13"],
		["a header word above marked items", "Thèmes\n- Low tide\n- Room 13"],
		["one stray tab in a marked list", "- Low\ttide\n- Room 13"],
	])("ignores %s", (_description, text) => {
		expect(parseTexts(text)).toEqual(["Low tide", "Room 13"]);
	});

	it.each([
		...["- ", "* ", "– ", "• ", "•", "3. ", "12) ", "(4) ", "☐ ", "[x] ", "- [ ] "],
		...["1.\t", "•\t", "\uf0b7\t", "o\t", "iv.\t", "1.2.\t"],
	])("removes the list marker %j", (marker) => {
		expect(parseTexts(`${marker}Low tide\nRoom 13`)).toEqual(["Low tide", "Room 13"]);
	});

	it.each([
		"-Low tide\n-Room 13",
		"1.Low tide\n2.Room 13",
		"1 - Low tide\n2 - Room 13",
		"999. Low tide\n1000. Room 13",
		"a) Low tide\nb) Room 13",
	])("removes an ambiguous marker that most lines have: %j", (text) => {
		expect(parseTexts(text)).toEqual(["Low tide", "Room 13"]);
	});

	it.each([
		"3 men and a ladder",
		"1984. The sequel",
		"1, 2, 3, soleil",
		"2.5 children",
		"-40 degrees",
		"*Sigh*",
		"E. T. calls back",
		"#1 fan",
		"[Untitled]",
		"<3 you",
		"Ready, steady, stop",
		"Name, rank, number",
		"Title, lost",
		"Category",
		"Theme park",
		"Title fight",
		"Title match",
		"Titre de transport",
		"Nom de code",
		"Title or nothing",
		"Mixed feelings",
		"Mission: lunch",
		"Either | or",
		"Un œuf; deux poules",
		"Veni;vidi",
		'"To be"',
		'"Hello," she said',
		'"Never closed',
		"'=1+1",
	])("keeps the title %j as written", (title) => {
		expect(parseTexts(`${title}\nLow tide`)).toEqual([title, "Low tide"]);
	});

	it("removes only the first marker of a line", () => {
		expect(parseTexts("- 3. Low tide")).toEqual(["3. Low tide"]);
	});

	it("does not split a marked list whose items end with a semicolon", () => {
		expect(parseTexts("- Marée basse ;\n- Brume ;")).toEqual(["Marée basse ;", "Brume ;"]);
	});

	it("does not split at commas without a header", () => {
		expect(parseTexts("Yes, and\nNo,but")).toEqual(["Yes, and", "No,but"]);
	});

	it("keeps the quotes of a title when another line shows that they are not CSV quoting", () => {
		expect(parseTexts('"Hello, you"\nYes, and')).toEqual(['"Hello, you"', "Yes, and"]);
	});

	it.each(["Low tide\nTitle\nRoom 13", "Low tide\n\nTitle\n\nRoom 13"])(
		"keeps a header word below the first theme: %j",
		(text) => {
			expect(parseTexts(text)).toEqual(["Low tide", "Title", "Room 13"]);
		},
	);

	it("lists a repeated text as a duplicate", () => {
		const list = parseThemeList("L'été\nLow tide\nL’ÉTÉ");

		expect(list.themes).toHaveLength(2);
		expect(list.duplicateTexts).toEqual(["L’ÉTÉ"]);
	});

	it("refuses a theme over 200 characters with its line number", () => {
		const list = parseThemeList(`# Spring\n\n${"a".repeat(200)}\n${"b".repeat(201)}`);

		expect(list.refusedRows).toEqual([
			{ rowNumber: 4, text: "b".repeat(201), reason: "theme_too_long" },
		]);
	});

	it("refuses a marker without a theme", () => {
		expect(parseThemeList("1. Low tide\n2.").refusedRows).toEqual([
			{ rowNumber: 2, text: "2.", reason: "missing_theme" },
		]);
	});

	it("returns no theme and no error for blank text", () => {
		expect(parseThemeList(" \n")).toMatchObject({ themes: [], refusedRows: [], error: null });
	});
});

describe("parseThemeList with section headings", () => {
	it.each([
		["a spaced colon", "Mixtes :\nBrume\n\nComparées\u00a0:\nMarée basse"],
		["no blank line between sections", "Warm-up:\nBrume\nFinal:\nMarée basse"],
		["Markdown emphasis", "**Warm-up:**\nBrume\n**Final**:\nMarée basse"],
		["a nature and no colon", "MIXTES\nBrume\n-- Impros comparées (1) --\nMarée basse"],
		["their own list markers", "1. Mixtes :\n- Brume\n2. Comparées :\n- Marée basse"],
		["ambiguous markers on their items", "Mixtes :\n-Brume\nComparées :\n-Marée basse"],
		["a header above them", "Thèmes\nMixtes :\nBrume\nComparées :\nMarée basse"],
		["a header and marked items", "Thèmes\nMixtes :\n- Brume\nComparées :\n- Marée basse"],
		["table rows under them", "Mixtes :\nBrume\tLibre\nComparées\t\nMarée basse\tRimée"],
	])("does not import headings with %s", (_description, text) => {
		expect(parseTexts(text)).toEqual(["Brume", "Marée basse"]);
	});

	it("reports a heading above unmarked lines, since it may be a theme", () => {
		expect(parseThemeList("Low tide\nDear diary:\nRoom 13").refusedRows).toEqual([
			{ rowNumber: 2, text: "Dear diary:", reason: "missing_theme" },
		]);
	});

	it("does not report a heading above marked items", () => {
		expect(parseThemeList("Mixtes :\n- Brume").refusedRows).toEqual([]);
	});

	it("keeps a theme that ends with a colon in a table of several columns", () => {
		expect(parseTexts("Theme,Category\nDear diary:,")).toEqual(["Dear diary:"]);
	});
});

describe("parseThemeList with a table", () => {
	const EXPECTED_PAIRS = [
		["Low tide", "Sung"],
		["Room 13", null],
	];

	it("describes the columns and the selection", () => {
		expect(
			parseThemeList("Type;Title;;Category;;\nM;Low tide;;;;\nC;Room 13;;Sung;;"),
		).toMatchObject({
			format: "table",
			separator: "semicolon",
			columns: [
				{ header: "Type", sample: "M" },
				{ header: "Title", sample: "Low tide" },
				{ header: null, sample: "" },
				{ header: "Category", sample: "Sung" },
			],
			themeColumnIndex: 1,
			categoryColumnIndex: 3,
		});
	});

	it.each([
		["commas", "Theme,Category\nLow tide,Sung\nRoom 13,"],
		["semicolons", "Thème;Catégorie\nLow tide;Sung\nRoom 13;"],
		["tabs", "Sujet\tStyle\nLow tide\tSung\nRoom 13\t"],
		[
			"a byte-order mark before a quote",
			'\ufeff"Theme","Category"\n"Low tide","Sung"\n"Room 13",""',
		],
		["quoted cells between tabs", '"Low tide"\t"Sung"\n"Room 13"\t""'],
		["mixed line ends", "Theme,Category\rLow tide,Sung\r\nRoom 13,\n"],
		["spaces around quoted cells", 'Theme, Category\n "Low tide" , "Sung"\nRoom\u00a013, '],
		["title and blank rows", "Saison 2027;\n;\nTITRE;CATEGORIE\nLow tide;Sung\n;\nRoom 13;"],
		["a title that has a header word", "Themes;\nTheme;Category\nLow tide;Sung\nRoom 13;"],
		["leading comments", "# Exported\n# by Noor\nLow tide\tSung\nRoom 13\t"],
		["a code fence", "```csv\nTheme,Category\nLow tide,Sung\nRoom 13,\n```"],
		["a separator declaration", "sep=,\nLow tide,Sung\nRoom 13,"],
		["a trailing separator", "Theme,Category\nLow tide,Sung,\nRoom 13,,"],
		["short rows", "Theme,Category\nLow tide,Sung\nRoom 13"],
		["a repeated header", "Theme,Category\nLow tide,Sung\nTHEME,category\nRoom 13,"],
		["the category first", "Category,Theme\nSung,Low tide\n,Room 13"],
		["decorated headers", "N°;Titre de l’impro;Catégorie (option) :\n1;Low tide;Sung\n2;Room 13;"],
		["a generic theme header", "Notes,Name,Genre\nA good one,Low tide,Sung\nToo hard,Room 13,"],
		["an unknown theme header", "Category,Idea\nSung,Low tide\n,Room 13"],
		["a line break in a cell", 'Theme,Category\n"Low\r\ntide",Sung\nRoom 13,'],
		["semicolons and no header", "Low tide;Sung\nRoom 13;"],
		["a numbered first column", "1\tLow tide\tSung\n2\tRoom 13\t"],
		["natures and no header", "Mixte\tLow tide\t2 joueurs\tSung\nComparée\tRoom 13\tIllimité\t"],
	])("reads a table with %s", (_description, text) => {
		expect(parsePairs(text)).toEqual(EXPECTED_PAIRS);
		expect(parseThemeList(text).refusedRows).toEqual([]);
	});

	it("reads a first column of list numbers when few rows have a category", () => {
		expect(parsePairs("1.\tLow tide\tSung\n2.\tRoom 13\t")).toEqual(EXPECTED_PAIRS);
	});

	it("splits at spaced semicolons that every row has", () => {
		expect(parseTexts("Low tide; Sung\nRoom 13; Free\nFog; Free")).toEqual([
			"Low tide",
			"Room 13",
			"Fog",
		]);
	});

	it.each([
		"Title,Theme\nWinter cup,Low tide\nWinter cup,Room 13",
		"Theme,Title\nTravel,Low tide\nTravel,Room 13",
	])("selects the more varied of two theme headers: %j", (text) => {
		expect(parseTexts(text)).toEqual(["Low tide", "Room 13"]);
	});

	it("selects titles rather than long notes when there is no header", () => {
		const note = "Played at the spring workshop and again in the final";

		expect(parsePairs(`${note} 1\tLow tide\tSung\n${note} 2\tRoom 13\t`)).toEqual(EXPECTED_PAIRS);
	});

	it("selects no category column when no header names one", () => {
		expect(parsePairs("Theme,Author\nLow tide,Noor")).toEqual([["Low tide", null]]);
	});

	it("keeps a first theme that is a header word when its category recurs", () => {
		expect(parseTexts("Title\tSung\nLow tide\tSung")).toEqual(["Title", "Low tide"]);
	});

	it("keeps a later row whose cells are header words of other columns", () => {
		expect(parseTexts("Low tide\tSung\nTime\tNature")).toEqual(["Low tide", "Time"]);
	});

	it("keeps list markers in cells", () => {
		expect(parseTexts("Theme,Category\n- Low tide,\n# Room 13,")).toEqual([
			"- Low tide",
			"# Room 13",
		]);
	});

	it("keeps a quotation that starts an unquoted cell", () => {
		expect(parseTexts('Theme,Category\n"Hi" she said,Sung\nLow tide,')).toEqual([
			'"Hi" she said',
			"Low tide",
		]);
	});

	it("keeps the quotes of a pasted cell", () => {
		expect(parseTexts('"To be"\tSung\nLow tide\tFree')).toEqual(['"To be"', "Low tide"]);
	});

	it("removes an apostrophe only where it escapes a formula", () => {
		expect(parsePairs("Theme,Category\n'=1+1,'@home\n'Tis the season,")).toEqual([
			["=1+1", "@home"],
			["'Tis the season", null],
		]);
	});
});

describe("parseThemeList with header labels", () => {
	it.each([
		"Thème;Catégorie de jeu;Durée",
		"Thème;Catégorie LNI;Durée",
		"Titre / Thème;Catégorie / Style;Durée",
		"Nom ou titre;Type/Catégorie;Lieu",
		"Nom de l'impro;Style de jeu;Lieu",
		"Thème proposé;Catégorie imposée;Lieu",
		"Scene name;Game category;Venue",
	])("reads the theme and category under %j", (header) => {
		expect(parsePairs(`${header}\nBrume;Chantée;3`)).toEqual([["Brume", "Chantée"]]);
	});

	it.each(["Nom de l’impro\nBrume", "Nom de l'impro;Lieu\nBrume;Lyon", "Titre / Thème\nBrume"])(
		"skips a header whose only known label is the theme's: %j",
		(text) => {
			expect(parseTexts(text)).toEqual(["Brume"]);
		},
	);

	it.each([
		"Name,Suggestion,Category",
		"Nom,Impro,Catégorie",
		"Votre nom,Votre idée,Style",
		"Name,Which theme would you like?,Category",
	])("does not select the people's names under %j", (header) => {
		expect(parsePairs(`${header}\nNoor Haddad,Fog,Sung`)).toEqual([["Fog", "Sung"]]);
	});

	it.each(["Impro,Nom,Catégorie\n1,Fog,Sung", "Theme ID,Name,Category\nab-1,Fog,Sung"])(
		"selects the name column beside a column of identifiers: %j",
		(text) => {
			expect(parseTexts(text)).toEqual(["Fog"]);
		},
	);

	it("prefers a category label to a header that only contains the word", () => {
		expect(parsePairs("Thème;Sous-catégorie;Catégorie\nBrume;Opéra;Chantée")).toEqual([
			["Brume", "Chantée"],
		]);
	});

	it.each([
		["Theme park", "Sung"],
		["Title fight", "Free style"],
		["Titre de transport", "Catégorie libre"],
	])("keeps the first row %j, %j", (theme, category) => {
		expect(parseTexts(`${theme};${category}\nLow tide;Rimée`)).toEqual([theme, "Low tide"]);
	});
});

describe("parseThemeList with a Markdown table", () => {
	const HEADER = "| Theme | Category |\n|---|---|";
	const ROWS = "| Low tide | Sung |\n| Room 13 | |";

	it.each([
		["outer pipes", `${HEADER}\n${ROWS}`],
		["no outer pipes", "# | Theme | Category\n- | --- | ---\n1 | Low tide | Sung\n2 | Room 13 |"],
		["aligned columns", `| Theme | Category |\n| :--- | :-: |\n${ROWS}`],
		["unknown labels", `| Pitch | Manner |\n|---|---|\n${ROWS}`],
		["an empty header", `| | |\n|---|---|\n${ROWS}`],
		["no rule", `| Theme | Category |\n${ROWS}`],
		["no header", ROWS],
		["inline markup", `${HEADER}\n| **Low tide** | Sung |\n| Room<br>13 | |`],
		[
			"a rule under each row",
			`${HEADER}\n| Low tide | Sung |\n|---|---|\n| Room 13 | |\n|---|---|`,
		],
		[
			"a second table",
			`${HEADER}\n| Low tide | Sung |\n\n## Final\n| Title | Style |\n|-|-|\n| Room 13 | |`,
		],
	])("reads a table with %s", (_description, text) => {
		expect(parseThemeList(text)).toMatchObject({
			themes: [
				{ text: "Low tide", categoryName: "Sung" },
				{ text: "Room 13", categoryName: null },
			],
			refusedRows: [],
		});
	});

	it("keeps the quotes and escaped pipes of a cell", () => {
		expect(parseTexts(`${HEADER}\n| "Yes, and" | |\n| Either \\| or | |`)).toEqual([
			'"Yes, and"',
			"Either | or",
		]);
	});

	it("refuses a row that an unescaped pipe has shifted", () => {
		expect(parseThemeList(`${HEADER}\n| Either | or | Sung |`).refusedRows).toEqual([
			{ rowNumber: 3, text: "| Either | or | Sung |", reason: "extra_cells" },
		]);
	});

	it("reports the prose around the table", () => {
		expect(parseThemeList(`Here they are\n\n${HEADER}\n${ROWS}\n\nHave fun`).refusedRows).toEqual([
			{ rowNumber: 1, text: "Here they are", reason: "above_table" },
			{ rowNumber: 8, text: "Have fun", reason: "missing_theme" },
		]);
	});

	it("applies a column choice that is passed with the detected separator", () => {
		const text = `${HEADER}\n| Low tide | Sung |`;
		const { separator } = parseThemeList(text);

		expect(parsePairs(text, { separator, themeColumnIndex: 1 })).toEqual([["Sung", null]]);
	});
});

describe("parseThemeList with a single column", () => {
	it.each([
		["a header and quoting", 'Theme\n"Yes, and"\nLow tide'],
		["a header and no quoting", "Thème\nYes, and\nLow tide"],
		["a title above its header", "Spring workshop\n\nTitles\nYes, and\nLow tide"],
		["every cell quoted", '"Theme"\n"Yes, and"\n"Low tide"'],
		["Excel's quoting and no header", '"Yes, and"\r\nLow tide\r\n'],
		["empty trailing columns", '"Yes, and",,\nLow tide,,'],
	])("reads a column with %s", (_description, text) => {
		expect(parseTexts(text)).toEqual(["Yes, and", "Low tide"]);
	});

	it("removes Excel's doubled quotes", () => {
		expect(parseTexts('"The ""best"" day"\nYes, and')).toEqual(['The "best" day', "Yes, and"]);
	});

	it("detects quoting that first occurs at the end of a long list", () => {
		const lines = Array.from({ length: 5600 }, (_value, index) => `Room ${index}`);

		expect(parseTexts(`${lines.join("\n")}\n"Yes, and"`)[5600]).toBe("Yes, and");
	});
});

describe("parseThemeList with refused table rows", () => {
	it.each([
		["missing_theme", ",Sung"],
		["category_too_long", `Fog,${"c".repeat(41)}`],
		["unclosed_quote", '"Never closed,Sung'],
		["extra_cells", "Yes,and,Sung"],
		["extra_cells", "Yes, and,"],
	])("refuses one row as %s: %j", (reason, row) => {
		const list = parseThemeList(`Theme,Category\n${row}\nLow tide,\n"Room 13",`);

		expect(list).toMatchObject({
			themes: [{ text: "Low tide" }, { text: "Room 13" }],
			refusedRows: [{ rowNumber: 2, reason }],
		});
	});

	it("refuses a row with more cells than the first when there is no header", () => {
		expect(parseThemeList("Brume;Libre\nUn œuf; deux poules;Rimée").refusedRows).toEqual([
			{ rowNumber: 2, text: "Un œuf; deux poules;Rimée", reason: "extra_cells" },
		]);
	});

	it("refuses a row of several cells above the header", () => {
		expect(parseThemeList("Fog;Sung\nTheme;Category\nLow tide;").refusedRows).toEqual([
			{ rowNumber: 1, text: "Fog;Sung", reason: "above_table" },
		]);
	});

	it("refuses the rows above the header after three title rows", () => {
		expect(parseThemeList("A\nB\nC\nFog\nTheme;Category\nLow tide;").refusedRows).toEqual([
			{ rowNumber: 4, text: "Fog", reason: "above_table" },
		]);
	});

	it("refuses the title of a table without a header", () => {
		expect(parseThemeList("Spring\t\n\t\nLow tide\tSung\nFog\tFree").refusedRows).toEqual([
			{ rowNumber: 1, text: "Spring", reason: "above_table" },
		]);
	});

	it("numbers rows as a spreadsheet does", () => {
		const list = parseThemeList('sep=;\nTheme;Category\n"Low\ntide";\n\n;Sung');

		expect(list.refusedRows).toEqual([{ rowNumber: 4, text: ";Sung", reason: "missing_theme" }]);
	});
});

describe("parseThemeList with options", () => {
	const TABLE = "Theme,Category,Notes\nLow tide,Sung,Slow";

	it("splits at commas when separator is comma", () => {
		expect(parsePairs("Low tide, Sung", { separator: "comma" })).toEqual([["Low tide", "Sung"]]);
	});

	it("keeps a first header word when separator is none", () => {
		expect(parseTexts("Title\nLow tide", { separator: "none" })).toEqual(["Title", "Low tide"]);
	});

	it.each([
		[{ themeColumnIndex: 2 }, ["Slow", "Sung"]],
		[{ themeColumnIndex: 1 }, ["Sung", null]],
		[{ categoryColumnIndex: 2 }, ["Low tide", "Slow"]],
		[{ categoryColumnIndex: null }, ["Low tide", null]],
		[{ themeColumnIndex: 1, categoryColumnIndex: 1 }, ["Sung", null]],
	])("applies %j", (options, expectedPair) => {
		expect(parsePairs(TABLE, options)).toEqual([expectedPair]);
	});

	it("detects a column whose index is out of range", () => {
		expect(parsePairs(TABLE, { themeColumnIndex: 7, categoryColumnIndex: 8 })).toEqual([
			["Low tide", "Sung"],
		]);
	});
});

describe("parseThemeList with JSON", () => {
	it.each([
		'["- Low  tide", "", "Room 13"]',
		'\ufeff[\r\n"- Low tide",\r\n"Room 13"\r\n]',
		'```json\n["- Low tide", "Room 13"]\n```',
		'// exported\n["- Low tide", "Room 13"]',
	])("reads the strings of %j", (text) => {
		expect(parseTexts(text)).toEqual(["- Low tide", "Room 13"]);
	});

	it("numbers a refused string by its line", () => {
		const json = JSON.stringify(['The "best" day', "a".repeat(201)], null, 2);

		expect(parseThemeList(json).refusedRows).toMatchObject([{ rowNumber: 3 }]);
	});
});

describe("parseThemeList with input that is not a list", () => {
	it.each([
		["invalid_json", '["Low tide", "Room'],
		["invalid_json", '["Low tide",]'],
		["invalid_json", "[“Low tide”]"],
		["not_string_array", '["Low tide", 13]'],
		["not_string_array", '[{"text": "Low tide"}]'],
		["not_string_array", '{"themes": ["Low tide"]}'],
		["backup_file", '{"format":"kazoo-backup","formatVersion":1,"crea'],
		["html_page", "<!DOCTYPE html>\n<li>Low tide</li>"],
		["html_page", '<?xml version="1.0"?>\n<Workbook/>'],
	])("returns %s for %j", (error, text) => {
		expect(parseThemeList(text)).toMatchObject({ error, themes: [] });
	});
});

describe("parseThemeList with arbitrary text", () => {
	const PARAMETERS = { seed: 5, numRuns: 1000 };
	const textArbitrary = fc.string({
		unit: fc.constantFrom(...'"",;\t\n\n\r ', "Theme", "Category", "Fog", "Low tide", "- ", "1."),
		maxLength: 40,
		size: "max",
	});

	it("returns only texts that can be stored", () => {
		const property = fc.property(textArbitrary, (text) => {
			const texts = parseTexts(text);

			expect(texts.map((themeText) => themeTextSchema.parse(themeText))).toEqual(texts);
		});

		fc.assert(property, PARAMETERS);
	});

	it("returns the same list when the detected values are passed as options", () => {
		const property = fc.property(textArbitrary, (text) => {
			const list = parseThemeList(text);

			expect(parseThemeList(text, list)).toEqual(list);
		});

		fc.assert(property, PARAMETERS);
	});
});
