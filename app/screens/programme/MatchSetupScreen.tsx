import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import type { ScreenProps } from "@/app/navigation/routes";
import { DateField } from "@/components/form/DateField";
import { TextField } from "@/components/form/TextField";
import { FormLayout } from "@/components/layout/FormLayout";
import { CardBackPicker } from "@/components/programme/card-backs/CardBackPicker";
import { FormatFields } from "@/components/programme/setup/FormatFields";
import { MoreFields } from "@/components/programme/setup/MoreFields";
import {
	createDefaultSetup,
	createSetupSchema,
	importRoster,
	type SetupSubmission,
	toSetupValues,
} from "@/components/programme/setup/setup-form";
import { TeamCard } from "@/components/programme/setup/TeamCard";
import type { RowButton } from "@/components/ui/buttons/ButtonRow";
import { Columns } from "@/components/ui/Columns";
import { Row } from "@/components/ui/Row";
import { useAppState, useAppStore } from "@/contexts/store-context";
import { useForm } from "@/hooks/use-form";
import { useLayout } from "@/hooks/use-layout";
import { applySetup, createMatch } from "@/store/programme/match-actions";
import { updateSettings } from "@/store/settings/settings-actions";

const MIN_TITLE_WIDTH = 136;

export function MatchSetupScreen({ route, navigation }: ScreenProps<"MatchSetup">): ReactNode {
	const { t } = useTranslation();
	const { fontScale } = useWindowDimensions();
	const store = useAppStore();
	const isFocused = useIsFocused();
	const { isTwoColumn, isLandscape } = useLayout();
	const { matchId, importedRoster } = route.params;
	const match = useAppState((state) => (matchId ? state.matchesById[matchId] : undefined));
	const isDraft = match === undefined || match.status === "draft";
	const settings = useAppState((state) => state.settings);
	const [initialValues] = useState(() =>
		toSetupValues(match ?? createDefaultSetup(settings, t), settings),
	);

	function saveFormatDefaults({
		setup: { periodDurationSec },
		freeCardShare,
	}: SetupSubmission): void {
		const isNewDuration = periodDurationSec !== initialValues.periodDurationSec;
		updateSettings(store, { freeCardShare, ...(isNewDuration && { periodDurationSec }) });
	}

	function saveSetup(submission: SetupSubmission): void {
		saveFormatDefaults(submission);
		if (match) {
			applySetup(store, match.id, submission.setup, submission.renames);
			navigation.goBack();
		} else {
			navigation.replace("Match", { matchId: createMatch(store, submission.setup) });
		}
	}

	function openCardImport(submission: SetupSubmission): void {
		saveFormatDefaults(submission);
		navigation.navigate("Import", { kind: "cards", setup: submission.setup });
	}

	const form = useForm({
		schema: createSetupSchema(t),
		initialValues,
		// The card import covers this screen, and removes it once it has created the match.
		hasChanges: (values) => isFocused && JSON.stringify(values) !== JSON.stringify(initialValues),
		onSubmit: saveSetup,
	});
	const { values, updateValues } = form;

	const applyImportedRoster = useEffectEvent((roster: NonNullable<typeof importedRoster>) =>
		updateValues({ teams: importRoster(values.teams, roster.teamIndex, roster) }),
	);
	useEffect(() => {
		if (importedRoster) applyImportedRoster(importedRoster);
	}, [importedRoster]);

	const newMatchButtons: RowButton[] = [
		{
			label: t("setup.myCards"),
			icon: "clipboard-text-outline",
			onPress: () => form.submitTo(openCardImport),
		},
		{ label: t("setup.generate"), variant: "filled", onPress: form.submit },
	];

	return (
		<FormLayout
			title={t(match ? "setup.edit" : "matches.new")}
			form={form}
			isSingleColumn={!isLandscape}
			buttons={match ? undefined : newMatchButtons}
		>
			<Row isWrapping style={{ alignItems: "flex-start" }}>
				<View style={{ flexGrow: 1, flexBasis: MIN_TITLE_WIDTH * fontScale }}>
					<TextField
						label={t("setup.title")}
						value={values.title}
						error={form.getError("title")}
						onChangeText={(title) => updateValues({ title })}
						returnKeyType="done"
						selectTextOnFocus
					/>
				</View>
				<DateField date={values.date} onChange={(date) => updateValues({ date })} />
			</Row>
			<Columns
				first={<TeamCard form={form} teamIndex={0} />}
				second={<TeamCard form={form} teamIndex={1} />}
			/>
			<Columns
				isStacked={!isLandscape}
				first={
					<>
						<FormatFields form={form} match={match} />
						<MoreFields form={form} isDraft={isDraft} />
					</>
				}
				second={
					isTwoColumn && (
						<CardBackPicker
							cardBackId={values.cardBackId}
							onChange={(cardBackId) => updateValues({ cardBackId })}
						/>
					)
				}
			/>
		</FormLayout>
	);
}
