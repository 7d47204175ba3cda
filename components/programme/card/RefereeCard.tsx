import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppIcon } from "@/components/ui/AppIcon";
import { Row } from "@/components/ui/Row";
import { AppText } from "@/components/ui/text/AppText";
import { FittedText } from "@/components/ui/text/FittedText";
import { joinDetails } from "@/domain/labels";
import { isBlankCard } from "@/domain/match-queries";
import type { ButtonAction } from "@/hooks/button-action";
import { useLayout } from "@/hooks/use-layout";
import type { Improvisation } from "@/models/card";
import { CARD_COLOURS } from "@/theme/palettes";
import { CONTROL_HEIGHT, DISPLAY_SIZE, SPACING } from "@/theme/tokens";
import { CardDetails } from "./CardDetails";
import { CardSurface } from "./CardSurface";

const MIN_THEME_HEIGHT = { short: 48, regular: 72 };

interface RefereeCardProps {
	card: Improvisation;
	/** Controls in the top right corner. */
	actions?: ReactNode;
	/** Offered to a screen reader in place of a swipe. */
	swipeAction?: Omit<ButtonAction, "icon">;
	/** Replaces "Blank card" on a card without a theme. */
	blankText?: string;
	/** Replaces the theme while the user types over it. */
	themeInput?: ReactNode;
	/** Repeats the category beside the nature, for a card whose details are scrolled out of view. */
	hasCategoryInTitle?: boolean;
	belowTheme?: ReactNode;
	belowDetails?: ReactNode;
}

/** Lists the fields in announcement order: nature, theme, players, category, duration. */
export function RefereeCard({
	card,
	actions,
	swipeAction,
	blankText,
	themeInput,
	hasCategoryInTitle,
	belowTheme,
	belowDetails,
}: RefereeCardProps): ReactNode {
	const { t } = useTranslation();
	const { isTablet, isShort } = useLayout();
	return (
		<CardSurface>
			<Row style={{ minHeight: CONTROL_HEIGHT.regular, marginRight: -SPACING.md }}>
				<AppIcon
					name={card.nature === "mixed" ? "account-group" : "compare-horizontal"}
					colour={CARD_COLOURS.ink}
				/>
				<AppText
					variant={isTablet ? "titleMedium" : "titleSmall"}
					colour={CARD_COLOURS.ink}
					style={{ flex: 1 }}
				>
					{joinDetails([
						t(isShort ? `card.nature.${card.nature}` : `card.natureTitle.${card.nature}`),
						hasCategoryInTitle && card.categoryName,
					])}
				</AppText>
				<Row style={{ gap: 0 }}>{actions}</Row>
			</Row>
			{themeInput || (
				<View
					testID="card-theme"
					accessible
					accessibilityActions={swipeAction && [{ name: "swipe", label: swipeAction.label }]}
					onAccessibilityAction={swipeAction?.onPress}
					style={{
						flexGrow: 1,
						minHeight: isShort ? MIN_THEME_HEIGHT.short : MIN_THEME_HEIGHT.regular,
						paddingBottom: SPACING.sm,
					}}
				>
					<FittedText
						text={card.themeText || (blankText ?? t("card.blank"))}
						maxFontSize={isTablet ? DISPLAY_SIZE.xxl : DISPLAY_SIZE.xl}
						colour={isBlankCard(card) ? CARD_COLOURS.mutedInk : CARD_COLOURS.ink}
					/>
				</View>
			)}
			{belowTheme}
			<CardDetails card={card} />
			{belowDetails}
		</CardSurface>
	);
}
