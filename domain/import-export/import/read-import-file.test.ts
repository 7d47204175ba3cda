import { writeXlsx } from "hucre/xlsx";
import { parseThemeList } from "./parse-theme-list";
import { readImportFile } from "./read-import-file";

describe("readImportFile", () => {
	it("returns the text of a text file", async () => {
		expect(await readImportFile(new TextEncoder().encode("Marée"))).toEqual({ source: "Marée" });
	});

	it("returns the sheets of a workbook, of which sheetIndex selects one", async () => {
		const sheets = ["Fog", "Low tide"].map((text) => ({ name: text, rows: [[text]] }));

		const content = await readImportFile(await writeXlsx({ sheets }));
		const source = "source" in content ? content.source : "";

		expect(parseThemeList(source, { sheetIndex: 1 }).themes).toMatchObject([{ text: "Low tide" }]);
	});

	it("returns workbook for an .xls file", async () => {
		expect(await readImportFile(Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0))).toEqual({
			error: "workbook",
		});
	});
});
