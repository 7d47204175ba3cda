/** A 4 pt scale. */
export const SPACING = { hair: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const CORNER = { md: 10, lg: 16, xl: 24, pill: 28 } as const;

export const CONTROL_HEIGHT = { regular: 48, main: 56, row: 64 } as const;

export const ICON_SIZE = { xs: 16, sm: 20, md: 24, lg: 32, xl: 44 } as const;

export const STROKE = { hairline: 1, selection: 2, stripe: 4 } as const;

export const MAX_WIDTH = { message: 400, sidePanel: 420, sheet: 480, column: 640 } as const;

export const BREAKPOINT = {
	/** Below this width, headers and button rows drop their optional parts. */
	narrowWidth: 360,
	/** Below this width, two columns are unusable whatever the setting. */
	minTwoColumnWidth: 560,
	automaticTwoColumnWidth: 720,
	/** A window is a tablet's when both of its sides reach this. */
	tabletSide: 600,
	/** Below this height, screens use their compact variants. */
	shortHeight: 700,
} as const;

export const OPACITY = { pressed: 0.7, disabled: 0.38 } as const;

/** A custom font needs one family name per weight. */
export const FONT_FAMILY = {
	regular: "Barlow_400Regular",
	semibold: "Barlow_600SemiBold",
	display: "BarlowCondensed_700Bold",
} as const;

export const DISPLAY_SIZE = { xxs: 15, xs: 18, sm: 22, md: 28, lg: 36, xl: 60, xxl: 96 } as const;

/** Font sizes of the audience view, before its scale. */
export const AUDIENCE_SIZE = {
	caption: 25,
	label: 36,
	title: 56,
	headline: 96,
	hero: 170,
} as const;

/** A smaller line height cuts the accents off capitals on iOS and Android. */
export const DISPLAY_LINE_HEIGHT = 1.12;
