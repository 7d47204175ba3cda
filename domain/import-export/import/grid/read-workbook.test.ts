import { writeOds } from "hucre/ods";
import { type WriteSheet, writeXlsx } from "hucre/xlsx";
import { parseCardList } from "../parse-card-list";
import type { Grid } from "./grid";
import { readWorkbook } from "./read-workbook";

const CARD_SHEET = {
	name: "Cards",
	rows: [["Spring final"], [], ["Nature", "Title", "Players"], ["Compared", 1984, 2]],
};

async function readSheets(sheets: WriteSheet[], write = writeXlsx): Promise<Grid[]> {
	const grids = await readWorkbook(await write({ sheets }));
	if (typeof grids === "string") throw new Error(`readWorkbook returned ${grids}`);
	return grids;
}

describe("readWorkbook", () => {
	it.each([
		[".xlsx", writeXlsx],
		[".ods", writeOds],
	])("reads the cards of an %s file, with their row numbers", async (_extension, write) => {
		const grids = await readSheets([CARD_SHEET], write);

		expect(parseCardList(grids, []).cards).toMatchObject([
			{ rowNumber: 4, content: { nature: "compared", themeText: "1984", players: 2 } },
		]);
	});

	it.each([
		[3 / 24, "3:00:00"],
		[150 / 86_400, "0:02:30"],
		[30 / 24, "30:00:00"],
	])("writes the time cell %d as %s", async (value, expectedCell) => {
		const cells = new Map([["0,0", { value, style: { numFmt: "[h]:mm:ss" } }]]);

		const [grid] = await readSheets([{ name: "Times", rows: [[value]], cells }]);

		expect(grid.rows[0].cells).toEqual([expectedCell]);
	});

	it.each([
		['0" s"', ".xlsx", writeXlsx],
		["0\\ \\s", ".xlsx", writeXlsx],
		['General" s"', ".xlsx", writeXlsx],
		['0" s"', ".ods", writeOds],
	])("writes the unit of the number format %s in an %s file", async (numFmt, _extension, write) => {
		const cells = new Map([["0,0", { value: 30, style: { numFmt } }]]);

		const [grid] = await readSheets([{ name: "Times", rows: [[30]], cells }], write);

		expect(grid.rows[0].cells).toEqual(["30 s"]);
	});

	it.each(['0" joueur(s)"', '0" max"', '0" minute(s)"', '0"°"'])(
		"omits the suffix of the number format %s, which is no unit of a duration",
		async (numFmt) => {
			const cells = new Map([["0,0", { value: 2, style: { numFmt } }]]);

			const [grid] = await readSheets([{ name: "Cards", rows: [[2]], cells }]);

			expect(grid.rows[0].cells).toEqual(["2"]);
		},
	);

	it("reads a sheet whose formatted empty cells span more than the cell limit", async () => {
		const cells = new Map([["300,9000", { value: null, style: { numFmt: "0.0" } }]]);

		const [grid] = await readSheets([{ name: "Themes", rows: [["Fog"]], cells }]);

		expect(grid.rows).toMatchObject([{ text: "Fog" }]);
	});

	it("writes a time cell of a workbook that counts its dates from 1904", async () => {
		const cells = new Map([["0,0", { value: 150 / 86_400, style: { numFmt: "mm:ss" } }]]);
		const sheets = [{ name: "Times", rows: [[0]], cells }];

		const grids = await readWorkbook(await writeXlsx({ sheets, dateSystem: "1904" }));

		expect(grids).toMatchObject([{ rows: [{ cells: ["0:02:30"] }] }]);
	});

	it.each([
		[".xlsx", writeXlsx],
		[".ods", writeOds],
	])("repeats a merged cell of an %s file in each filled row under it", async (_name, write) => {
		const rows = [
			["Sung", "Fog"],
			[null, "Low tide"],
			[null, null],
			[null, "Room 13"],
		];
		const merges = [{ startRow: 0, endRow: 2, startCol: 0, endCol: 0 }];

		const [grid] = await readSheets([{ name: "Themes", rows, merges }], write);

		expect(grid.rows.map((row) => row.text)).toEqual(["Sung · Fog", "Sung · Low tide", "Room 13"]);
	});

	it("writes an OpenDocument time as hours, minutes and seconds", async () => {
		const [grid] = await readSheets([{ name: "Times", rows: [["PT00H02M30S"]] }], writeOds);

		expect(grid.rows[0].cells).toEqual(["00:02:30"]);
	});

	it("leaves out hidden and empty sheets", async () => {
		const hiddenSheet = { name: "Lists", rows: [["M"]], hidden: true };

		const grids = await readSheets([CARD_SHEET, hiddenSheet, { name: "Empty", rows: [] }]);

		expect(grids).toMatchObject([{ sheetName: "Cards" }]);
	});

	it("lets the import start on the first sheet that has a header", async () => {
		const grids = await readSheets([
			{ name: "Help", rows: [["Fill in the next sheet"]] },
			CARD_SHEET,
		]);

		expect(parseCardList(grids, []).table).toMatchObject({
			sheetNames: ["Help", "Cards"],
			sheetIndex: 1,
		});
	});

	it("lets the import start on the sheet of themes that follows a sheet of categories", async () => {
		const rows = [
			["Category", "Description"],
			["Sung", "Sing it."],
		];
		const grids = await readSheets([{ name: "Categories", rows }, CARD_SHEET]);

		expect(parseCardList(grids, []).table.sheetIndex).toBe(1);
	});

	it("returns workbook_too_large when the sheets together unpack to over 20 MB", async () => {
		const rows = new Array(250).fill(["a".repeat(30_000)]);
		const sheets = ["A", "B", "C"].map((name) => ({ name, rows }));

		const bytes = await writeXlsx({ sheets, stringMode: "inline" });

		expect(await readWorkbook(bytes)).toBe("workbook_too_large");
	});

	it("returns workbook for a truncated file", async () => {
		const bytes = await writeXlsx({ sheets: [CARD_SHEET] });

		expect(await readWorkbook(bytes.subarray(0, 500))).toBe("workbook");
	});
});
