import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CardSurface } from "@/components/programme/card/CardSurface";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { DisplayText } from "@/components/ui/DisplayText";
import { useAppState } from "@/contexts/store-context";
import { formatMinutesSeconds } from "@/domain/durations";
import { joinDetails } from "@/domain/labels";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useLayout } from "@/hooks/use-layout";
import { selectQuickCategory } from "@/store/quick-improv/quick-draw-actions";
import { CARD_COLOURS } from "@/theme/palettes";
import { DISPLAY_SIZE, SPACING } from "@/theme/tokens";
import { CardFan } from "./CardFan";

const PHONE_TITLE_SIZE = 48;

export function QuickImprovTile(): ReactNode {
	const { t } = useTranslation();
	const navigation = useAppNavigation();
	const { isTablet } = useLayout();
	const { nature, durationSec } = useAppState((state) => state.quickOptions);
	const category = useAppState(selectQuickCategory);

	return (
		<CardSurface>
			<View
				style={{
					flexGrow: 1,
					justifyContent: "center",
					paddingTop: SPACING.sm,
					paddingBottom: SPACING.lg,
				}}
			>
				{isTablet && <CardFan />}
				<DisplayText
					role="heading"
					fontSize={isTablet ? DISPLAY_SIZE.xxl : PHONE_TITLE_SIZE}
					colour={CARD_COLOURS.ink}
				>
					{t("quick.title")}
				</DisplayText>
				<AppText variant={isTablet ? "titleLarge" : "bodyLarge"} colour={CARD_COLOURS.mutedInk}>
					{joinDetails([
						category?.name ?? t("home.randomCategory"),
						t(`card.nature.${nature}`),
						durationSec === null ? t("home.autoDuration") : formatMinutesSeconds(durationSec),
					])}
				</AppText>
			</View>
			<ActionButton
				variant="cardFilled"
				icon="dice-multiple"
				label={t("home.drawTheme")}
				onPress={() => navigation.navigate("QuickImprov")}
				style={{ marginBottom: SPACING.xs }}
			/>
		</CardSurface>
	);
}
