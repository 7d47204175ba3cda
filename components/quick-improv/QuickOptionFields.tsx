import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ChoiceChip } from "@/components/form/ChoiceChip";
import { CategoryField } from "@/components/themes/CategoryField";
import { Row } from "@/components/ui/Row";
import { AppText } from "@/components/ui/text/AppText";
import { useAppState, useAppStore } from "@/contexts/store-context";
import { useLayout } from "@/hooks/use-layout";
import { selectQuickCategory, updateQuickOptions } from "@/store/quick-improv/quick-draw-actions";
import { SPACING } from "@/theme/tokens";
import { SceneFormatFields } from "./SceneFormatFields";

/** A tablet has room for this many categories as chips, which saves opening a menu. */
const MAX_CHIP_COUNT = 40;

export function QuickOptionFields(): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const { isTablet, isTwoColumn } = useLayout();
	const categories = useAppState((state) => state.categories);
	const chosenId = useAppState(selectQuickCategory)?.id ?? null;
	const chooseCategory = (categoryId: string | null): void =>
		updateQuickOptions(store, { categoryId });
	const hasChips =
		isTablet && isTwoColumn && categories.length > 0 && categories.length <= MAX_CHIP_COUNT;

	if (!hasChips) {
		return (
			<View style={{ gap: SPACING.sm }}>
				<CategoryField categoryId={chosenId} nullOption="random" onChange={chooseCategory} />
				<SceneFormatFields />
			</View>
		);
	}
	return (
		<View style={{ gap: SPACING.sm }}>
			<SceneFormatFields />
			<AppText variant="titleSmall" style={{ marginTop: SPACING.sm }}>
				{t("card.category")}
			</AppText>
			<Row role="radiogroup" aria-label={t("card.category")} isWrapping style={{ gap: SPACING.xs }}>
				{[{ id: null, name: t("quick.random") }, ...categories].map(({ id, name }) => (
					<ChoiceChip
						key={id}
						label={name}
						isSelected={id === chosenId}
						onPress={() => chooseCategory(id)}
					/>
				))}
			</Row>
		</View>
	);
}
