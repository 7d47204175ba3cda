import { getByteLength, getDuplicateKey, getSearchKey, sortAlphabetically } from "./text";

describe("getDuplicateKey", () => {
	it.each([
		["letter case", "L'ÉTÉ D'APRÈS"],
		["surrounding space", "  l'été d'après\u00a0"],
		["repeated inner space", "l'été \u00a0d'après"],
		["the kind of apostrophe", "l’été d’après"],
		["Unicode decomposition", "l'été d'après".normalize("NFD")],
	])("ignores %s", (_difference, text) => {
		expect(getDuplicateKey(text)).toBe("l'été d'après");
	});

	it.each([
		["Œuf de sœur", "oeuf de soeur"],
		["Ex æquo", "ex aequo"],
		["Un ﬁlet de ﬂeurs", "un filet de fleurs"],
	])("expands the ligatures of %s", (text, expectedKey) => {
		expect(getDuplicateKey(text)).toBe(expectedKey);
	});

	it("keeps accents", () => {
		expect(getDuplicateKey("Pêche")).not.toBe(getDuplicateKey("Péché"));
	});
});

describe("getSearchKey", () => {
	it("removes accents and ligatures", () => {
		expect(getSearchKey("L’Œuf de Noël")).toBe("l'oeuf de noel");
	});
});

describe("sortAlphabetically", () => {
	it.each([
		["letter case", ["apple", "Banana", "cherry"]],
		["accents", ["Dune", "École", "Fée"]],
		["ligatures", ["Ode", "Œuf", "Ogre"]],
		["leading punctuation", ["Avant", "« Bis »", "…Coda"]],
	])("ignores %s", (_difference, expectedTexts) => {
		expect(sortAlphabetically([...expectedTexts].reverse(), String)).toEqual(expectedTexts);
	});
});

describe("getByteLength", () => {
	it("counts UTF-8 bytes", () => {
		expect(getByteLength("é🎭")).toBe(6);
	});
});
