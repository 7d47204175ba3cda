import fc from "fast-check";
import { themeTextSchema } from "@/models/fields";
import { parseThemeList } from "./parse-theme-list";
import type { TableOptions } from "./table/read-table";

function parseTexts(text: string, options?: TableOptions): string[] {
	return parseThemeList(text, options).themes.map((theme) => theme.text);
}

function parsePairs(text: string, options?: TableOptions): (string | null)[][] {
	return parseThemeList(text, options).themes.map((theme) => [theme.text, theme.categoryName]);
}

describe("parseThemeList with plain lines", () => {
	it("returns one theme per line", () => {
		expect(parseThemeList("Low tide\nRoom 13").themes).toStrictEqual([
			{ text: "Low tide", categoryName: null },
			{ text: "Room 13", categoryName: null },
		]);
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
		["Markdown's bold marks", "**Low tide**\n**Room 13**"],
		["a label before each theme", "Thème 1 : Low tide\nThème 2 : Room 13"],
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
		...["1.\t", "•\t", "\uf0b7\t", "o\t", "iv.\t", "1.2.\t", "[01]  ► ", "7. ➤ "],
	])("removes the list marker %j", (marker) => {
		expect(parseTexts(`${marker}Low tide\nRoom 13`)).toEqual(["Low tide", "Room 13"]);
	});

	it.each([
		"-Low tide\n-Room 13",
		"1.Low tide\n2.Room 13",
		"1 - Low tide\n2 - Room 13",
		"999. Low tide\n1000. Room 13",
		"a) Low tide\nb) Room 13",
		"#1 Low tide\n#2 Room 13",
		"01 ► Low tide\n02 ► Room 13",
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
		"Note: a love story",
		"Paris, 12:30",
		"Oh ** and ** no",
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

	it.each(["Qui est là\u00a0?", "«\u00a0Bonjour\u00a0»", "Au feu\u202f!"])(
		"keeps the no-break spaces of the punctuation in %j",
		(title) => {
			expect(parseTexts(title)).toEqual([title]);
		},
	);

	it.each([
		'- "Fog", "Yes, and",\n- "Low tide"',
		'"Fog", "Yes, and",\n"Low tide",',
		"« Fog », « Yes, and », « Low tide »",
	])("splits the quoted items of %j", (text) => {
		expect(parseTexts(text)).toEqual(["Fog", "Yes, and", "Low tide"]);
	});

	it("lists a Markdown heading as skipped", () => {
		expect(parseThemeList("# Spring\nLow tide").skippedRows).toEqual([
			{ rowNumber: 1, text: "# Spring" },
		]);
	});

	it("removes only the first marker of a line", () => {
		expect(parseTexts("- 3. Low tide")).toEqual(["3. Low tide"]);
	});

	it("does not split a marked list whose items end with a semicolon", () => {
		expect(parseTexts("- Marée basse ;\n- Brume ;")).toEqual(["Marée basse ;", "Brume ;"]);
	});

	it("does not split at commas unless every row has one without a space after it", () => {
		expect(parseTexts("Yes, and\nNo,but")).toEqual(["Yes, and", "No,but"]);
	});

	it.each([
		"Fog, 3 min\nRain, 2 min\nYes, and",
		"Back to the 80s\nLost - 90s\nParty - 70s",
		"Mixed: Yes, and\nCompared: No, but",
		"Mixte : Brume\nComparée : Train\nLa pluie\nMixte : Neige",
	])("does not split the lines of %j, which have no header", (text) => {
		expect(parseTexts(text)).toEqual(text.split("\n"));
	});

	it("does not take one header word before a dash for a header", () => {
		expect(parseTexts("Title - lost\nParis - Brest")).toEqual(["Title - lost", "Paris - Brest"]);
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
		["a category", "Catégorie : Rimée\nBrume\nCategory: Sung\nMarée basse"],
		["a header above them", "Thèmes\nMixtes :\nBrume\nComparées :\nMarée basse"],
		["a header that ends with a colon", "Thèmes :\nMixtes\nBrume\nComparées\nMarée basse"],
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

	it("gives each column its header and its role", () => {
		expect(
			parseThemeList("Type;Title;;Category;;\nM;Low tide;;;;\nC;Room 13;;Sung;;").table,
		).toMatchObject({
			separator: "semicolon",
			hasHeader: true,
			headers: ["Type", "Title", "", "Category"],
			roles: [null, "theme", null, "category"],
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
		["commas and no header", "Low tide,Sung\nRoom 13,"],
		["the card columns and no header", "M;Low tide;ill.;Sung;3 min\nC;Room 13;tous;L;2x2 min"],
		["semicolons and no header", "Low tide;Sung\nRoom 13;"],
		["a header typed with bars", "Theme | Category\nLow tide | Sung\nRoom 13 |"],
		["a header typed with dashes", "Theme - Category\nLow tide - Sung\nRoom 13 -"],
		["one field per line", "Theme: Low tide\nCategory: Sung\nTheme: Room 13"],
		["a numbered first column", "1\tLow tide\tSung\n2\tRoom 13\t"],
		["natures and no header", "Mixte\tLow tide\t2 joueurs\tSung\nComparée\tRoom 13\tIllimité\t"],
	])("reads a table with %s", (_description, text) => {
		expect(parsePairs(text)).toEqual(EXPECTED_PAIRS);
		expect(parseThemeList(text).refusedRows).toEqual([]);
	});

	it.each(["-", "/", "L", "Aucune", "none", "N/A"])("reads the category %j as none", (cell) => {
		expect(parsePairs(`Theme;Category\nLow tide;${cell}`)).toEqual([["Low tide", null]]);
	});

	it("refuses the rows that are wider than the first, even when most are", () => {
		expect(parseTexts("Fog,Sung\nYes, and,Sung\nNo, but,Sung")).toEqual(["Fog"]);
	});

	it("does not take the labels in a category's rule for fields", () => {
		const text =
			"Catégorie;Règle\nChantée;En chantant, joueurs : 2, durée : 3 min\nRimée;En vers, joueurs : 2, durée : 2 min";

		expect(parseThemeList(text).categories).toMatchObject([
			{ name: "Chantée", rule: "En chantant, joueurs : 2, durée : 3 min" },
			{ name: "Rimée", rule: "En vers, joueurs : 2, durée : 2 min" },
		]);
	});

	it("splits a labelled theme from the cell after it", () => {
		expect(parsePairs("Theme: Fog\tSung\nTheme: Dawn")).toEqual([
			["Theme: Fog", "Sung"],
			["Theme: Dawn", null],
		]);
	});

	it("does not give a labelled theme the category that starts the next block", () => {
		const text = "Category: Sung\nTheme: Fog\nTheme: Dawn\nCategory: Mime\nTheme: Rain";

		expect(parsePairs(text)).toEqual([
			["Fog", "Sung"],
			["Dawn", null],
			["Rain", "Mime"],
		]);
	});

	it("keeps Libre as the category of a theme", () => {
		expect(parsePairs("Thème;Catégorie\nBrume;Libre")).toEqual([["Brume", "Libre"]]);
	});

	it("skips a header of unknown labels above a column of numbers", () => {
		expect(parseTexts("Pitch,Level\nLow tide,2\nRoom 13,1")).toEqual(["Low tide", "Room 13"]);
	});

	it("keeps a first row of long texts above a column of numbers", () => {
		expect(parseTexts("The spare key;long\nLow tide;2\nRoom 13;1")).toHaveLength(3);
	});

	it("skips a header whose only label is a generic one", () => {
		expect(parsePairs("Idea,Who\nLow tide,Noor")).toEqual([["Low tide", null]]);
	});

	it("reads the themes of a column for each nature", () => {
		expect(parsePairs("Mixed\tCompared\nFog\tLow tide\n\tRoom 13")).toEqual([
			["Fog", null],
			["Low tide", null],
			["Room 13", null],
		]);
	});

	it("reads the themes of MonPacing's shared text", () => {
		expect(parsePairs("Final\n#1 - Mixed - 2 - 3:00 - Sung - Low tide")).toEqual([
			["Low tide", "Sung"],
		]);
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

		expect(parsePairs(text, { separator: "pipe", roles: [null, "theme"] })).toEqual([
			["Sung", null],
		]);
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

	it("reads the first row as data when hasHeader is false", () => {
		expect(parseTexts(TABLE, { hasHeader: false, roles: ["theme"] })).toEqual([
			"Theme",
			"Low tide",
		]);
	});

	it("skips the first line when hasHeader is true", () => {
		expect(parseTexts("My ideas\nLow tide", { hasHeader: true })).toEqual(["Low tide"]);
	});

	it.each<[TableOptions["roles"], (string | null)[]]>([
		[
			[null, "category", "theme"],
			["Slow", "Sung"],
		],
		[
			["theme", null, "category"],
			["Low tide", "Slow"],
		],
		[
			["theme", null, null],
			["Low tide", null],
		],
	])("applies the roles %j", (roles, expectedPair) => {
		expect(parsePairs(TABLE, { roles })).toEqual([expectedPair]);
	});
});

describe("parseThemeList with categories", () => {
	const SUNG = { name: "Sung", rule: "Sing it.", defaultDurationsSec: [], minPlayerCount: 1 };

	it.each([
		'[{"name": "Sung", "description": "Sing it."}]',
		"Name,Rule\nSung,Sing it.",
		"Catégorie;Description\nSung;Sing it.",
	])("reads %j as categories and no theme", (text) => {
		expect(parseThemeList(text)).toMatchObject({ categories: [SUNG], themes: [] });
	});

	it("reads the default durations and the minimum of players", () => {
		const text = "Category;Duration;Minimum players\nSung;1:00 + 0:30;2";

		expect(parseThemeList(text).categories).toMatchObject([
			{ defaultDurationsSec: [60, 30], minPlayerCount: 2 },
		]);
	});

	it("takes neither the description nor the duration of a theme for its category", () => {
		expect(
			parseThemeList("Theme,Category,Description,Duration\nFog,Sung,Slow,3").categories,
		).toEqual([]);
	});

	it.each([
		["rule_too_long", `Sung;${"r".repeat(1501)};;`],
		["invalid_duration", "Sung;;a while;"],
		["invalid_player_count", "Sung;;;5"],
	])("refuses a category as %s", (reason, row) => {
		const text = `Category;Rule;Default duration;Minimum players\n${row}`;

		expect(parseThemeList(text).refusedRows).toMatchObject([{ rowNumber: 2, reason }]);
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

	it.each([
		'[{"text": "Low tide", "category": "Sung"}]',
		'{"scenes": [{"id": 1, "sceneTitle": "Low tide", "category_name": "Sung"}]}',
		'{"data": {"values": [["Theme", "Category"], ["Low tide", "Sung"]]}}',
	])("reads the theme and the category of %j", (text) => {
		expect(parsePairs(text)).toEqual([["Low tide", "Sung"]]);
	});

	it("reads the list that sheetIndex selects", () => {
		expect(parseTexts('{"places": ["A pier"], "jobs": ["A vet"]}', { sheetIndex: 1 })).toEqual([
			"A vet",
		]);
	});

	it("keeps a string that resembles a heading", () => {
		expect(parseTexts('["Dear diary:"]')).toEqual(["Dear diary:"]);
	});

	it("numbers a refused string by its position in the list", () => {
		const json = JSON.stringify(['The "best" day', "a".repeat(201)]);

		expect(parseThemeList(json).refusedRows).toMatchObject([{ rowNumber: 2 }]);
	});
});

describe("parseThemeList at the limits", () => {
	it.each([
		["too_many_rows", "20,001 lines", "a\n".repeat(20_001)],
		["too_many_rows", "980,000 lines", "abcd\n".repeat(980_000)],
		["too_many_rows", "20,001 JSON items", JSON.stringify(new Array(20_001).fill("a"))],
		["too_many_rows", "30,000 quoted items", '"a", "b", "c",\n'.repeat(10_000)],
		["too_wide", "a row of 101 cells", `Theme\tCategory\n${"a\t".repeat(101)}`],
		["too_wide", "a row of a million cells", `Theme,Category\n${"a,".repeat(1_000_000)}`],
	])("returns %s for %s", (error, _description, text) => {
		expect(parseThemeList(text)).toMatchObject({ error, themes: [], refusedRows: [] });
	});

	it("does not count the empty rows at the end of a spreadsheet's export", () => {
		expect(parseTexts(`Theme;Category\r\nLow tide;\r\n${";\r\n".repeat(30_000)}`)).toEqual([
			"Low tide",
		]);
	});
});

describe("parseThemeList with input that is not a list", () => {
	it.each([
		["invalid_json", '["Low tide", "Room'],
		["invalid_json", '["Low tide",]'],
		["invalid_json", "[“Low tide”]"],
		["no_json_list", '{"title": "Low tide"}'],
		["match_file", '{"format":"kazoo-match","formatVersion":1}'],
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
			const { separator, hasHeader, roles } = list.table;
			const options = {
				separator: separator ?? undefined,
				hasHeader: hasHeader ?? undefined,
				roles,
			};

			expect(parseThemeList(text, options)).toEqual(list);
		});

		fc.assert(property, PARAMETERS);
	});

	it("lists each row once: as a theme, a duplicate, skipped or refused", () => {
		const property = fc.property(textArbitrary, (text) => {
			const { table, themes, categories, duplicateTexts, skippedRows, refusedRows } =
				parseThemeList(text);

			const listedRows = [
				...themes,
				...categories,
				...duplicateTexts,
				...skippedRows,
				...refusedRows,
			];
			expect(listedRows).toHaveLength(table.rows.length);
		});

		fc.assert(property, PARAMETERS);
	});
});
