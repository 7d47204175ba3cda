import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CardSurface } from "@/components/programme/card/CardSurface";
import { ActionButton } from "@/components/ui/buttons/ActionButton";
import { Row } from "@/components/ui/Row";
import { AppText } from "@/components/ui/text/AppText";
import { useAppState, useAppStore } from "@/contexts/store-context";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { selectQuickCategory, updateQuickOptions } from "@/store/quick-improv/quick-draw-actions";
import { CARD_COLOURS } from "@/theme/palettes";
import { SPACING } from "@/theme/tokens";

/** Replaces the card when the chosen category has no theme, or every theme is hidden or left out. */
export function EmptyPoolCard(): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const navigation = useAppNavigation();
	const categoryId = useAppState(selectQuickCategory)?.id ?? null;
	const hasExclusions = useAppState((state) => state.quickOptions.excludedCategoryIds.length > 0);

	return (
		<CardSurface>
			<View
				style={{ flexGrow: 1, justifyContent: "center", gap: SPACING.md, paddingTop: SPACING.lg }}
			>
				<AppText role="heading" variant="headlineLarge" colour={CARD_COLOURS.ink} isCentred>
					{t(categoryId ? "quick.emptyCategory" : "quick.emptyPool")}
				</AppText>
				<Row isWrapping style={{ justifyContent: "center" }}>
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
