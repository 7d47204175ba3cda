import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FieldMessage } from "@/components/form/FieldMessage";
import { RosterField } from "@/components/form/RosterField";
import { IconButton } from "@/components/ui/buttons/IconButton";
import { PressGuard } from "@/components/ui/PressGuard";
import { Row } from "@/components/ui/Row";
import { useAppStore } from "@/contexts/store-context";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import type { Form } from "@/hooks/use-form";
import { usePalette } from "@/hooks/use-palette";
import { useTeamFill } from "@/hooks/use-team-fill";
import type { TeamInput } from "@/models/team";
import { showNotice } from "@/store/notices";
import { getTeamTextColour, TEAM_COLOURS } from "@/theme/team-colours";
import { CORNER, SPACING } from "@/theme/tokens";
import { ColourPicker } from "./ColourPicker";
import { EarlierTeamsButton } from "./EarlierTeamsButton";
import {
	getOtherTeam,
	type SetupValues,
	swapColours,
	type TeamIndex,
	type TeamValues,
	toTeamValues,
	updateTeam,
} from "./setup-form";
import { TeamNameInput } from "./TeamNameInput";

interface TeamCardProps {
	form: Form<SetupValues>;
	teamIndex: TeamIndex;
}

export function TeamCard({ form, teamIndex }: TeamCardProps): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const palette = usePalette();
	const navigation = useAppNavigation();
	const [isPickingColour, setIsPickingColour] = useState(false);
	const { teams } = form.values;
	const team = teams[teamIndex];
	const otherTeam = getOtherTeam(teams, teamIndex);
	const teamNumber = teamIndex + 1;
	const textColour = getTeamTextColour(team.colour);
	const colourLabel = t("setup.teamColour", { teamNumber });
	const colourName = TEAM_COLOURS.find(({ fill }) => fill === team.colour)?.name;
	const nameError = form.getError(`teams.${teamIndex}.name`);

	function changeTeam(changes: Partial<TeamValues>): void {
		form.updateValues({ teams: updateTeam(teams, teamIndex, changes) });
	}

	function selectColour(colour: string): void {
		if (colour === otherTeam.colour) form.updateValues({ teams: swapColours(teams) });
		else changeTeam({ colour });
		setIsPickingColour(false);
	}

	function selectEarlierTeam(earlierTeam: TeamInput): void {
		changeTeam(toTeamValues(earlierTeam));
		if (earlierTeam.colour !== otherTeam.colour) return;
		showNotice(store, { messages: [{ key: "setup.colourTaken" }] });
	}

	return (
		<View style={{ flexGrow: 1, borderRadius: CORNER.lg, backgroundColor: palette.raised }}>
			<Row
				style={[
					useTeamFill(team.colour),
					{
						gap: 0,
						paddingLeft: SPACING.lg,
						paddingRight: SPACING.xs,
						borderTopLeftRadius: CORNER.lg,
						borderTopRightRadius: CORNER.lg,
					},
				]}
			>
				<TeamNameInput
					label={t("setup.teamName", { teamNumber })}
					name={team.name}
					error={nameError}
					textColour={textColour}
					onChange={(name) => changeTeam({ name })}
				/>
				<IconButton
					icon={isPickingColour ? "chevron-up" : "palette-outline"}
					label={t("actions.choose", {
						name: colourLabel,
						value: colourName ? t(`setup.colours.${colourName}`) : team.colour,
					})}
					colour={textColour}
					onPress={() => setIsPickingColour(!isPickingColour)}
				/>
				<EarlierTeamsButton
					teamNumber={teamNumber}
					colour={textColour}
					onSelect={selectEarlierTeam}
				/>
			</Row>
			{nameError !== undefined && (
				<View style={{ paddingTop: SPACING.sm, paddingHorizontal: SPACING.xs }}>
					<FieldMessage error={nameError} />
				</View>
			)}
			<PressGuard contentId={isPickingColour} style={{ gap: SPACING.sm, padding: SPACING.md }}>
				{isPickingColour && (
					<ColourPicker
						label={colourLabel}
						colour={team.colour}
						otherTeamColour={otherTeam.colour}
						onChange={selectColour}
					/>
				)}
				<RosterField
					label={t("setup.roster", { teamNumber })}
					draft={team.roster}
					error={form.getError(`teams.${teamIndex}.roster`)}
					onChange={(roster) => changeTeam({ roster })}
					onImport={() => navigation.navigate("Import", { kind: "roster", teamIndex })}
				/>
			</PressGuard>
		</View>
	);
}
