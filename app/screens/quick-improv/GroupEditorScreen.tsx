import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import * as z from "zod";
import type { ScreenProps } from "@/app/navigation/routes";
import { RosterField } from "@/components/form/RosterField";
import { createRosterSchema } from "@/components/form/roster-schema";
import { TextField } from "@/components/form/TextField";
import { FormLayout } from "@/components/layout/FormLayout";
import { Panel } from "@/components/ui/Panel";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { useAppState, useAppStore } from "@/contexts/store-context";
import { createDistinctName, includesName } from "@/domain/distinct-name";
import { createRosterDraft, type RosterDraft } from "@/domain/roster";
import { useForm } from "@/hooks/use-form";
import { MAX_COUNT, MAX_TEXT_LENGTH } from "@/models/limits";
import { groupNameSchema } from "@/models/player-group";
import { savePlayerGroup } from "@/store/quick-improv/group-actions";
import { SPACING } from "@/theme/tokens";

interface GroupValues {
	name: string;
	roster: RosterDraft;
}

/** A new group opens with its input ready for a pasted list. */
const NEW_ROSTER: RosterDraft = {
	...createRosterDraft([]),
	input: { text: "", renamedName: null },
};

function createGroupSchema(otherNames: string[], t: TFunction): z.ZodType<GroupValues> {
	return z.object({
		name: groupNameSchema.refine((name) => !includesName(otherNames, name), t("groups.nameTaken")),
		roster: createRosterSchema(MAX_COUNT.playersPerGroup, t),
	});
}

export function GroupEditorScreen({ route, navigation }: ScreenProps<"GroupEditor">): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const groups = useAppState((state) => state.playerGroups);
	const group = groups.find(({ id }) => id === route.params.groupId);
	const otherNames = groups.filter((other) => other !== group).map(({ name }) => name);

	const form = useForm<GroupValues, GroupValues>({
		schema: createGroupSchema(otherNames, t),
		initialValues: group
			? { name: group.name, roster: createRosterDraft(group.playerNames) }
			: {
					name: createDistinctName(t("groups.defaultName"), otherNames, MAX_TEXT_LENGTH.groupName),
					roster: NEW_ROSTER,
				},
		onSubmit: ({ name, roster }) => {
			savePlayerGroup(
				store,
				{ name, playerNames: roster.names, renames: roster.renames },
				group?.id,
			);
			navigation.goBack();
		},
	});
	const playerCount = form.values.roster.names.length;

	return (
		<FormLayout title={t(group ? "groups.editTitle" : "groups.new")} form={form} isSingleColumn>
			<TextField
				label={t("groups.name")}
				value={form.values.name}
				error={form.getError("name")}
				onChangeText={(name) => form.updateValues({ name })}
				selectTextOnFocus={!group}
			/>
			<Panel style={{ padding: SPACING.md }}>
				{playerCount > 0 && (
					<SectionHeader
						title={t("groups.peopleCount", { count: playerCount })}
						details={t("groups.editHint")}
					/>
				)}
				<RosterField
					label={t("groups.people")}
					draft={form.values.roster}
					error={form.getError("roster")}
					onChange={(roster) => form.updateValues({ roster })}
				/>
			</Panel>
		</FormLayout>
	);
}
