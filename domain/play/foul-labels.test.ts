import { createI18n } from "@/i18n/create-i18n";
import { DEFAULT_MATCH_RULES } from "@/models/match-rules";
import { createTestFoul, createTestFouls, createTestMatch } from "@/test/factories";
import { formatCall, formatFoulTotal, previewCorrection, previewFoul } from "./foul-labels";

const { t } = createI18n("en");

describe("formatFoulTotal", () => {
	it.each([
		[false, "3 fouls"],
		[true, "3 foul points"],
	])("with majorFoulsOn %s returns %j", (majorFoulsOn, expectedText) => {
		expect(formatFoulTotal({ ...DEFAULT_MATCH_RULES, majorFoulsOn }, 3, t)).toBe(expectedText);
	});
});

describe("formatCall", () => {
	it.each([
		["Camille", "Cliché on Camille"],
		[null, "Cliché on Red Herrings"],
	])("with playerName %j returns %j", (playerName, expectedText) => {
		const foul = createTestFoul({ type: "cliche", playerName });

		expect(formatCall(createTestMatch(), foul, t)).toBe(expectedText);
	});
});

describe("previewFoul", () => {
	it.each([
		[0, "That makes 1 foul"],
		[2, "That makes 3 fouls · 1 point to Blue Moons"],
	])("after %i fouls of the team returns %j", (foulCount, expectedText) => {
		const match = createTestMatch({ fouls: createTestFouls({ foulCount }) });

		expect(previewFoul(match, createTestFoul(), t)).toBe(expectedText);
	});

	it("names an expulsion", () => {
		const foul = createTestFoul({ playerName: "Noor" });

		expect(previewFoul(createTestMatch({ fouls: [foul] }), foul, t)).toBe(
			"That makes 2 fouls · Noor is expelled",
		);
	});
});

describe("previewCorrection", () => {
	it("names the expulsion that the correction withdraws", () => {
		const match = createTestMatch({ fouls: createTestFouls({ playerName: "Noor", foulCount: 2 }) });

		expect(previewCorrection(match, "foul-1", createTestFoul({ playerName: "Camille" }), t)).toBe(
			"Noor is no longer expelled",
		);
	});
});
