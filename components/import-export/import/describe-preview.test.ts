import { parseCardList } from "@/domain/import-export/import/parse-card-list";
import { parseRosterList } from "@/domain/import-export/import/parse-roster";
import { planCardImport } from "@/domain/import-export/import/plan-card-import";
import { createI18n } from "@/i18n/create-i18n";
import { createTestMatch } from "@/test/factories";
import { describePreview } from "./describe-preview";

const { t } = createI18n("en");

function getCardsWarning(text: string) {
	const list = parseCardList(text, []);
	const match = createTestMatch({ status: "draft", cards: [] });
	const plan = planCardImport(match, list.cards);
	return describePreview({ kind: "cards", list, match, plan }, t).warning;
}

function getRosterWarning(text: string) {
	return describePreview({ kind: "roster", list: parseRosterList(text) }, t).warning;
}

describe("the warning of describePreview", () => {
	it("says that a note of MonPacing's shared text may be part of the theme", () => {
		expect(getCardsWarning("#1 - Mixed - 2 - 3:00 - Free - Paris - Brest")).toMatch(
			/^In “Paris - Brest”, the words after the dash are read as a note/,
		);
	});

	it("is null for MonPacing's shared text without a note", () => {
		expect(getCardsWarning("#1 - Mixed - 2 - 3:00 - Free - Paris")).toBeNull();
	});

	it("says that a column without a header is read as last names", () => {
		expect(getRosterWarning("Ada\tSoprano\nBo\tAlto")).toMatch(/^Column 2 is read as last names/);
	});

	it("is null for last names under their header", () => {
		expect(getRosterWarning("First name\tLast name\nAda\tLee")).toBeNull();
	});
});
