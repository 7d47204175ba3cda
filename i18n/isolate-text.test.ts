import { isolateText, joinTexts } from "./isolate-text";

describe("isolateText", () => {
	it.each([
		["Hebrew", "אריות"],
		["Arabic", "الأسود"],
		["Adlam", "𞤀𞤣𞤤𞤢𞤥"],
		["mixed-direction", "FC אריות 2"],
		["overridden", "\u202eLions"],
	])("isolates %s text", (_description, text) => {
		expect(isolateText(text)).toBe(`\u200e\u2068${text}\u2069`);
	});

	it.each(["Les Œillets", "Львы", "獅子 🎭", ""])("returns %j unchanged", (text) => {
		expect(isolateText(text)).toBe(text);
	});
});

describe("joinTexts", () => {
	it("isolates each text separately", () => {
		expect(joinTexts(["נועה", "Sam", "نور"], ", ")).toBe(
			"\u200e\u2068נועה\u2069, Sam, \u200e\u2068نور\u2069",
		);
	});
});
