import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { StackRoutes } from "@/app/navigation/routes";
import { SwitchField } from "@/components/form/SwitchField";
import { TextField } from "@/components/form/TextField";
import { FormLayout } from "@/components/layout/FormLayout";
import { FoulPeriodPicker } from "@/components/play/fouls/FoulPeriodPicker";
import { FoulTypePicker } from "@/components/play/fouls/FoulTypePicker";
import { HeaderCountdown } from "@/components/play/fouls/HeaderCountdown";
import { OffenderPicker } from "@/components/play/fouls/OffenderPicker";
import { Columns } from "@/components/ui/Columns";
import { useAppStore } from "@/contexts/store-context";
import { formatPeriodName } from "@/domain/labels";
import { findMatchCountdown } from "@/domain/play/play";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useForm } from "@/hooks/use-form";
import { type FoulCorrection, foulCorrectionSchema, MAJOR_FOUL_TYPES } from "@/models/foul";
import type { Match } from "@/models/match";
import { editFoul, recordFoul } from "@/store/play/foul-actions";

/** The team and the type are unset until the referee chooses them. */
type FoulValues = Partial<FoulCorrection> & Omit<FoulCorrection, "teamId" | "type">;

const BLANK_FOUL = { playerName: null, isMajor: false, note: "" };

export function FoulScreen({ match, foulId }: StackRoutes["Foul"] & { match: Match }): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const navigation = useAppNavigation();
	const foul = match.fouls.find(({ id }) => id === foulId);
	const { majorFoulsOn } = match.rules;

	const form = useForm<FoulValues, FoulCorrection>({
		schema: foulCorrectionSchema,
		initialValues: foul ?? { ...BLANK_FOUL, period: match.currentPeriod },
		// A countdown may be running, so only a typed note requires the discard confirmation.
		hasChanges: foul ? undefined : ({ note }) => note !== "",
		onSubmit: (input) => {
			if (foul) editFoul(store, match.id, foul.id, input);
			else recordFoul(store, match.id, input);
			navigation.goBack();
		},
	});
	const { values, updateValues } = form;

	return (
		<FormLayout
			title={t(foul ? "foul.edit" : "foul.title")}
			subtitle={formatPeriodName(match, values.period, t)}
			headerActions={<HeaderCountdown countdown={findMatchCountdown(match)} />}
			showsCountdown
			form={form}
			buttons={[
				{
					label: t(foul ? "actions.save" : "foul.record"),
					icon: "bullhorn",
					variant: "filled",
					onPress: form.submit,
				},
			]}
		>
			{foul && match.currentPeriod > 1 && (
				<FoulPeriodPicker
					match={match}
					period={values.period}
					onChange={(period) => updateValues({ period })}
				/>
			)}
			<Columns
				first={
					<OffenderPicker
						match={match}
						offender={values}
						error={form.getError("teamId") && t("foul.teamRequired")}
						onChange={updateValues}
					/>
				}
				second={
					<>
						<FoulTypePicker
							type={values.type}
							error={form.getError("type") && t("foul.typeRequired")}
							onChange={(type) => updateValues({ type, isMajor: MAJOR_FOUL_TYPES.includes(type) })}
						/>
						{majorFoulsOn && (
							<SwitchField
								label={t("foul.major")}
								hint={t("foul.majorHint")}
								value={values.isMajor}
								onChange={(isMajor) => updateValues({ isMajor })}
							/>
						)}
						<TextField
							label={t("foul.note")}
							hint={t("foul.noteHint")}
							value={values.note}
							error={form.getError("note")}
							onChangeText={(note) => updateValues({ note })}
							isParagraph
						/>
					</>
				}
			/>
		</FormLayout>
	);
}
