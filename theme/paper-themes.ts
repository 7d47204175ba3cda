import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from "./palettes";
import { FONT_FAMILY } from "./tokens";
import { TYPE_SCALE } from "./type-scale";

// The weight is in the family name; any other fontWeight makes Android fall back to Roboto.
const BASE_FONTS = configureFonts({
	config: { fontFamily: FONT_FAMILY.regular, fontWeight: "400", letterSpacing: 0 },
});

/** The variants that the text field, the snackbar and the calendar use. */
const FONTS: MD3Theme["fonts"] = {
	...BASE_FONTS,
	bodyLarge: { ...BASE_FONTS.bodyLarge, ...TYPE_SCALE.bodyLarge },
	bodySmall: { ...BASE_FONTS.bodySmall, ...TYPE_SCALE.bodyLarge },
	titleSmall: { ...BASE_FONTS.titleSmall, ...TYPE_SCALE.titleSmall },
	labelLarge: { ...BASE_FONTS.labelLarge, ...TYPE_SCALE.labelLarge },
};

function createPaperTheme(baseTheme: MD3Theme, palette: Palette): MD3Theme {
	return {
		...baseTheme,
		fonts: FONTS,
		colors: {
			primary: palette.primary,
			onPrimary: palette.onPrimary,
			primaryContainer: palette.primaryContainer,
			onPrimaryContainer: palette.onPrimaryContainer,
			secondary: palette.primary,
			onSecondary: palette.onPrimary,
			secondaryContainer: palette.primaryContainer,
			onSecondaryContainer: palette.onPrimaryContainer,
			tertiary: palette.warning,
			onTertiary: palette.background,
			tertiaryContainer: palette.warningContainer,
			onTertiaryContainer: palette.text,
			error: palette.error,
			onError: palette.onError,
			errorContainer: palette.errorContainer,
			onErrorContainer: palette.text,
			background: palette.background,
			onBackground: palette.text,
			surface: palette.background,
			onSurface: palette.text,
			surfaceVariant: palette.raised,
			onSurfaceVariant: palette.mutedText,
			surfaceDisabled: palette.raisedHigh,
			onSurfaceDisabled: palette.outline,
			outline: palette.outline,
			outlineVariant: palette.divider,
			// The snackbar is dark in both schemes: a light one is too bright in a dark venue.
			inverseSurface: DARK_PALETTE.divider,
			inverseOnSurface: DARK_PALETTE.text,
			inversePrimary: DARK_PALETTE.primary,
			shadow: baseTheme.colors.shadow,
			scrim: baseTheme.colors.scrim,
			backdrop: palette.backdrop,
			elevation: {
				level0: "transparent",
				level1: palette.raised,
				level2: palette.raised,
				level3: palette.raised,
				level4: palette.raisedHigh,
				level5: palette.raisedHigh,
			},
		},
	};
}

export const LIGHT_PAPER_THEME = createPaperTheme(MD3LightTheme, LIGHT_PALETTE);
export const DARK_PAPER_THEME = createPaperTheme(MD3DarkTheme, DARK_PALETTE);
