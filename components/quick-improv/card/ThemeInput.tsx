import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";
import { AppText } from "@/components/ui/text/AppText";
import { useAppState, useAppStore } from "@/contexts/store-context";
import { useLayout } from "@/hooks/use-layout";
import { MAX_TEXT_LENGTH } from "@/models/limits";
import { typeQuickTheme } from "@/store/quick-improv/quick-theme-actions";
import { CARD_COLOURS } from "@/theme/palettes";
import { CONTROL_HEIGHT, CORNER, DISPLAY_SIZE, FONT_FAMILY, SPACING, STROKE } from "@/theme/tokens";

/** Types over the card's theme. It stays at the top of the card, above the keyboard. */
export function ThemeInput({ onClose }: { onClose: () => void }): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const { isTablet } = useLayout();
	const text = useAppState(({ sceneDraft }) => sceneDraft.typedText ?? sceneDraft.draw?.theme.text);
	const maximum = MAX_TEXT_LENGTH.theme;

	return (
		<View style={{ flexGrow: 1, gap: SPACING.xs, paddingBottom: SPACING.sm }}>
			<TextInput
				aria-label={t("card.theme")}
				value={text}
				onChangeText={(typedText) => typeQuickTheme(store, typedText)}
				onBlur={onClose}
				maxLength={maximum}
				autoFocus
				selectTextOnFocus
				multiline
				returnKeyType="done"
				submitBehavior="blurAndSubmit"
				cursorColor={CARD_COLOURS.accent}
				style={{
					minHeight: CONTROL_HEIGHT.regular,
					paddingVertical: SPACING.xs,
					paddingHorizontal: SPACING.sm,
					textAlignVertical: "top",
					borderRadius: CORNER.md,
					borderWidth: STROKE.selection,
					borderColor: CARD_COLOURS.accent,
					color: CARD_COLOURS.ink,
					fontFamily: FONT_FAMILY.display,
					fontSize: isTablet ? DISPLAY_SIZE.lg : DISPLAY_SIZE.md,
				}}
			/>
			<AppText variant="bodyMedium" colour={CARD_COLOURS.mutedInk}>
				{text?.length === maximum ? t("form.tooLong", { maximum }) : t("quick.typeHint")}
			</AppText>
		</View>
	);
}
