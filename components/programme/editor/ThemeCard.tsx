import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";
import { getSelectionColours } from "@/components/form/selection-colours";
import { CardDetails } from "@/components/programme/card/CardDetails";
import { CardSurface } from "@/components/programme/card/CardSurface";
import { AppIcon } from "@/components/ui/AppIcon";
import { ActionButton } from "@/components/ui/buttons/ActionButton";
import { Row } from "@/components/ui/Row";
import { AppText } from "@/components/ui/text/AppText";
import { useLayout } from "@/hooks/use-layout";
import type { Improvisation } from "@/models/card";
import { CARD_COLOURS } from "@/theme/palettes";
import { DISPLAY_SIZE, FONT_FAMILY, ICON_SIZE, SPACING } from "@/theme/tokens";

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

interface ThemeCardProps {
	card: Improvisation;
	error: string | undefined;
	/** Where the theme was already used, if anywhere. */
	usage: string | undefined;
	onChange: (themeText: string) => void;
	onDraw: () => void;
	onBrowse: () => void;
}

/** The referee's card, with its theme edited in place. */
export function ThemeCard({
	card,
	error,
	usage,
	onChange,
	onDraw,
	onBrowse,
}: ThemeCardProps): ReactNode {
	const { t } = useTranslation();
	const { isTablet, isTwoColumn } = useLayout();
	const { phoneSize, tabletSize, minHeight } = getThemeStyle(card.themeText);
	const fontSize = isTablet ? tabletSize : phoneSize;

	return (
		<CardSurface>
			<TextInput
				aria-label={t("card.theme")}
				accessibilityHint={error ?? usage}
				placeholder={t("cardEditor.themePlaceholder")}
				placeholderTextColor={CARD_COLOURS.mutedInk}
				{...getSelectionColours(CARD_COLOURS.accent)}
				value={card.themeText}
				onChangeText={onChange}
				multiline
				returnKeyType="done"
				submitBehavior="blurAndSubmit"
				maxFontSizeMultiplier={Math.max(1, DISPLAY_SIZE.lg / fontSize)}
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
			{usage !== undefined && (
				<Row>
					<AppIcon name="history" colour={CARD_COLOURS.mutedInk} size={ICON_SIZE.sm} />
					<AppText variant="bodyMedium" colour={CARD_COLOURS.mutedInk} style={{ flex: 1 }}>
						{usage}
					</AppText>
				</Row>
			)}
			<Row isWrapping style={{ gap: 0, marginHorizontal: -SPACING.md, marginBottom: -SPACING.sm }}>
				<ActionButton
					variant="cardText"
					icon="dice-multiple"
					label={t("cardEditor.draw")}
					onPress={onDraw}
				/>
				<ActionButton
					variant="cardText"
					icon="magnify"
					label={t("cardEditor.browse")}
					onPress={onBrowse}
				/>
			</Row>
			{isTablet && isTwoColumn && (
				<View style={{ marginTop: SPACING.md }}>
					<CardDetails card={card} />
				</View>
			)}
		</CardSurface>
	);
}
