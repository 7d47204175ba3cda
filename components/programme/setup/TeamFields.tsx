import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TextField, type TextFieldRef } from "@/components/form/TextField";
import { ActionButton } from "@/components/ui/ActionButton";
import { Row } from "@/components/ui/Row";
import { TitledGroup } from "@/components/ui/TitledGroup";
import { useSheets } from "@/contexts/sheet-context";
import { useAppState } from "@/contexts/store-context";
import { listEarlierTeams } from "@/domain/programme/match-list";
import { parseRoster } from "@/domain/programme/roster";
import type { Form } from "@/hooks/use-form";
import { SPACING } from "@/theme/tokens";
import { ColourPicker } from "./ColourPicker";
import { replaceTeam, type SetupValues, type TeamValues, toTeamValues } from "./setup-form";

interface TeamFieldsProps {
	form: Form<SetupValues>;
	teamIndex: 0 | 1;
	nameRef?: TextFieldRef;
}

export function TeamFields({ form, teamIndex, nameRef }: TeamFieldsProps): ReactNode {
	const { t } = useTranslation();
	const { showMenu } = useSheets();
	const rosterRef: TextFieldRef = useRef(null);
	const matchesById = useAppState((state) => state.matchesById);
	const team = form.values.teams[teamIndex];
	const teamNumber = teamIndex + 1;
	const playerCount = parseRoster(team.players).length;

	function updateTeam(changes: Partial<TeamValues>): void {
		form.updateValues({
			teams: replaceTeam(form.values.teams, teamIndex, { ...team, ...changes }),
		});
	}

	function showEarlierTeams(): void {
		const items = listEarlierTeams(matchesById)
			.map(toTeamValues)
			.map((earlierTeam) => ({
				label: earlierTeam.name,
				details: earlierTeam.players,
				colour: earlierTeam.colour,
				onPress: () => updateTeam(earlierTeam),
			}));
		showMenu({ title: t("setup.earlierTeams"), items });
	}

	return (
		<TitledGroup
			title={t("setup.team", { teamNumber })}
			action={
				Object.keys(matchesById).length > 0 && (
					<ActionButton
						variant="text"
						icon="history"
						accessibleName={t("actions.choose", {
							name: t("setup.team", { teamNumber }),
							value: t("setup.earlierTeams"),
						})}
						label={t("setup.earlierTeams")}
						onPress={showEarlierTeams}
					/>
				)
			}
		>
			<Row style={{ alignItems: "flex-start", gap: SPACING.md }}>
				<View style={{ flex: 1 }}>
					<TextField
						ref={nameRef}
						nextRef={rosterRef}
						label={t("setup.teamName", { teamNumber })}
						value={team.name}
						error={form.getError(`teams.${teamIndex}.name`)}
						onChangeText={(name) => updateTeam({ name })}
						autoCapitalize="words"
						selectTextOnFocus
					/>
				</View>
				<ColourPicker
					label={t("setup.teamColour", { teamNumber })}
					colour={team.colour}
					onChange={(colour) => updateTeam({ colour })}
				/>
			</Row>
			<TextField
				ref={rosterRef}
				label={t("setup.roster", { teamNumber })}
				hint={
					playerCount === 0 ? t("setup.rosterHint") : t("setup.playerCount", { count: playerCount })
				}
				value={team.players}
				error={form.getError(`teams.${teamIndex}.players`)}
				onChangeText={(players) => updateTeam({ players })}
				autoCapitalize="words"
				autoCorrect={false}
				multiline
			/>
		</TitledGroup>
	);
}
