import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ChoiceChip } from "@/components/form/ChoiceChip";
import { FoulDots } from "@/components/results/scores/FoulDots";
import { AppIcon } from "@/components/ui/AppIcon";
import { Touchable } from "@/components/ui/buttons/Touchable";
import { Row } from "@/components/ui/Row";
import { AppText } from "@/components/ui/text/AppText";
import { formatFoulTotal } from "@/domain/play/foul-labels";
import { calculateFoulTotal, getPlayerRecord } from "@/domain/play/fouls";
import type { FoulValues } from "@/hooks/play/use-foul-form";
import { usePalette } from "@/hooks/use-palette";
import { useTeamFill } from "@/hooks/use-team-fill";
import type { Match } from "@/models/match";
import type { Team } from "@/models/team";
import { getTeamTextColour } from "@/theme/team-colours";
import { CONTROL_HEIGHT, CORNER, ICON_SIZE, SPACING } from "@/theme/tokens";
import { ChoiceGrid } from "./ChoiceGrid";

interface OffenderPickerProps {
	match: Match;
	values: FoulValues;
	/** Per team. */
	columnCount: number;
	cellHeight: number;
	onChange: (changes: Partial<FoulValues>) => void;
}

type TeamProps = OffenderPickerProps & { team: Team };

function TeamChoice({ match, team, values, cellHeight, onChange }: TeamProps): ReactNode {
	const { t } = useTranslation();
	const palette = usePalette();
	const isSelected = values.teamId === team.id;
	const isOpponentSelected = !isSelected && values.teamId !== undefined;
	const colour = isOpponentSelected ? palette.text : getTeamTextColour(team.colour);
	const foulTotal = calculateFoulTotal(match, team.id);
	return (
		<Touchable
			role="radio"
			aria-checked={isSelected}
			aria-label={team.name}
			accessibilityHint={formatFoulTotal(match.rules, foulTotal, t)}
			onPress={() => onChange({ teamId: team.id, playerName: null })}
			style={[
				useTeamFill(team.colour),
				isOpponentSelected && { backgroundColor: palette.raised },
				{
					flex: 1,
					minHeight: cellHeight,
					flexDirection: "column",
					gap: SPACING.hair,
					paddingHorizontal: SPACING.xs,
					paddingVertical: SPACING.hair,
					borderRadius: CORNER.md,
				},
			]}
		>
			<AppText
				variant={cellHeight > CONTROL_HEIGHT.regular ? "titleLarge" : "titleSmall"}
				colour={colour}
				isCentred
			>
				{team.name}
			</AppText>
			{/* Beside the name, the check mark could wrap it and move the grid under the finger. */}
			<Row style={{ gap: SPACING.xs, minHeight: ICON_SIZE.xs }}>
				{isSelected && <AppIcon name="check-bold" colour={colour} size={ICON_SIZE.xs} />}
				<FoulDots foulTotal={foulTotal} foulThreshold={match.rules.foulThreshold} colour={colour} />
			</Row>
		</Touchable>
	);
}

function PlayerChoice({
	match,
	team,
	playerName,
	values,
	cellHeight,
	onChange,
}: TeamProps & { playerName: string }): ReactNode {
	const { t } = useTranslation();
	const palette = usePalette();
	const { foulTotal, isExpelled } = getPlayerRecord(match, { teamId: team.id, playerName });
	const isSelected = values.teamId === team.id && values.playerName === playerName;
	const hasFoulMarks = foulTotal > 0 && !isExpelled;
	return (
		<ChoiceChip
			label={playerName}
			hint={isExpelled ? t("foul.expelledMark") : formatFoulTotal(match.rules, foulTotal, t)}
			isSelected={isSelected}
			labelStyle={isExpelled && { color: palette.mutedText, textDecorationLine: "line-through" }}
			onPress={() => onChange({ teamId: team.id, playerName: isSelected ? null : playerName })}
			style={{
				minHeight: cellHeight,
				flexWrap: "wrap",
				alignContent: "center",
				columnGap: SPACING.xs,
				rowGap: 0,
				paddingHorizontal: SPACING.hair,
			}}
		>
			{hasFoulMarks && (
				<FoulDots foulTotal={foulTotal} colour={palette.warning} size={SPACING.sm} />
			)}
		</ChoiceChip>
	);
}

function Roster(props: TeamProps): ReactNode {
	const { team, values, columnCount } = props;
	// An earlier foul can name a player who has since left the roster.
	const selectedNames = values.teamId === team.id && values.playerName ? [values.playerName] : [];
	const playerNames = [...new Set([...team.players, ...selectedNames])];
	return (
		<View style={{ flex: 1 }}>
			<ChoiceGrid
				columnCount={columnCount}
				cells={playerNames.map((name) => <PlayerChoice key={name} {...props} playerName={name} />)}
			/>
		</View>
	);
}

/** Both teams above their rosters. Choosing a player also chooses their team. */
export function OffenderPicker(props: OffenderPickerProps): ReactNode {
	const { t } = useTranslation();
	const { teams } = props.match;
	return (
		<View role="radiogroup" aria-label={t("foul.teamOrPlayer")} style={{ gap: SPACING.xs }}>
			<Row style={{ alignItems: "stretch", gap: SPACING.md }}>
				{teams.map((team) => (
					<TeamChoice key={team.id} {...props} team={team} />
				))}
			</Row>
			<Row style={{ alignItems: "flex-start", gap: SPACING.md }}>
				{teams.map((team) => (
					<Roster key={team.id} {...props} team={team} />
				))}
			</Row>
		</View>
	);
}
