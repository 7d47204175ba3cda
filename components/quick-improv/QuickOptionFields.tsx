import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type ViewStyle } from "react-native";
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
const MAX_CHIP_COUNT = { portrait: 18, landscape: 40 };

export function QuickOptionFields(): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const { isTablet, isTwoColumn, isLandscape } = useLayout();
	const categories = useAppState((state) => state.categories);
	const chosenId = useAppState(selectQuickCategory)?.id ?? null;
	const selectCategory = (categoryId: string | null): void =>
		updateQuickOptions(store, { categoryId });
	const otherFields = <SceneFormatFields />;
	const maxChipCount = isLandscape ? MAX_CHIP_COUNT.landscape : MAX_CHIP_COUNT.portrait;

	if (!(isTablet && isTwoColumn) || categories.length > maxChipCount) {
		return (
			<View style={{ gap: SPACING.sm }}>
				<CategoryField categoryId={chosenId} nullOption="random" onChange={selectCategory} />
				{otherFields}
			</View>
		);
	}
	const groupStyle: ViewStyle = {
		gap: SPACING.sm,
		flex: isLandscape ? undefined : 1,
		justifyContent: "space-between",
	};
	return (
		<View
			style={[
				{ gap: SPACING.xl },
				!isLandscape && { flexDirection: "row" },
				{ paddingBottom: SPACING.sm },
			]}
		>
			<View style={groupStyle}>{otherFields}</View>
			<View style={groupStyle}>
				<AppText variant="titleSmall">{t("card.category")}</AppText>
				<Row role="radiogroup" aria-label={t("card.category")} isWrapping>
					{[{ id: null, name: t("quick.random") }, ...categories].map(({ id, name }) => (
						<ChoiceChip
							key={id}
							label={name}
							isSelected={id === chosenId}
							onPress={() => selectCategory(id)}
						/>
					))}
				</Row>
			</View>
		</View>
	);
}
