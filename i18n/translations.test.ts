import { en } from "./en";
import { fr } from "./fr";
import nativeEn from "./native/en.json";
import nativeFr from "./native/fr.json";

interface Resource {
	[key: string]: string | Resource;
}

/** Returns each string of `resource` with its dotted key. */
function listEntries(resource: Resource, keyPrefix = ""): [key: string, text: string][] {
	return Object.entries(resource).flatMap(([key, value]) =>
		typeof value === "string"
			? [[keyPrefix + key, value]]
			: listEntries(value, `${keyPrefix}${key}.`),
	);
}

const ENTRIES = {
	en: listEntries({ ...en, native: nativeEn }),
	fr: listEntries({ ...fr, native: nativeFr }),
};

function listKeys(entries: [string, string][]): string[] {
	return entries.map(([key]) => key).sort();
}

function getPlaceholdersByKey(entries: [string, string][]): Record<string, Set<string>> {
	return Object.fromEntries(entries.map(([key, text]) => [key, new Set(text.match(/{{.*?}}/g))]));
}

describe("English and French", () => {
	it("have the same keys", () => {
		expect(listKeys(ENTRIES.fr)).toEqual(listKeys(ENTRIES.en));
	});

	it("have the same placeholders in each string", () => {
		expect(getPlaceholdersByKey(ENTRIES.fr)).toEqual(getPlaceholdersByKey(ENTRIES.en));
	});
});

describe.each(["en", "fr"] as const)("the %s strings", (language) => {
	function listPluralKeys(suffix: string): string[] {
		return listKeys(ENTRIES[language])
			.filter((key) => key.endsWith(suffix))
			.map((key) => key.slice(0, -suffix.length));
	}

	it("have both forms of each plural", () => {
		expect(listPluralKeys("_one")).toEqual(listPluralKeys("_other"));
	});

	it.each([
		["empty text", /^$/],
		["leading, trailing or double space", /^ | $| {2}/],
		["straight apostrophe or quotation mark", /['"]/],
	])("have no %s", (_description, pattern) => {
		expect(ENTRIES[language].filter(([_key, text]) => pattern.test(text))).toEqual([]);
	});
});

describe("French punctuation", () => {
	it.each([
		["before : ; ! ? % and »", /[^\u00a0\u202f][:;!?%»]/],
		["after «", /«[^\u00a0\u202f]/],
	])("has a no-break space %s", (_description, violationPattern) => {
		expect(ENTRIES.fr.filter(([_key, text]) => violationPattern.test(text))).toEqual([]);
	});
});
