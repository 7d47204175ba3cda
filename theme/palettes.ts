import { INK } from "./team-colours";

export const LIGHT_PALETTE = {
	background: "#F8FAF9",
	raised: "#ECF2F1",
	raisedHigh: "#E0EAE8",
	text: "#121B1B",
	mutedText: "#4A5958",
	primary: "#006A64",
	onPrimary: "#FFFFFF",
	primaryContainer: "#BDEDE6",
	onPrimaryContainer: "#00201E",
	outline: "#6B7B79",
	divider: "#C9D4D2",
	warning: "#8F5200",
	warningContainer: "#FFEBC7",
	error: "#B3261E",
	onError: "#FFFFFF",
	errorContainer: "#FBE3E0",
	card: "#F7F0DF",
	backdrop: "rgba(8, 14, 14, 0.5)",
};

export type Palette = typeof LIGHT_PALETTE;

export const DARK_PALETTE: Palette = {
	background: "#0E1414",
	raised: "#182121",
	raisedHigh: "#222E2D",
	text: "#EAF1F0",
	mutedText: "#A2B3B1",
	primary: "#62DDD0",
	onPrimary: "#003733",
	primaryContainer: "#12403D",
	onPrimaryContainer: "#BDEDE6",
	outline: "#7F918F",
	divider: "#32403F",
	warning: "#FFC24B",
	warningContainer: "#3A2C0E",
	error: "#FF8A80",
	onError: "#4A0A06",
	errorContainer: "#431A17",
	card: "#E9E1CC",
	backdrop: "rgba(0, 0, 0, 0.7)",
};

/** A mid grey, which is visible on both light and dark fills. */
export const RIPPLE_COLOUR = "rgba(128, 128, 128, 0.3)";

/** The quick timer during its last warning, in both schemes. */
export const LAST_WARNING_PALETTE: Palette = {
	...DARK_PALETTE,
	background: LIGHT_PALETTE.error,
	raised: "#9F211A",
	raisedHigh: "#8C1D18",
	text: "#FFFFFF",
	mutedText: "#FFFFFF",
	primary: "#FFFFFF",
	onPrimary: "#8C1D18",
	warning: "#FFFFFF",
	error: "#FFFFFF",
};

/** The referee's card is cream in both schemes, so the colours printed on it do not change. */
export const CARD_COLOURS = {
	ink: INK,
	mutedInk: "#5F594B",
	rule: "#C4BCA6",
	accent: LIGHT_PALETTE.primary,
	onAccent: LIGHT_PALETTE.onPrimary,
	shadow: "0 1px 5px rgba(0, 0, 0, 0.25)",
} as const;

/** The puck is rubber grey in both schemes: a black one would vanish on the dark page. */
export const PUCK_COLOURS = {
	top: "#43474E",
	side: "#17191C",
	highlight: "#5B606A",
	shadow: "rgba(0, 0, 0, 0.3)",
} as const;

/** The colours of the logo and of the built-in card backs. */
export const ARTWORK_COLOURS = {
	ink: INK,
	cream: LIGHT_PALETTE.card,
	teal: LIGHT_PALETTE.primary,
	mint: DARK_PALETTE.primary,
	crimson: "#A3202E",
	wine: "#74141F",
	gold: "#F2B632",
	amber: "#DE8F1B",
	navy: "#16254A",
	violet: "#4B2A85",
	ice: "#E4F1F7",
	blue: "#2563D9",
	pink: "#F48FBF",
} as const;
