import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ChoiceChip } from "@/components/form/ChoiceChip";
import { SwitchField } from "@/components/form/SwitchField";
import { AppIcon } from "@/components/ui/AppIcon";
import { Row } from "@/components/ui/Row";
import { TitledGroup } from "@/components/ui/TitledGroup";
import { useAppState, useAppStore } from "@/contexts/store-context";
import { usePalette } from "@/hooks/use-palette";
import { SUGGESTION_KINDS } from "@/models/suggestion";
import { setAutoAdvance } from "@/store/quick-improv/auto-advance-actions";
import { updateQuickOptions } from "@/store/quick-improv/quick-draw-actions";
import { SPACING } from "@/theme/tokens";
import { SUGGESTION_ICONS } from "./suggestion-icons";

function toggleItem<Item>(items: readonly Item[], toggledItem: Item): Item[] {
	return items.includes(toggledItem)
		? items.filter((item) => item !== toggledItem)
		: [...items, toggledItem];
}

export function AutoAdvanceField(): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const isOn = useAppState((state) => state.quickOptions.autoAdvance);
	return (
		<TitledGroup title={t("drawOptions.betweenScenes")}>
			<SwitchField
				label={t("autoAdvance.title")}
				hint={t("autoAdvance.hint")}
				value={isOn}
				onChange={(autoAdvance) => setAutoAdvance(store, autoAdvance)}
			/>
		</TitledGroup>
	);
}

export function SuggestionKindsField(): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const palette = usePalette();
	const kinds = useAppState((state) => state.quickOptions.suggestionKinds);
	return (
		<TitledGroup title={t("suggestions.title")} hint={t("suggestions.hint")}>
			<View>
				{SUGGESTION_KINDS.map((kind) => (
					<Row key={kind} style={{ gap: SPACING.md }}>
						<AppIcon name={SUGGESTION_ICONS[kind]} colour={palette.mutedText} />
						<View style={{ flex: 1 }}>
							<SwitchField
								label={t(`suggestions.kind.${kind}`)}
								value={kinds.includes(kind)}
								onChange={() =>
									updateQuickOptions(store, { suggestionKinds: toggleItem(kinds, kind) })
								}
							/>
						</View>
					</Row>
				))}
			</View>
		</TitledGroup>
	);
}

export function ExcludedCategoriesField(): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const categories = useAppState((state) => state.categories);
	const excludedIds = useAppState((state) => state.quickOptions.excludedCategoryIds);

	if (categories.length === 0) return null;
	return (
		<TitledGroup title={t("drawOptions.excluded")} hint={t("drawOptions.excludedHint")}>
			<Row isWrapping>
				{categories.map(({ id, name }) => (
					<ChoiceChip
						key={id}
						role="checkbox"
						label={name}
						isSelected={excludedIds.includes(id)}
						style={{ flexGrow: 0 }}
						labelStyle={excludedIds.includes(id) && { textDecorationLine: "line-through" }}
						onPress={() =>
							updateQuickOptions(store, { excludedCategoryIds: toggleItem(excludedIds, id) })
						}
					/>
				))}
			</Row>
		</TitledGroup>
	);
}
