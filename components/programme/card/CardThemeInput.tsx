import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, type TextInputProps } from "react-native";
import { getSelectionColours } from "@/components/form/selection-colours";
import { useLayout } from "@/hooks/use-layout";
import { CARD_COLOURS } from "@/theme/palettes";
import { DISPLAY_SIZE, FONT_FAMILY, SPACING } from "@/theme/tokens";

/** The type steps down with the length of the theme, so that 200 characters stay visible. */
const THEME_STYLES = {
	short: { phoneSize: DISPLAY_SIZE.lg, tabletSize: DISPLAY_SIZE.xl, minHeight: 104 },
	medium: { phoneSize: DISPLAY_SIZE.md, tabletSize: DISPLAY_SIZE.lg, minHeight: 152 },
	long: { phoneSize: DISPLAY_SIZE.sm, tabletSize: DISPLAY_SIZE.md, minHeight: 208 },
};
const MAX_THEME_LENGTH = { short: 34, medium: 80 };

function getThemeStyle({ length }: string): (typeof THEME_STYLES)["short" | "medium" | "long"] {
	if (length <= MAX_THEME_LENGTH.short) return THEME_STYLES.short;
	return length <= MAX_THEME_LENGTH.medium ? THEME_STYLES.medium : THEME_STYLES.long;
}

/** A theme, edited in place on a CardSurface. */
export function CardThemeInput(inputProps: TextInputProps & { value: string }): ReactNode {
	const { t } = useTranslation();
	const { isTablet } = useLayout();
	const { phoneSize, tabletSize, minHeight } = getThemeStyle(inputProps.value);
	const fontSize = isTablet ? tabletSize : phoneSize;

	return (
		<TextInput
			aria-label={t("card.theme")}
			placeholder={t("cardEditor.themePlaceholder")}
			placeholderTextColor={CARD_COLOURS.mutedInk}
			{...getSelectionColours(CARD_COLOURS.accent)}
			multiline
			returnKeyType="done"
			submitBehavior="blurAndSubmit"
			maxFontSizeMultiplier={Math.max(1, DISPLAY_SIZE.lg / fontSize)}
			{...inputProps}
			style={{
				flexGrow: 1,
				minHeight,
				padding: 0,
				paddingTop: SPACING.md,
				textAlignVertical: "top",
				fontFamily: FONT_FAMILY.display,
				fontSize,
				color: CARD_COLOURS.ink,
			}}
		/>
	);
}
