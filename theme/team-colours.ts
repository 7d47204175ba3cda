/** This module has no imports, so that the exported documents can use it too. */

export const INK = "#1B1A17";
const WHITE = "#FFFFFF";

export const TEAM_COLOURS = [
	{ name: "red", fill: "#D32F3C", text: WHITE },
	{ name: "blue", fill: "#2563D9", text: WHITE },
	{ name: "green", fill: "#1E7F3C", text: WHITE },
	{ name: "purple", fill: "#7C3AC8", text: WHITE },
	{ name: "black", fill: "#26282B", text: WHITE },
	{ name: "yellow", fill: "#F5C518", text: INK },
	{ name: "orange", fill: "#F28A1F", text: INK },
	{ name: "pink", fill: "#F48FBF", text: INK },
	{ name: "white", fill: "#F2F2EE", text: INK },
] as const;

/** Returns the text colour with a contrast of at least 4.5:1 on the team colour `fill`. */
export function getTeamTextColour(fill: string): string {
	return TEAM_COLOURS.find((colour) => colour.fill === fill)?.text ?? WHITE;
}

/** Returns true for the fills that blend into the light or the dark page without a hairline. */
export function needsHairline(fill: string): boolean {
	const name = TEAM_COLOURS.find((colour) => colour.fill === fill)?.name;
	return name === "black" || name === "white";
}
