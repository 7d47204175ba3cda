import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ImprovisationFields } from "@/components/card/ImprovisationFields";
import { SelectField } from "@/components/form/SelectField";
import { TextField } from "@/components/form/TextField";
import { FormLayout } from "@/components/layout/FormLayout";
import { ActionButton } from "@/components/ui/ActionButton";
import { Columns } from "@/components/ui/Columns";
import { useAppState, useAppStore } from "@/contexts/store-context";
import { formatPeriodName } from "@/domain/format/labels";
import { findCard } from "@/domain/match/queries";
import { collapseWhitespace } from "@/domain/text";
import { type StackRoutes, useAppNavigation } from "@/hooks/use-app-navigation";
import { useForm } from "@/hooks/use-form";
import { type CardContent, cardContentSchema } from "@/models/card";
import type { Match } from "@/models/match";
import { addCard, drawCardDraft, editCard } from "@/store/programme-actions";

const BLANK_CONTENT: CardContent = {
	nature: "mixed",
	themeText: "",
	categoryName: null,
	players: 0,
	durationSec: 180,
	note: "",
};

export function CardEditorScreen({
	match,
	cardId,
	period,
}: StackRoutes["CardEditor"] & { match: Match }): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const navigation = useAppNavigation();
	const categories = useAppState((state) => state.categories);
	const card = cardId ? findCard(match, cardId) : undefined;

	function saveCard(input: CardContent): void {
		const content = { ...input, themeText: collapseWhitespace(input.themeText) };
		if (card) editCard(store, match.id, card.id, content);
		else addCard(store, match.id, content, period);
		navigation.goBack();
	}

	const form = useForm<CardContent, CardContent>({
		schema: cardContentSchema,
		initialValues: card ?? BLANK_CONTENT,
		onSubmit: saveCard,
	});
	const { values, updateValues } = form;
	// A card keeps the name of a category that has since been renamed or deleted.
	const categoryNames = new Set([null, ...categories.map(({ name }) => name), values.categoryName]);

	function drawTheme(): void {
		const draft = drawCardDraft(store, match, values.nature);
		if (draft) updateValues({ themeText: draft.themeText, categoryName: draft.categoryName });
	}

	return (
		<FormLayout
			title={t(card ? "programme.editCard" : "programme.newCard")}
			subtitle={formatPeriodName(match, period, t)}
			form={form}
		>
			<Columns
				first={
					<>
						<TextField
							label={t("card.theme")}
							value={values.themeText}
							error={form.getError("themeText")}
							onChangeText={(themeText) => updateValues({ themeText })}
							isParagraph
						/>
						<ActionButton icon="dice-multiple" label={t("home.drawTheme")} onPress={drawTheme} />
					</>
				}
				second={
					<>
						<SelectField
							label={t("card.category")}
							options={[...categoryNames].map((name) => ({
								value: name,
								label: name ?? t("card.noCategory"),
							}))}
							value={values.categoryName}
							onChange={(categoryName) => updateValues({ categoryName })}
						/>
						<ImprovisationFields options={values} onChange={updateValues} />
					</>
				}
			/>
			<TextField
				label={t("card.note")}
				hint={t("programme.noteHint")}
				value={values.note}
				error={form.getError("note")}
				onChangeText={(note) => updateValues({ note })}
				isParagraph
			/>
		</FormLayout>
	);
}
