import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "@/app/navigation/routes";
import { DateField } from "@/components/form/DateField";
import { TextField, type TextFieldRef } from "@/components/form/TextField";
import { FormLayout } from "@/components/layout/FormLayout";
import { CardBackPicker } from "@/components/programme/card-backs/CardBackPicker";
import { FormatFields } from "@/components/programme/setup/FormatFields";
import { MatchSheetFields } from "@/components/programme/setup/MatchSheetFields";
import {
	createDefaultSetup,
	createSetupSchema,
	toSetupValues,
} from "@/components/programme/setup/setup-form";
import { TeamFields } from "@/components/programme/setup/TeamFields";
import { Columns } from "@/components/ui/Columns";
import { useAppState, useAppStore } from "@/contexts/store-context";
import { useForm } from "@/hooks/use-form";
import type { MatchSetup } from "@/models/match";
import { createMatch, editMatchSetup } from "@/store/programme/match-actions";

export function MatchSetupScreen({ route, navigation }: ScreenProps<"MatchSetup">): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const firstTeamRef: TextFieldRef = useRef(null);
	const { matchId } = route.params;
	const match = useAppState((state) => (matchId ? state.matchesById[matchId] : undefined));
	const defaultCardBackId = useAppState((state) => state.settings.defaultCardBackId);

	function saveSetup(setup: MatchSetup): void {
		if (match) {
			editMatchSetup(store, match.id, setup);
			navigation.goBack();
		} else {
			navigation.replace("Match", { matchId: createMatch(store, setup) });
		}
	}

	const form = useForm({
		schema: createSetupSchema(t),
		initialValues: toSetupValues(match ?? createDefaultSetup(defaultCardBackId, t)),
		onSubmit: saveSetup,
	});
	const { values, updateValues } = form;

	return (
		<FormLayout
			title={t(match ? "setup.edit" : "matches.new")}
			form={form}
			buttons={[
				{
					label: t(match ? "actions.save" : "setup.generate"),
					icon: match ? "check" : "cards",
					variant: "filled",
					onPress: form.submit,
				},
			]}
		>
			<Columns
				first={
					<TextField
						label={t("setup.title")}
						value={values.title}
						error={form.getError("title")}
						onChangeText={(title) => updateValues({ title })}
						nextRef={firstTeamRef}
						selectTextOnFocus
					/>
				}
				second={<DateField date={values.date} onChange={(date) => updateValues({ date })} />}
			/>
			<Columns
				first={<TeamFields form={form} teamIndex={0} nameRef={firstTeamRef} />}
				second={<TeamFields form={form} teamIndex={1} />}
			/>
			<Columns
				first={
					<>
						{(!match || match.status === "draft") && (
							<FormatFields form={form} hasProgramme={match !== undefined} />
						)}
						<MatchSheetFields form={form} />
					</>
				}
				second={
					<CardBackPicker
						cardBackId={values.cardBackId}
						onChange={(cardBackId) => updateValues({ cardBackId })}
					/>
				}
			/>
		</FormLayout>
	);
}
