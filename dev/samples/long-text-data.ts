import type { Language } from "@/i18n/language";
import { MAX_TEXT_LENGTH } from "@/models/limits";
import type { StoredData } from "@/models/stored-data";
import { createDemoData } from "./demo-data";

const FILLER =
	" when Grandmother’s extraordinary marmalade workshop went wrong & Émile blamed the œufs".repeat(
		4,
	);

/** The length limit of each text field of the stored data, by field name. */
const MAX_LENGTHS: Record<string, number> = {
	text: MAX_TEXT_LENGTH.theme,
	themeText: MAX_TEXT_LENGTH.theme,
	categoryName: MAX_TEXT_LENGTH.categoryName,
	rule: MAX_TEXT_LENGTH.categoryRule,
	title: MAX_TEXT_LENGTH.matchTitle,
	venue: MAX_TEXT_LENGTH.venue,
	referee: MAX_TEXT_LENGTH.personName,
	playerName: MAX_TEXT_LENGTH.personName,
	note: MAX_TEXT_LENGTH.note,
};

const NAME_LIST_FIELDS = ["players", "playerNames", "absentNames"];

function padText(text: string, length: number): string {
	return (text + FILLER).trim().slice(0, length).trim();
}

function maximizeField(this: object, fieldName: string, value: unknown): unknown {
	if (fieldName === "pointsPerWin") return 10;
	if (fieldName === "majorFoulsOn") return true;
	if (NAME_LIST_FIELDS.includes(fieldName) && Array.isArray(value))
		return value.map((name) => padText(name, MAX_TEXT_LENGTH.personName));
	if (typeof value !== "string") return value;
	if (fieldName === "name")
		return padText(
			value,
			"colour" in this ? MAX_TEXT_LENGTH.teamName : MAX_TEXT_LENGTH.categoryName,
		);

	const maxLength = MAX_LENGTHS[fieldName];
	return maxLength ? padText(value, maxLength) : value;
}

/** The demo data with every text at its length limit, and two-digit scores. */
export function createLongTextData(language: Language): StoredData {
	return JSON.parse(JSON.stringify(createDemoData(language)), maximizeField);
}
