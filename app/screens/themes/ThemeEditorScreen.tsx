import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "@/app/navigation/routes";
import { FieldMessage } from "@/components/form/FieldMessage";
import { SwitchField } from "@/components/form/SwitchField";
import { FormLayout } from "@/components/layout/FormLayout";
import { CardSurface } from "@/components/programme/card/CardSurface";
import { CardThemeInput } from "@/components/programme/card/CardThemeInput";
import { CategoryField } from "@/components/themes/CategoryField";
import { IconButton } from "@/components/ui/buttons/IconButton";
import { Columns } from "@/components/ui/Columns";
import { useAppState, useAppStore } from "@/contexts/store-context";
import { findThemeByText } from "@/domain/themes/theme-bank";
import { useForm } from "@/hooks/use-form";
import { useLayout } from "@/hooks/use-layout";
import { type ThemeInput, themeInputSchema } from "@/models/theme";
import { showNotice } from "@/store/notices";
import { deleteThemes, saveTheme } from "@/store/themes/theme-actions";

/** In landscape, the keyboard would cover the error under a card this tall. */
const PORTRAIT_TABLET_CARD_HEIGHT = 320;

export function ThemeEditorScreen({ route, navigation }: ScreenProps<"ThemeEditor">): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const { isTablet, isLandscape } = useLayout();
	const themes = useAppState((state) => state.themes);
	const theme = themes.find(({ id }) => id === route.params.themeId);
	const [addsAnother, setAddsAnother] = useState(false);

	function isUnique({ text }: ThemeInput): boolean {
		const duplicate = findThemeByText(themes, text);
		return duplicate === undefined || duplicate === theme;
	}

	const form = useForm<ThemeInput, ThemeInput>({
		schema: themeInputSchema.refine(isUnique, { path: ["text"], message: t("themes.duplicate") }),
		initialValues: theme ?? {
			text: route.params.text ?? "",
			categoryId: route.params.categoryId ?? null,
		},
		hasChanges: theme ? undefined : ({ text }) => text.trim() !== "",
		onSubmit: (input, updateValues) => {
			if (!saveTheme(store, input, theme)) return;
			if (!addsAnother) return navigation.goBack();
			updateValues({ text: "" });
			showNotice(store, { messages: [{ key: "themes.added" }] });
		},
	});
	const hint = t("themes.textHint");
	const error = form.getError("text");

	function deleteTheme(themeId: string): void {
		form.runWithoutConfirmation(navigation.goBack);
		deleteThemes(store, new Set([themeId]));
	}

	return (
		<FormLayout
			title={t(theme ? "themes.edit" : "themes.new")}
			headerActions={
				theme && (
					<IconButton
						icon="delete-outline"
						label={t("actions.delete")}
						onPress={() => deleteTheme(theme.id)}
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
						<CardSurface
							style={isTablet && !isLandscape && { minHeight: PORTRAIT_TABLET_CARD_HEIGHT }}
						>
							<CardThemeInput
								value={form.values.text}
								accessibilityHint={error ?? hint}
								onChangeText={(text) => form.updateValues({ text })}
								autoFocus={!theme}
								submitBehavior="submit"
								onSubmitEditing={form.submit}
							/>
						</CardSurface>
						<FieldMessage hint={hint} error={error} />
					</>
				}
				second={
					<>
						<CategoryField
							categoryId={form.values.categoryId}
							nullOption="none"
							onChange={(categoryId) => form.updateValues({ categoryId })}
						/>
						{!theme && (
							<SwitchField
								label={t("themes.addAnother")}
								value={addsAnother}
								onChange={setAddsAnother}
							/>
						)}
					</>
				}
			/>
		</FormLayout>
	);
}
