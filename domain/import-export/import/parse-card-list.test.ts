import fc from "fast-check";
import Papa from "papaparse";
import { formatDurations } from "@/domain/labels";
import { cardContentSchema } from "@/models/card";
import { createTestCategory } from "@/test/factories";
import { parseCardList } from "./parse-card-list";

const HEADER = "Nature;Theme;Players;Category;Duration;Notes";
const CATEGORIES = [createTestCategory({ name: "Chantée", defaultDurationsSec: [60, 30] })];

const EXPECTED_CARDS = [
	{ nature: "mixed", themeText: "Low tide", players: 0, categoryName: null, durationsSec: [180] },
	{
		nature: "compared",
		themeText: "Room 13",
		players: 2,
		categoryName: "Sung",
		durationsSec: [150],
	},
];

function parseContents(text: string) {
	return parseCardList(text, CATEGORIES).cards.map((card) => card.content);
}

function parseThemes(text: string) {
	return parseContents(text).map((card) => card.themeText);
}

function parseRow(row: string) {
	return parseCardList(`${HEADER}\n${row}`, CATEGORIES).cards[0];
}

function parsePeriods(text: string) {
	return parseCardList(text, []).cards.map((card) => card.period);
}

describe("parseCardList with each kind of source", () => {
	const PACING = JSON.stringify({
		name: "Final",
		tags: ["league"],
		improvisations: [
			{
				id: 1,
				type: "mixed",
				category: "",
				theme: "Low tide",
				durationsInSeconds: [180],
				performers: "",
				timeBufferInSeconds: 30,
			},
			{
				id: 2,
				type: "compared",
				category: "Sung",
				theme: "Room 13",
				durationsInSeconds: [150],
				performers: "2",
				timeBufferInSeconds: 30,
			},
		],
	});

	it.each([
		[
			"a French header",
			"Nature\tTitre\tNb de joueurs\tCatégorie\tDurée\nMixte\tLow tide\tIllimité\tLibre\t3 min\nComparée\tRoom 13\t2 par équipe\tSung\t2'30",
		],
		[
			"columns in another order",
			"Length,Style,Title,Players,Type\n3,Free,Low tide,Any,Mixed\n150,Sung,Room 13,2,Compared",
		],
		[
			"a numbered first column",
			"Theme #,Type,Title,Participation,Category,Duration\n1,M,Low tide,,,3:00\n2,C,Room 13,2,Sung,2:30",
		],
		[
			"unknown labels",
			"Quoi;Pitch;Qui;Comment jouer;Chrono\nM;Low tide;ill.;L;3 min\nC;Room 13;2;Sung;2:30",
		],
		[
			"abbreviated labels",
			"M/C;Titre;Nb J.;Cat.;Tps\nM;Low tide;ill.;#N/A;3\nC;Room 13;2;Sung;150",
		],
		["no header", "M;Low tide;ill.;L;3 min\nC;Room 13;2 / éq.;Sung;2x2 min 30"],
		["no header and bare numbers", "1\tM\tLow tide\t0\t\t3\n2\tC\tRoom 13\t2\tSung\t150"],
		[
			"lines typed with dashes",
			"1. Mixte - Low tide - illimité - Libre - 3 min\n2. Comparée – Room 13 – 2 – Sung – 2 min 30",
		],
		...[", ", " / ", "/", " ; ", " · ", "\u00a0– ", "   "].map((separator) => [
			`lines typed with ${JSON.stringify(separator)}`,
			"1. Mixte~Low tide~illimité~Libre~3 min\n2. Comparée~Room 13~2~Sung~2,5 min".replaceAll(
				"~",
				separator,
			),
		]),
		[
			"a name and a number before each line",
			"Impro 1 : M - Low tide - ill. - L - 3 min\nImpro 2 - C - Room 13 - 2 - Sung - 2:30",
		],
		[
			"a colon after the nature",
			"Mixte : Low tide, ill., Libre, 3 min\nComparée\u00a0: Room 13, 2 / éq., Sung, 2:30",
		],
		[
			"a header typed with slashes",
			"Nature / Thème / Joueurs / Style / Durée\nM / Low tide / 0 / L / 3\nC / Room 13 / 2/éq. / Sung / 150",
		],
		[
			"labelled blocks",
			"Nature : Mixte\nThème : Low tide\nDurée : 3:00\n\nCatégorie : Sung\nNature : Comparée\nTitre : Room 13\nJoueurs : 2\nDurée : 2:30",
		],
		[
			"labelled blocks without blank lines",
			"Improvisation mixte\nAyant pour thème :\tLow tide\nCatégorie :\nComparée\nThème : Room 13\nJoueurs : 2\nCatégorie : Sung\nDurée : 2:30",
		],
		[
			"labelled blocks with a blank line after each line",
			"Card 1\n\nType: Mixed\n\nTheme: Low tide\n\nCard 2\n\nType: Compared\n\nTheme: Room 13\n\nNo. of players: 2\n\nStyle: Sung\n\nTime: 2:30",
		],
		[
			"labelled blocks under their titles",
			"1. Low tide\n- **Type:** Mixed\n2. Room 13\n- **Type:** Compared\n- **Players:** 2\n- **Style:** Sung\n- **Time:** 2:30",
		],
		[
			"several labels in a line",
			"Mixte - Thème : Low tide\nComparée, thème : Room 13, joueurs : 2, catégorie : Sung, durée : 2:30",
		],
		[
			"a Markdown table",
			"| Type | Title | Players | Style | Time |\n|-|-|-|-|-|\n| M | Low tide | | | 3:00 |\n| C | Room 13 | 2 | Sung | 2:30 |",
		],
		["a MonPacing pacing", PACING],
		["a MonPacing pacing inside a JSON string", JSON.stringify(PACING)],
		[
			"MonPacing's shared text",
			"Final\n#1 - Mixed - Unlimited - 3:00 - Free - Low tide\n#2 - Compared - 2 - 2:30 - Sung - Room 13",
		],
	])("reads %s", (_description, text) => {
		const { cards, refusedRows } = parseCardList(text, []);

		expect(cards).toMatchObject(EXPECTED_CARDS.map((content) => ({ content, warnings: [] })));
		expect(refusedRows).toEqual([]);
	});

	it("does not take a count of each nature for the header", () => {
		expect(parseContents(`Mixtes : 1;Comparées : 0\n${HEADER}\nM;Fog`)).toMatchObject([
			{ themeText: "Fog" },
		]);
	});

	it("returns no card for a header alone", () => {
		expect(parseContents("Type,Title,Players")).toEqual([]);
	});

	it("does not split at the one tab in a file of semicolons", () => {
		expect(parseContents("M;Low\ttide\nC;Room 13\nM;Fog")).toMatchObject([
			{ themeText: "Low tide" },
			{ themeText: "Room 13" },
			{ themeText: "Fog" },
		]);
	});

	it("keeps the dashes of a note in MonPacing's shared text", () => {
		expect(parseContents("#1 - Mixed - 2 - 3:00 - Free - Fog - Slow - and quiet")).toMatchObject([
			{ themeText: "Fog", note: "Slow - and quiet" },
		]);
	});

	it("keeps a range of players together in MonPacing's shared text", () => {
		expect(parseContents("#1 - Mixed - 2 - 3 - 2:30 - Sung - Fog")).toMatchObject([
			{ playersLabel: "2 - 3", durationsSec: [150], categoryName: "Sung", themeText: "Fog" },
		]);
	});

	it("refuses a line under a card of MonPacing's shared text, which may be part of its note", () => {
		expect(parseCardList("Final\n#1 - Mixed - 2 - 3:00 - Free - Fog\nSlow", [])).toMatchObject({
			skippedRows: [{ text: "Final" }],
			refusedRows: [{ text: "Slow" }],
		});
	});

	it("reads MonPacing's shared text with its fields in another order", () => {
		const text =
			"#1 - Mixed - Free - Low tide - 3:00 - Unlimited\n#2 - Compared - Sung - Room 13 - 2:30 - 2";

		expect(parseContents(text)).toMatchObject(EXPECTED_CARDS);
	});

	it("refuses a typed line that a dash in its title has shifted", () => {
		const text = "M - Fog - 2 - Free - 3 min\nM - Paris - Brest - 2 - Free - 4 min";

		expect(parseCardList(text, []).refusedRows).toMatchObject([
			{ rowNumber: 2, reason: "extra_cells" },
		]);
	});

	it("refuses a first typed line that a comma in its title has shifted", () => {
		const text = "M, Yes, and, Free, 3 min\nM, Fog, Sung, 4 min\nC, Dawn, Free, 2 min";

		expect(parseCardList(text, []).refusedRows).toMatchObject([
			{ rowNumber: 1, reason: "extra_cells" },
		]);
	});

	it("refuses a shifted first line in a list without durations", () => {
		expect(parseCardList("M, Yes, and\nC, Dawn", []).refusedRows).toMatchObject([
			{ rowNumber: 1, reason: "extra_cells" },
		]);
	});

	it("does not take a first card above a shifted line for a title", () => {
		expect(parseThemes("Fog - Sung - 4\nParis - Brest - Sung - 2 min")).toEqual(["Fog"]);
	});

	it("does not refuse the cards under a title that has their separator", () => {
		const text = "Final - 16 January\nM - Fog - 3 min\nC - Dawn - 2 min";

		expect(parseContents(text)).toMatchObject([
			{ themeText: "Fog", durationsSec: [180] },
			{ themeText: "Dawn", durationsSec: [120] },
		]);
	});

	it("refuses a shifted line under a title", () => {
		const text = "Final\nM - Fog\nC - Dawn\nM - Paris - Brest";

		expect(parseCardList(text, []).refusedRows).toContainEqual({
			rowNumber: 4,
			text: "M - Paris - Brest",
			reason: "extra_cells",
		});
	});

	it.each(["M, Fog, 2 min", "M;Fog;2 min"])("splits the single line %j", (text) => {
		expect(parseContents(text)).toMatchObject([{ themeText: "Fog", durationsSec: [120] }]);
	});

	it("does not split titles at their commas", () => {
		expect(parseContents("Ready, steady, stop\n1, 2, 3, soleil")).toMatchObject([
			{ themeText: "Ready, steady, stop" },
			{ themeText: "1, 2, 3, soleil" },
		]);
	});

	it("keeps the punctuation of a labelled title", () => {
		expect(parseContents("Theme: Yes, and: the sequel")).toMatchObject([
			{ themeText: "Yes, and: the sequel" },
		]);
	});

	it("joins the notes of a labelled block", () => {
		expect(parseContents("Thème : Fog\nNote : Slow\nConsigne : No props")).toMatchObject([
			{ note: "Slow · No props" },
		]);
	});

	it("refuses a line of a labelled block whose label is unknown", () => {
		expect(parseCardList("Thème : Fog\nCaucus : 20 s\nDurée : 2 min", [])).toMatchObject({
			cards: [{ content: { themeText: "Fog", durationsSec: [120] } }],
			refusedRows: [{ rowNumber: 2, reason: "unknown_label" }],
		});
	});

	it.each([
		[
			"players per team",
			"M - Fog - 3 min - 3\nC - Dawn - 2 min - 2 per team\nM - Rain - 4 min - 3",
		],
		["a second duration", "M - Fog - 3 min - L\nC - Dawn - 2 min - 60/30/15\nM - Rain - 4 min - L"],
		["a title above", "Final\nM - Fog - 3 min\nC - Dawn - 2 min - Slow\nM - Rain - 4 min"],
		[
			"a header that most lines do not fill",
			"Nature - Theme - Category - Duration\nM - Fog - 3 min\nC - Dawn - 2 min\nM - Rain - Sung - 4 min",
		],
	])("reads every typed line with %s", (_description, text) => {
		expect(parseThemes(text)).toEqual(["Fog", "Dawn", "Rain"]);
	});

	it("keeps the commas of a title after a nature and a colon", () => {
		expect(parseThemes("Mixte : Oui, et alors\nComparée : 1, 2, 3, soleil")).toEqual([
			"Oui, et alors",
			"1, 2, 3, soleil",
		]);
	});

	it("reads a typed title that has no letter", () => {
		expect(parseThemes("Mixed - Fog\nCompared - 1984")).toEqual(["Fog", "1984"]);
	});

	it("reads a line without a nature among lines that have one before a colon", () => {
		expect(parseThemes("Mixed: Fog\nRain\nCompared: Dawn")).toEqual(["Fog", "Rain", "Dawn"]);
	});

	it("splits no line when one has the separator and no card value", () => {
		expect(parseThemes("Fog, 3 min\nYes, and\nRain, 2 min")).toEqual([
			"Fog, 3 min",
			"Yes, and",
			"Rain, 2 min",
		]);
	});

	it("splits at dashes the lines in which only the theme has a label", () => {
		const text = "Mixte - Thème : Fog - 2 joueurs - 4 min\nComparée - Thème : Dawn - 3 - 2 min";

		expect(parseContents(text)).toMatchObject([
			{ players: 2, durationsSec: [240] },
			{ players: 3, durationsSec: [120] },
		]);
	});

	it.each([
		'Nature,Theme,Notes\nM,Fog,"Props\nStyle: western\nTime: relaxed\nNote: slow"',
		'M\tFog\t"Props\nStyle: western\nTime: relaxed\nNote: slow"',
	])("does not take the labels in a quoted note for fields in %j", (text) => {
		expect(parseThemes(text)).toEqual(["Fog"]);
	});

	it.each([
		"Mixtes\nThème : Fog\nThème : Dawn\nComparées\nThème : Rain\nThème : Snow",
		"Mixed\nTheme: Fog\nTheme: Dawn\nCompared\nTheme: Rain\nTheme: Snow",
		"Mixtes\n\nThème : Fog\nThème : Dawn\n\nComparées\n\nThème : Rain\nThème : Snow",
		"Mixtes\nThème : Fog\n\nThème : Dawn\nComparées\nThème : Rain\n\nThème : Snow",
	])("applies a nature to the labelled themes under it in %j", (text) => {
		expect(parseContents(text).map((card) => card.nature)).toEqual([
			"mixed",
			"mixed",
			"compared",
			"compared",
		]);
	});

	it.each(["Caucus time: 20 s", "Note to players: slow"])(
		"refuses the line %j, whose label only contains a known one",
		(line) => {
			expect(parseCardList(`Theme: Fog\nPlayers: 2\n${line}\nTime: 2 min`, [])).toMatchObject({
				cards: [{ content: { players: 2, durationsSec: [120] } }],
				refusedRows: [{ text: line, reason: "unknown_label" }],
			});
		},
	);

	it("does not take a column with a free category for the themes", () => {
		expect(parseContents("M;Libre;Fog\nC;Sans paroles;Dawn")).toMatchObject([
			{ themeText: "Fog", categoryName: null },
			{ themeText: "Dawn", categoryName: "Sans paroles" },
		]);
	});

	it("joins every column of remarks in the note", () => {
		const text = "Theme;Category;Contrainte;Consignes;Remarks\nFog;Sung;No props;Slow;Last";

		expect(parseContents(text)).toMatchObject([{ note: "No props · Slow · Last" }]);
	});

	it("does not read a truncated pacing inside a JSON string as a theme", () => {
		expect(parseCardList(JSON.stringify(PACING).slice(0, 80), []).error).toBe("invalid_json");
	});

	it("has no column for MonPacing's integration fields", () => {
		const text = '{"improvisations": [{"theme": "Fog", "integrationAdditionalData": "token"}]}';

		expect(JSON.stringify(parseCardList(text, []))).not.toContain("token");
	});

	it.each(["Mixtes :\nFog\nComparées :\nLow tide", "Mixtes\tComparées\nFog\tLow tide"])(
		"takes the natures from the headings of %j",
		(text) => {
			expect(parseContents(text)).toMatchObject([
				{ themeText: "Fog", nature: "mixed" },
				{ themeText: "Low tide", nature: "compared" },
			]);
		},
	);
});

describe("parseCardList with one row", () => {
	it.each([
		["words for the players", "M;Fog;Capitaines;;3;", { players: 0, playersLabel: "Capitaines" }],
		["the bank's spelling of a category", "M;Fog;;CHANTEE;3;", { categoryName: "Chantée" }],
		["the category's default durations", "M;Fog;;Chantée;;", { durationsSec: [60, 30] }],
		["3:00 without a duration or a default", "M;Fog;;;;", { durationsSec: [180] }],
		["a number with a decimal point", "M;Fog;2.0;;3.0;", { players: 2, durationsSec: [180] }],
		["an open duration", "M;Fog;;;Open;", { durationsSec: [], note: "" }],
		["alternating teams for equal durations", "C;Fog;;;4x30 s;", { alternatesTeams: true }],
		["no alternation for unequal durations", "C;Fog;;;1:00 + 0:30;", { alternatesTeams: false }],
		["an empty title", "C;;2;;3;From the audience", { themeText: "", note: "From the audience" }],
		["a title that could name a total", "M;Total;;;3;", { themeText: "Total" }],
		["only a nature", "Comparée;;;;;", { nature: "compared", themeText: "" }],
	])("reads %s", (_description, row, expectedContent) => {
		expect(parseRow(row)).toMatchObject({ content: expectedContent, warnings: [] });
	});

	it.each([
		["nature", "Solo", "Solo;Fog;;;3;Slow", { nature: "mixed" }],
		["duration", "a while", "M;Fog;;;a while;Slow", { durationsSec: [] }],
		["players", "p".repeat(41), `M;Fog;${"p".repeat(41)};;3;Slow`, { playersLabel: "" }],
		["category", "c".repeat(41), `M;Fog;;${"c".repeat(41)};3;Slow`, { categoryName: null }],
	])("flags the %s %j and keeps it in the note", (role, text, row, expectedContent) => {
		expect(parseRow(row)).toMatchObject({
			content: { ...expectedContent, note: `${text} · Slow` },
			warnings: [{ role, text }],
		});
	});

	it.each(["M;Fog;2 min", "M;Fog;2;2 min"])("flags the duration in another column of %j", (row) => {
		expect(parseRow(row).warnings).toEqual([{ role: "misplacedDuration", text: "2 min" }]);
	});

	it.each(["Fog (2 min)", "2 min"])("flags the duration in the theme %j", (theme) => {
		expect(parseRow(`M;${theme}`).warnings).toEqual([{ role: "misplacedDuration", text: "2 min" }]);
	});

	it.each(["5 minutes avant minuit", "Rendez-vous à 10:30"])(
		"does not flag the time in the title %j",
		(theme) => {
			expect(parseRow(`M;${theme}`).warnings).toEqual([]);
		},
	);

	it("flags a missing nature", () => {
		expect(parseRow(";Fog;;;3;").warnings).toEqual([{ role: "nature", text: "" }]);
	});

	it("flags a note that it cuts at 300 characters", () => {
		expect(parseRow(`M;Fog;;;3;${"n".repeat(301)}`)).toMatchObject({
			content: { note: `${"n".repeat(299)}…` },
			warnings: [{ role: "note" }],
		});
	});

	it.each([
		["theme_too_long", `M;${"t".repeat(201)};;;3;`],
		["missing_theme", "Total;;;;25 min;"],
		["missing_theme", ";Durée totale;;;25 min;"],
		["missing_theme", ";;;Total :;25 min;"],
		["missing_theme", "TOTAL;12 cards;;;25 min;"],
		["missing_theme", ";Entracte;;;15 min;"],
	])("refuses as %s the row %#", (reason, row) => {
		expect(parseCardList(`${HEADER}\n${row}`, [])).toMatchObject({
			cards: [],
			refusedRows: [{ rowNumber: 2, reason }],
		});
	});
});

describe("parseCardList with rows that are not cards", () => {
	it("does not read minutes as seconds because their total reaches an hour", () => {
		expect(parseContents(`${HEADER}\nM;Fog;;;0:20:00;\nTotal;;;;1:05:00;`)).toMatchObject([
			{ durationsSec: [1200] },
		]);
	});

	it.each(["Total", "Intermission", "Une partie"])(
		"keeps the title %j in a plain list",
		(title) => {
			expect(parseContents(title)).toMatchObject([{ themeText: title }]);
		},
	);
});

describe("parseCardList with periods", () => {
	it("returns null periods for a list that names none", () => {
		expect(parsePeriods("Fog\nLow tide")).toEqual([null, null]);
	});

	it.each([
		["Période 1", "PÉRIODE 2 :"],
		["## Period 1", "-- Period 2 (30 min) --"],
		["1re période", "Deuxième période"],
		["First half", "2nd half"],
		["PÉRIODE I", "Period two"],
		["1ère partie", "Round 2 (30 min, 6 cards)"],
		["Période 1 - 30 min", "2ème période : les classiques"],
		["Pe\u0301riode 1", "Pe\u0301riode 2"],
		["Period 1\t\t25 min", "Period 2\t\t20 min"],
	])("reads the headings %j and %j", (firstHeading, secondHeading) => {
		const text = `${firstHeading}\nM\tFog\t3:00\nC\tLow tide\t2:00\n${secondHeading}\nM\tRoom 13\t1:00`;

		expect(parsePeriods(text)).toEqual([1, 1, 2]);
	});

	it.each([
		"Période 1\nM\tFog\nPériode 2\nC\tLow tide",
		"Période 1 - 30 min\nM - Fog - 3 min\nPériode 2 - 20 min\nC - Low tide - 2 min",
		"Période 1 - M - Fog\nPériode 2 - C - Low tide",
		"Période 1\nMixte\nThème : Fog\nPériode 2\nThème : Low tide\nComparée",
	])("reads the periods and the natures of %j", (text) => {
		expect(parseCardList(text, []).cards).toMatchObject([
			{ period: 1, content: { nature: "mixed", themeText: "Fog" } },
			{ period: 2, content: { nature: "compared", themeText: "Low tide" } },
		]);
	});

	it("reads a heading above each repetition of the header", () => {
		expect(parsePeriods(`Période 1\n${HEADER}\nM;Fog\nPériode 2\n${HEADER}\nM;Low tide`)).toEqual([
			1, 2,
		]);
	});

	it("reads a heading in the first cell of each repetition of the header", () => {
		const text = "Period 1;Nature;Theme\n1;M;Fog\n2;C;Dawn\nPeriod 2;Nature;Theme\n1;M;Low tide";

		expect(parsePeriods(text)).toEqual([1, 1, 2]);
	});

	it("applies a period cell to the empty cells under it", () => {
		expect(parsePeriods("Period,Theme\n1,Fog\n,Low tide\nP2,Room 13\n,Dawn")).toEqual([1, 1, 2, 2]);
	});

	it("reads a first column of periods without a header", () => {
		expect(parsePeriods("1;M;Fog\n1;C;Low tide\n2;M;Room 13")).toEqual([1, 1, 2]);
	});

	it.each(["5", "Overtime"])("flags the period %j and keeps the previous one", (text) => {
		const { cards } = parseCardList(`Period,Nature,Theme\n2,M,Fog\n${text},M,Low tide`, []);

		expect(cards[1]).toMatchObject({ period: 2, warnings: [{ role: "period", text }] });
	});
});

describe("parseCardList with arbitrary input", () => {
	const PARAMETERS = { seed: 13, numRuns: 300 };

	it("reads back a table of cards, whatever its delimiter and its column order", () => {
		const cardArbitrary = fc.record({
			nature: fc.constantFrom("mixed", "compared"),
			themeText: fc.constantFrom("Fog", "Yes, and", "Un œuf; deux", 'The "best" day', "1984", ""),
			players: fc.nat(6),
			durationsSec: fc.array(fc.integer({ min: 5, max: 1800 }), { minLength: 1, maxLength: 3 }),
		});
		const property = fc.property(
			fc.array(cardArbitrary, { minLength: 1 }),
			fc.constantFrom(",", ";", "\t"),
			fc.shuffledSubarray(["Nature", "Theme", "Players", "Duration"], { minLength: 4 }),
			(cards, delimiter, columns) => {
				const rows = cards.map(({ nature, themeText, players, durationsSec }) => ({
					Nature: nature,
					Theme: themeText,
					Players: players,
					Duration: formatDurations(durationsSec, nature === "compared" ? 2 : 1),
				}));

				expect(parseContents(Papa.unparse(rows, { delimiter, columns }))).toMatchObject(cards);
			},
		);

		fc.assert(property, PARAMETERS);
	});

	const textArbitrary = fc.string({
		unit: fc.constantFrom(
			...'";;;\t\n\n M2',
			"Theme",
			"Nature",
			"Fog",
			"3:00",
			"Période 2",
			" - ",
			", ",
			"Thème : ",
			"Durée : ",
			"x".repeat(150),
		),
		maxLength: 40,
		size: "max",
	});

	it("returns only cards that can be stored", () => {
		const property = fc.property(textArbitrary, (text) => {
			const contents = parseContents(text);

			expect(contents.map((content) => cardContentSchema.parse(content))).toEqual(contents);
		});

		fc.assert(property, PARAMETERS);
	});

	it("lists each row once: as a card, skipped or refused", () => {
		const property = fc.property(textArbitrary, (text) => {
			const { table, cards, skippedRows, refusedRows } = parseCardList(text, []);

			expect([...cards, ...skippedRows, ...refusedRows]).toHaveLength(table.rows.length);
		});

		fc.assert(property, PARAMETERS);
	});
});
