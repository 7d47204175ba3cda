import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CardDetails } from "@/components/programme/card/CardDetails";
import { CardSurface } from "@/components/programme/card/CardSurface";
import { CardThemeInput } from "@/components/programme/card/CardThemeInput";
import { AppIcon } from "@/components/ui/AppIcon";
import { ActionButton } from "@/components/ui/buttons/ActionButton";
import { Row } from "@/components/ui/Row";
import { AppText } from "@/components/ui/text/AppText";
import { useLayout } from "@/hooks/use-layout";
import type { Improvisation } from "@/models/card";
import { CARD_COLOURS } from "@/theme/palettes";
import { ICON_SIZE, SPACING } from "@/theme/tokens";

const MIN_TABLET_HEIGHT = 440;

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
	const { isTablet } = useLayout();

	return (
		// On a landscape phone, a card as tall as the fields beside it would hide its buttons.
		<CardSurface style={isTablet ? { minHeight: MIN_TABLET_HEIGHT } : { flexGrow: 0 }}>
			<CardThemeInput
				value={card.themeText}
				accessibilityHint={error ?? usage}
				onChangeText={onChange}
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
			{isTablet && (
				<View style={{ marginTop: SPACING.md }}>
					<CardDetails card={card} />
				</View>
			)}
		</CardSurface>
	);
}
