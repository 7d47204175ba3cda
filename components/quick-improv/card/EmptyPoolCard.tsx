import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CardSurface } from "@/components/programme/card/CardSurface";
import { AppIcon } from "@/components/ui/AppIcon";
import { ActionButton } from "@/components/ui/buttons/ActionButton";
import { Row } from "@/components/ui/Row";
import { AppText } from "@/components/ui/text/AppText";
import { useAppState, useAppStore } from "@/contexts/store-context";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useLayout } from "@/hooks/use-layout";
import { selectQuickCategory, updateQuickOptions } from "@/store/quick-improv/quick-draw-actions";
import { CARD_COLOURS } from "@/theme/palettes";
import { ICON_SIZE, SPACING } from "@/theme/tokens";

/** Replaces the card when the chosen category has no theme, or every theme is hidden or left out. */
export function EmptyPoolCard(): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const navigation = useAppNavigation();
	const { isShort } = useLayout();
	const categoryId = useAppState(selectQuickCategory)?.id ?? null;
	const hasExclusions = useAppState((state) => state.quickOptions.excludedCategoryIds.length > 0);

	return (
		<CardSurface>
			<View
				style={{
					flexGrow: 1,
					alignItems: "center",
					justifyContent: "center",
					gap: SPACING.sm,
					paddingTop: SPACING.lg,
				}}
			>
				{!isShort && (
					<AppIcon name="cards-outline" colour={CARD_COLOURS.mutedInk} size={ICON_SIZE.xl} />
				)}
				<AppText role="heading" variant="headlineMedium" colour={CARD_COLOURS.ink} isCentred>
					{t(categoryId ? "quick.emptyCategory" : "quick.emptyPool")}
				</AppText>
				<Row isWrapping style={{ alignSelf: "stretch", justifyContent: "center", rowGap: 0 }}>
					<ActionButton
						variant="cardText"
						icon="plus"
						label={t("themes.add")}
						onPress={() => navigation.navigate("ThemeEditor", { categoryId })}
					/>
					{categoryId !== null && (
						<ActionButton
							variant="cardText"
							icon="shuffle-variant"
							label={t("quick.useRandom")}
							onPress={() => updateQuickOptions(store, { categoryId: null })}
						/>
					)}
					{categoryId === null && hasExclusions && (
						<ActionButton
							variant="cardText"
							icon="filter-off-outline"
							label={t("drawOptions.includeAll")}
							onPress={() => updateQuickOptions(store, { excludedCategoryIds: [] })}
						/>
					)}
				</Row>
			</View>
		</CardSurface>
	);
}
