import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SelectField } from "@/components/form/SelectField";
import { TextField } from "@/components/form/TextField";
import { ActionButton } from "@/components/ui/ActionButton";
import { useAppState, useAppStore } from "@/contexts/store-context";
import { createTiming } from "@/domain/timer/turns";
import type { Form } from "@/hooks/use-form";
import type { CardContent } from "@/models/card";
import { DEFAULT_DURATION_SEC } from "@/models/card";
import type { Match } from "@/models/match";
import { drawCardDraft } from "@/store/programme/programme-actions";
import { ImprovisationFields } from "./ImprovisationFields";

export function CardFields({ match, form }: { match: Match; form: Form<CardContent> }): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const categories = useAppState((state) => state.categories);
	const { values, updateValues, getError } = form;
	// A card keeps the name of a category that has since been renamed or deleted.
	const categoryNames = new Set([null, ...categories.map(({ name }) => name), values.categoryName]);

	function drawTheme(): void {
		const draft = drawCardDraft(store, match, values.nature);
		if (draft) updateValues({ themeText: draft.themeText, categoryName: draft.categoryName });
	}

	return (
		<>
			<TextField
				label={t("card.theme")}
				value={values.themeText}
				error={getError("themeText")}
				onChangeText={(themeText) => updateValues({ themeText })}
				isParagraph
			/>
			<ActionButton icon="dice-multiple" label={t("home.drawTheme")} onPress={drawTheme} />
			<SelectField
				label={t("card.category")}
				options={[...categoryNames].map((name) => ({
					value: name,
					label: name ?? t("card.noCategory"),
				}))}
				value={values.categoryName}
				onChange={(categoryName) => updateValues({ categoryName })}
			/>
			<ImprovisationFields
				options={{ ...values, durationSec: values.durationsSec[0] ?? DEFAULT_DURATION_SEC }}
				onChange={({ durationSec, ...changes }) =>
					updateValues(durationSec ? createTiming([durationSec]) : changes)
				}
			/>
			<TextField
				label={t("card.note")}
				hint={t("programme.noteHint")}
				value={values.note}
				error={getError("note")}
				onChangeText={(note) => updateValues({ note })}
				isParagraph
			/>
		</>
	);
}
