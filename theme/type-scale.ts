import { FONT_FAMILY } from "./tokens";

const { regular, semibold, display } = FONT_FAMILY;

/** The Material 3 type scale in Barlow. */
export const TYPE_SCALE = {
	headlineLarge: { fontFamily: display, fontSize: 34, lineHeight: 42 },
	headlineMedium: { fontFamily: display, fontSize: 28, lineHeight: 34 },
	headlineSmall: { fontFamily: semibold, fontSize: 24, lineHeight: 30 },
	titleLarge: { fontFamily: semibold, fontSize: 20, lineHeight: 26 },
	titleMedium: { fontFamily: semibold, fontSize: 18, lineHeight: 24 },
	titleSmall: { fontFamily: semibold, fontSize: 16, lineHeight: 22 },
	labelLarge: { fontFamily: semibold, fontSize: 15, lineHeight: 20 },
	labelMedium: { fontFamily: semibold, fontSize: 14, lineHeight: 18 },
	labelSmall: { fontFamily: semibold, fontSize: 13, lineHeight: 16 },
	bodyLarge: { fontFamily: regular, fontSize: 16, lineHeight: 23 },
	bodyMedium: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
	bodySmall: { fontFamily: regular, fontSize: 13, lineHeight: 16 },
};
