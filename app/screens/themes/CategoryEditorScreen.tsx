import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "@/app/navigation/routes";
import { StepperField } from "@/components/form/StepperField";
import { TextField, type TextFieldRef } from "@/components/form/TextField";
import { TurnDurationsField } from "@/components/form/TurnDurationsField";
import { FormLayout } from "@/components/layout/FormLayout";
import { IconButton } from "@/components/ui/buttons/IconButton";
import { Columns } from "@/components/ui/Columns";
import { useSheets } from "@/contexts/sheet-context";
import { useAppState, useAppStore } from "@/contexts/store-context";
import { findCategoryByName } from "@/domain/themes/theme-bank";
import { useForm } from "@/hooks/use-form";
import { useLayout } from "@/hooks/use-layout";
import { RANGES } from "@/models/limits";
import {
	BLANK_CATEGORY_INPUT,
	type Category,
	type CategoryInput,
	categoryInputSchema,
} from "@/models/theme";
import { deleteCategory, saveCategory } from "@/store/themes/theme-actions";

export function CategoryEditorScreen({
	route,
	navigation,
}: ScreenProps<"CategoryEditor">): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const { isTablet, isNarrow } = useLayout();
	const { showDialog } = useSheets();
	const ruleRef: TextFieldRef = useRef(null);
	const categories = useAppState((state) => state.categories);
	const category = categories.find(({ id }) => id === route.params.categoryId);
	const otherCategories = categories.filter((otherCategory) => otherCategory !== category);

	const form = useForm<CategoryInput, CategoryInput>({
		schema: categoryInputSchema.refine(({ name }) => !findCategoryByName(otherCategories, name), {
			path: ["name"],
			message: t("categories.duplicate"),
		}),
		initialValues: category ?? BLANK_CATEGORY_INPUT,
		onSubmit: (input) => {
			if (saveCategory(store, input, category)) navigation.goBack();
		},
	});
	const { name, rule, defaultDurationsSec, minPlayerCount } = form.values;

	function confirmDelete(storedCategory: Category): void {
		function deleteAndClose(): void {
			form.runWithoutConfirmation(navigation.goBack);
			deleteCategory(store, storedCategory.id);
		}
		showDialog({
			title: t("categories.deleteTitle"),
			body: t("categories.deleteBody", { name: storedCategory.name }),
			actions: [{ label: t("actions.delete"), variant: "destructive", onPress: deleteAndClose }],
		});
	}

	return (
		<FormLayout
			title={t(category ? "categories.edit" : "categories.new")}
			headerActions={
				category && (
					<IconButton
						icon="delete-outline"
						label={t("actions.delete")}
						onPress={() => confirmDelete(category)}
					/>
				)
			}
			form={form}
			isSingleColumn={isTablet}
		>
			<Columns
				isStacked={isTablet}
				first={
					<>
						<TextField
							label={t("categories.name")}
							value={name}
							error={form.getError("name")}
							onChangeText={(text) => form.updateValues({ name: text })}
							autoFocus={!category}
							nextRef={ruleRef}
						/>
						<TextField
							ref={ruleRef}
							label={t("categories.rule")}
							hint={t("categories.ruleHint")}
							value={rule}
							error={form.getError("rule")}
							onChangeText={(text) => form.updateValues({ rule: text })}
							multiline
						/>
					</>
				}
				second={
					<>
						<StepperField
							label={t("categories.minPlayers")}
							hint={t("categories.minPlayersHint")}
							value={minPlayerCount}
							range={RANGES.minPlayerCount}
							isCompact={isNarrow}
							onChange={(count) => form.updateValues({ minPlayerCount: count })}
						/>
						<TurnDurationsField
							title={t("categories.defaultDuration")}
							empty={{ label: t("card.none"), hint: t("categories.noDurationHint") }}
							durationsSec={defaultDurationsSec}
							onChange={(durationsSec) => form.updateValues({ defaultDurationsSec: durationsSec })}
						/>
					</>
				}
			/>
		</FormLayout>
	);
}
