import {
	CARD_COLOURS,
	DARK_PALETTE,
	LAST_WARNING_PALETTE,
	LIGHT_PALETTE,
	type Palette,
} from "./palettes";
import { getTeamTextColour, TEAM_COLOURS } from "./team-colours";

type Role = keyof Palette;

const MIN_CONTRAST = 4.5;
const SURFACE_ROLES: Role[] = ["background", "raised", "raisedHigh"];
const SURFACE_TEXT_ROLES: Role[] = ["text", "mutedText", "primary", "warning", "error"];
const CONTAINER_ROLES: Role[] = ["primaryContainer", "warningContainer", "errorContainer"];

function listPairs(textRoles: Role[], fillRoles: Role[]): [Role, Role][] {
	return textRoles.flatMap((text) => fillRoles.map((fill): [Role, Role] => [text, fill]));
}

const TEXT_PAIRS: [Role, Role][] = [
	...listPairs(SURFACE_TEXT_ROLES, SURFACE_ROLES),
	...listPairs(["text", "mutedText"], CONTAINER_ROLES),
	["onPrimary", "primary"],
	["onPrimaryContainer", "primaryContainer"],
	["onError", "error"],
	["warning", "warningContainer"],
	["error", "errorContainer"],
];

/** Returns the linear value of the sRGB channel that starts at `offset` in a #RRGGBB `colour`. */
function getLinearChannel(colour: string, offset: number): number {
	const value = Number.parseInt(colour.slice(offset, offset + 2), 16) / 255;
	return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

function calculateLuminance(colour: string): number {
	return (
		0.2126 * getLinearChannel(colour, 1) +
		0.7152 * getLinearChannel(colour, 3) +
		0.0722 * getLinearChannel(colour, 5)
	);
}

/** Returns the WCAG 2 contrast ratio. */
function calculateContrast(text: string, fill: string): number {
	const luminances = [calculateLuminance(text), calculateLuminance(fill)];
	return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe("calculateContrast", () => {
	it.each([
		[21, "#000000"],
		[4.54, "#767676"],
		[8.59, "#0000FF"],
	])("returns %d for %s on white", (expectedContrast, text) => {
		expect(calculateContrast(text, "#FFFFFF")).toBeCloseTo(expectedContrast);
	});
});

describe.each([
	["light", LIGHT_PALETTE],
	["dark", DARK_PALETTE],
	["last warning", LAST_WARNING_PALETTE],
])("%s palette", (_scheme, palette) => {
	it.each(TEXT_PAIRS)("has a contrast of 4.5:1 for %s on %s", (text, fill) => {
		expect(calculateContrast(palette[text], palette[fill])).toBeGreaterThanOrEqual(MIN_CONTRAST);
	});

	it.each(["ink", "mutedInk", "accent"] as const)(
		"has a contrast of 4.5:1 for %s on card",
		(text) => {
			expect(calculateContrast(CARD_COLOURS[text], palette.card)).toBeGreaterThanOrEqual(
				MIN_CONTRAST,
			);
		},
	);
});

describe("card colours", () => {
	it("has a contrast of 4.5:1 for onAccent on accent", () => {
		const contrast = calculateContrast(CARD_COLOURS.onAccent, CARD_COLOURS.accent);

		expect(contrast).toBeGreaterThanOrEqual(MIN_CONTRAST);
	});
});

describe("team colours", () => {
	it.each(TEAM_COLOURS)("has a contrast of 4.5:1 for the text on $name", ({ fill }) => {
		expect(calculateContrast(getTeamTextColour(fill), fill)).toBeGreaterThanOrEqual(MIN_CONTRAST);
	});
});
