import { createI18n } from "@/i18n/create-i18n";
import { createTestCards, createTestCategory, createTestMatch } from "@/test/factories";
import { createTestStore } from "@/test/launch-store";
import { exportMatch } from "./export-actions";

const { t } = createI18n("en");

const MATCH = createTestMatch({
	status: "finished",
	cards: createTestCards([{ categoryName: "Sung", winnerTeamId: "red" }]),
});

describe("exportMatch", () => {
	it.each([
		["recapPdf", "match-sheet.pdf", ">Red Herrings win<"],
		["recapText", "match-sheet.txt", "Red Herrings 1 – 0 Blue Moons"],
		["programmePdf", "programme.pdf", "Every line is sung."],
		["programmeText", "programme.txt", "Programme: Winter cup"],
	] as const)("shares %s as %s, containing %j", async (kind, expectedSuffix, expectedText) => {
		const categories = [createTestCategory({ rule: "Every line is sung." })];
		const { store, device } = createTestStore({ categories });

		await exportMatch(store, MATCH, kind, t);

		expect(device.sharedFiles).toEqual([
			{
				fileName: `2027-01-09_Red-Herrings_Blue-Moons_${expectedSuffix}`,
				content: expect.stringContaining(expectedText),
			},
		]);
	});

	it("refuses a second export while one is active", async () => {
		const { store, device } = createTestStore();

		const outcomes = await Promise.all([
			exportMatch(store, MATCH, "recapPdf", t),
			exportMatch(store, MATCH, "recapText", t),
		]);

		expect(outcomes).toEqual(["shared", "busy"]);
		expect(device.sharedFiles).toHaveLength(1);
	});

	it("shares the text after the PDF failed", async () => {
		const { store } = createTestStore();
		store.services.fileExporter.sharePdf = () => Promise.reject(new Error("print rejected"));

		const pdfOutcome = await exportMatch(store, MATCH, "recapPdf", t);
		const textOutcome = await exportMatch(store, MATCH, "recapText", t);

		expect([pdfOutcome, textOutcome]).toEqual(["failed", "shared"]);
	});
});
