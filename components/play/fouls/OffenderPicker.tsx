import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ChoiceChip } from "@/components/form/ChoiceChip";
import { FieldMessage } from "@/components/form/FieldMessage";
import { AppIcon } from "@/components/ui/AppIcon";
import { AppText } from "@/components/ui/AppText";
import { Row } from "@/components/ui/Row";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Touchable } from "@/components/ui/Touchable";
import { calculateScores, type TeamScore } from "@/domain/results/scores";
import { useLayout } from "@/hooks/use-layout";
import { useTeamFill } from "@/hooks/use-team-fill";
import type { Match } from "@/models/match";
import type { Team } from "@/models/team";
import { getTeamTextColour } from "@/theme/team-colours";
import { CONTROL_HEIGHT, CORNER, SPACING } from "@/theme/tokens";

interface Offender {
	teamId?: string;
	playerName: string | null;
}

interface OffenderProps {
	offender: Offender;
	onChange: (offender: Offender) => void;
}

function TeamOption({
	score: { team, foulTotal },
	offender,
	onChange,
}: OffenderProps & { score: TeamScore }): ReactNode {
	const { t } = useTranslation();
	const { isTablet } = useLayout();
	const isSelected = offender.teamId === team.id;
	const colour = getTeamTextColour(team.colour);
	return (
		<Touchable
			role="radio"
			aria-checked={isSelected}
			aria-label={team.name}
			onPress={() =>
				onChange({ teamId: team.id, playerName: isSelected ? offender.playerName : null })
			}
			style={[
				useTeamFill(team.colour),
				{
					flex: 1,
					minHeight: isTablet ? 2 * CONTROL_HEIGHT.tile : CONTROL_HEIGHT.row,
					borderRadius: CORNER.lg,
					padding: isTablet ? SPACING.md : SPACING.sm,
				},
			]}
		>
			<AppIcon name={isSelected ? "check-circle" : "circle-outline"} colour={colour} />
			<View style={{ flex: 1 }}>
				<AppText variant={isTablet ? "headlineMedium" : "titleSmall"} colour={colour}>
					{team.name}
				</AppText>
				<AppText variant="bodyMedium" colour={colour}>
					{t("match.foulCount", { count: foulTotal })}
				</AppText>
			</View>
		</Touchable>
	);
}

function PlayerOptions({ team, offender, onChange }: OffenderProps & { team: Team }): ReactNode {
	const { isTablet } = useLayout();
	const selectedName = offender.teamId === team.id ? offender.playerName : null;
	// An earlier foul can name a player who has since left the roster.
	const playerNames = new Set([...team.players, ...(selectedName ? [selectedName] : [])]);
	return (
		<Row
			isWrapping
			style={{
				flex: 1,
				gap: isTablet ? SPACING.sm : SPACING.xs,
				marginTop: isTablet ? SPACING.xs : 0,
			}}
		>
			{[...playerNames].map((name) => (
				<ChoiceChip
					key={name}
					style={{
						minWidth: "45%",
						minHeight: isTablet ? CONTROL_HEIGHT.tile : CONTROL_HEIGHT.regular,
					}}
					label={name}
					isSelected={name === selectedName}
					onPress={() =>
						onChange({ teamId: team.id, playerName: name === selectedName ? null : name })
					}
				/>
			))}
		</Row>
	);
}

/** Both teams above their rosters. Choosing a player also chooses their team. */
export function OffenderPicker({
	match,
	error,
	...offenderProps
}: OffenderProps & { match: Match; error?: string }): ReactNode {
	const { t } = useTranslation();
	const hasPlayers = match.teams.some((team) => team.players.length > 0);
	return (
		<View style={{ gap: SPACING.xs }}>
			<SectionHeader title={t(hasPlayers ? "foul.teamOrPlayer" : "foul.team")} />
			<Row style={{ alignItems: "stretch", gap: SPACING.md }}>
				{calculateScores(match).map((score) => (
					<TeamOption key={score.team.id} score={score} {...offenderProps} />
				))}
			</Row>
			<Row style={{ alignItems: "flex-start", gap: SPACING.md }}>
				{match.teams.map((team) => (
					<PlayerOptions key={team.id} team={team} {...offenderProps} />
				))}
			</Row>
			<FieldMessage error={error} />
		</View>
	);
}
