import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CardSurface } from "@/components/programme/card/CardSurface";
import { ActionButton } from "@/components/ui/buttons/ActionButton";
import { Row } from "@/components/ui/Row";
import { AppText } from "@/components/ui/text/AppText";
import { DisplayText } from "@/components/ui/text/DisplayText";
import { useAppState } from "@/contexts/store-context";
import { joinDetails } from "@/domain/labels";
import { formatChosenDuration } from "@/domain/quick-improv/quick-durations";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useLayout } from "@/hooks/use-layout";
import { selectQuickCategory } from "@/store/quick-improv/quick-draw-actions";
import { CARD_COLOURS } from "@/theme/palettes";
import { DISPLAY_SIZE, SPACING } from "@/theme/tokens";
import { CardFan } from "./CardFan";

export function QuickImprovTile(): ReactNode {
	const { t } = useTranslation();
	const navigation = useAppNavigation();
	const { isTablet } = useLayout();
	const durationSec = useAppState((state) => state.quickOptions.durationSec);
	const category = useAppState(selectQuickCategory);

	return (
		<CardSurface>
			<View style={{ flexGrow: 1, paddingVertical: SPACING.sm }}>
				<CardFan />
			</View>
			<Row
				isWrapping
				style={{
					alignItems: "baseline",
					justifyContent: "space-between",
					rowGap: 0,
					paddingBottom: isTablet ? SPACING.lg : SPACING.sm,
				}}
			>
				<DisplayText
					role="heading"
					fontSize={isTablet ? DISPLAY_SIZE.xl : DISPLAY_SIZE.lg}
					colour={CARD_COLOURS.ink}
				>
					{t("quick.title")}
				</DisplayText>
				<AppText variant={isTablet ? "titleLarge" : "bodyMedium"} colour={CARD_COLOURS.mutedInk}>
					{joinDetails([category?.name ?? t("quick.random"), formatChosenDuration(durationSec, t)])}
				</AppText>
			</Row>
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
