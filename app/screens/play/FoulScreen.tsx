import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import type { StackRoutes } from "@/app/navigation/routes";
import { TextField } from "@/components/form/TextField";
import { FormLayout } from "@/components/layout/FormLayout";
import { FoulConsequence } from "@/components/play/fouls/FoulConsequence";
import { FoulFields } from "@/components/play/fouls/FoulFields";
import { FoulPeriodPicker } from "@/components/play/fouls/FoulPeriodPicker";
import { HeaderCountdown } from "@/components/play/fouls/HeaderCountdown";
import { PeriodStatus } from "@/components/play/period/PeriodStatus";
import { IconButton } from "@/components/ui/buttons/IconButton";
import { findMatchCountdown } from "@/domain/play/play";
import { useFoulForm } from "@/hooks/play/use-foul-form";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useLayout } from "@/hooks/use-layout";
import type { Match } from "@/models/match";

export function FoulScreen({ match, foulId }: StackRoutes["Foul"] & { match: Match }): ReactNode {
	const { t } = useTranslation();
	const navigation = useAppNavigation();
	const { isTwoColumn, isLandscape } = useLayout();
	const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
	const foul = match.fouls.find(({ id }) => id === foulId);
	const form = useFoulForm({ match, foul, scrollRef, onSubmitted: navigation.goBack });
	const [hasNoteField, setHasNoteField] = useState(Boolean(foul?.note));

	return (
		<FormLayout
			title={t(foul ? "foul.edit" : "foul.title")}
			subtitle={<PeriodStatus match={match} />}
			headerActions={
				<>
					{!hasNoteField && (
						<IconButton
							icon="note-edit-outline"
							label={t("foul.addNote")}
							onPress={() => setHasNoteField(true)}
						/>
					)}
					<HeaderCountdown countdown={findMatchCountdown(match)} />
				</>
			}
			showsCountdown
			form={form}
			scrollRef={scrollRef}
			aboveButtons={form.consequence !== "" && <FoulConsequence text={form.consequence} />}
			buttons={[{ ...form.submitAction, variant: "filled" }]}
		>
			{foul && match.currentPeriod > 1 && (
				<FoulPeriodPicker
					match={match}
					period={form.values.period}
					onChange={(period) => form.updateValues({ period })}
				/>
			)}
			<FoulFields
				match={match}
				form={form}
				arrangement={isTwoColumn && isLandscape ? "side_by_side" : "stacked"}
			/>
			{hasNoteField && (
				<TextField
					label={t("foul.note")}
					hint={t("foul.noteHint")}
					value={form.values.note}
					error={form.getError("note")}
					onChangeText={(note) => form.updateValues({ note })}
					autoFocus={!foul?.note}
					isParagraph
				/>
			)}
		</FormLayout>
	);
}
