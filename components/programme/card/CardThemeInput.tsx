import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, TextInput, type TextInputInstance, type TextInputProps } from "react-native";
import { getSelectionColours } from "@/components/form/selection-colours";
import { useLayout } from "@/hooks/use-layout";
import { CARD_COLOURS } from "@/theme/palettes";
import { CONTROL_HEIGHT, DISPLAY_SIZE, FONT_FAMILY, SPACING } from "@/theme/tokens";

/** The type steps down with the length of the theme, so that 200 characters stay visible. */
const THEME_STYLES = {
	short: { phoneSize: DISPLAY_SIZE.lg, tabletSize: DISPLAY_SIZE.xl },
	medium: { phoneSize: DISPLAY_SIZE.md, tabletSize: DISPLAY_SIZE.lg },
	long: { phoneSize: DISPLAY_SIZE.sm, tabletSize: DISPLAY_SIZE.md },
};
const MIN_AREA_HEIGHT = 104;
const MAX_THEME_LENGTH = { short: 34, medium: 80 };

function getThemeStyle({ length }: string): (typeof THEME_STYLES)["short" | "medium" | "long"] {
	if (length <= MAX_THEME_LENGTH.short) return THEME_STYLES.short;
	return length <= MAX_THEME_LENGTH.medium ? THEME_STYLES.medium : THEME_STYLES.long;
}

/** A theme, edited in place on a CardSurface. */
export function CardThemeInput(inputProps: TextInputProps & { value: string }): ReactNode {
	const { t } = useTranslation();
	const { isTablet } = useLayout();
	const { phoneSize, tabletSize } = getThemeStyle(inputProps.value);
	const inputRef = useRef<TextInputInstance>(null);
	const fontSize = isTablet ? tabletSize : phoneSize;

	return (
		// iOS cannot centre the text of a taller input, so a press on the area around it gives the focus.
		<Pressable
			accessible={false}
			focusable={false}
			onPress={() => inputRef.current?.focus()}
			style={{
				flexGrow: 1,
				minHeight: MIN_AREA_HEIGHT,
				justifyContent: "center",
				paddingVertical: SPACING.sm,
			}}
		>
			<TextInput
				ref={inputRef}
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
					minHeight: CONTROL_HEIGHT.regular,
					padding: 0,
					fontFamily: FONT_FAMILY.display,
					fontSize,
					color: CARD_COLOURS.ink,
				}}
			/>
		</Pressable>
	);
}
