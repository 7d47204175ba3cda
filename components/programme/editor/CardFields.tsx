import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SegmentedControl } from "@/components/form/SegmentedControl";
import { SelectField } from "@/components/form/SelectField";
import { SwitchField } from "@/components/form/SwitchField";
import { TurnDurationsField } from "@/components/form/TurnDurationsField";
import { ActionButton } from "@/components/ui/buttons/ActionButton";
import { useAppState } from "@/contexts/store-context";
import { formatDurations } from "@/domain/labels";
import { hasDurations, setCategory, setDurations } from "@/domain/programme/card-content";
import { findCardCategory } from "@/domain/themes/card-category";
import type { Form } from "@/hooks/use-form";
import type { CardContent } from "@/models/card";
import { natureSchema } from "@/models/fields";
import { NoteField } from "./NoteField";
import { PlayersField } from "./PlayersField";

/** Every field of a card but its theme. */
export function CardFields({ form }: { form: Form<CardContent> }): ReactNode {
	const { t } = useTranslation();
	const categories = useAppState((state) => state.categories);
	const { values, updateValues } = form;
	const category = findCardCategory(categories, values);
	const defaultDurationsSec = category?.defaultDurationsSec ?? [];
	const isCompared = values.nature === "compared";
	// A card keeps the name of a category that has since been renamed or deleted.
	const categoryNames = new Set([null, ...categories.map(({ name }) => name), values.categoryName]);

	return (
		<>
			<SegmentedControl
				label={t("card.natureLabel")}
				options={natureSchema.options}
				value={values.nature}
				formatOption={(nature) => t(`card.nature.${nature}`)}
				onChange={(nature) => updateValues({ nature })}
			/>
			<SelectField
				label={t("card.category")}
				options={[...categoryNames].map((name) => ({
					value: name,
					label: name ?? t("card.noCategory"),
				}))}
				value={values.categoryName}
				onChange={(name) => updateValues(setCategory(values, name, categories))}
			/>
			<PlayersField form={form} category={category} />
			<TurnDurationsField
				title={t("card.duration")}
				details={isCompared ? t("cardEditor.forEachTeam") : undefined}
				empty={{ label: t("card.untimed"), hint: t("cardEditor.untimedHint") }}
				durationsSec={values.durationsSec}
				onChange={(durationsSec) => updateValues(setDurations(values, durationsSec))}
			/>
			{defaultDurationsSec.length > 0 && !hasDurations(values, defaultDurationsSec) && (
				<ActionButton
					variant="text"
					icon="restore"
					label={t("cardEditor.useDefault", { durations: formatDurations(defaultDurationsSec) })}
					onPress={() => updateValues(setDurations(values, defaultDurationsSec))}
				/>
			)}
			{isCompared && values.durationsSec.length > 1 && (
				<SwitchField
					label={t("cardEditor.alternate")}
					hint={t(values.alternatesTeams ? "cardEditor.alternateOn" : "cardEditor.alternateOff")}
					value={values.alternatesTeams}
					onChange={(alternatesTeams) => updateValues({ alternatesTeams })}
				/>
			)}
			<NoteField form={form} />
		</>
	);
}
