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
import { CORNER, ICON_SIZE, SPACING } from "@/theme/tokens";
import { TYPE_SCALE } from "@/theme/type-scale";
import { ChoiceGrid } from "./ChoiceGrid";

interface OffenderPickerProps {
	match: Match;
	values: FoulValues;
	/** Per team. */
	columnCount: number;
	isLarge: boolean;
	onChange: (changes: Partial<FoulValues>) => void;
}

type TeamProps = OffenderPickerProps & { team: Team };

function TeamChoice({ match, team, values, isLarge, onChange }: TeamProps): ReactNode {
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
					flexDirection: "column",
					gap: SPACING.hair,
					paddingHorizontal: SPACING.xs,
					paddingVertical: SPACING.hair,
					borderRadius: CORNER.md,
				},
			]}
		>
			<AppText variant={isLarge ? "headlineLarge" : "titleSmall"} colour={colour} isCentred>
				{team.name}
			</AppText>
			{/* Beside the name, the check mark could wrap it and move the grid under the finger. */}
			<Row style={{ gap: SPACING.xs, minHeight: ICON_SIZE.xs }}>
				{isSelected && <AppIcon name="check-bold" colour={colour} size={ICON_SIZE.xs} />}
				<FoulDots
					foulTotal={foulTotal}
					foulThreshold={match.rules.foulThreshold}
					colour={colour}
					size={isLarge ? ICON_SIZE.xs : undefined}
				/>
			</Row>
		</Touchable>
	);
}

function PlayerChoice({
	match,
	team,
	playerName,
	values,
	isLarge,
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
			labelStyle={[
				isLarge && TYPE_SCALE.titleLarge,
				isExpelled && { color: palette.mutedText, textDecorationLine: "line-through" },
			]}
			onPress={() => onChange({ teamId: team.id, playerName: isSelected ? null : playerName })}
			style={{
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

function Roster({ rowCount, ...props }: TeamProps & { rowCount: number }): ReactNode {
	const { team, values, columnCount } = props;
	// An earlier foul can name a player who has since left the roster.
	const selectedNames = values.teamId === team.id && values.playerName ? [values.playerName] : [];
	const playerNames = [...new Set([...team.players, ...selectedNames])];
	return (
		<View style={{ flex: 1 }}>
			<ChoiceGrid
				columnCount={columnCount}
				minRowCount={rowCount}
				cells={playerNames.map((name) => <PlayerChoice key={name} {...props} playerName={name} />)}
			/>
		</View>
	);
}

/** Both teams above their rosters. Choosing a player also chooses their team. */
export function OffenderPicker(props: OffenderPickerProps): ReactNode {
	const { t } = useTranslation();
	const { teams } = props.match;
	const playerCount = Math.max(...teams.map(({ players }) => players.length));
	const rowCount = Math.ceil(playerCount / props.columnCount);
	return (
		<View
			role="radiogroup"
			aria-label={t("foul.teamOrPlayer")}
			style={{ flexGrow: props.isLarge ? 1 : 0, gap: SPACING.xs }}
		>
			<Row style={{ flexGrow: 1, alignItems: "stretch", gap: SPACING.md }}>
				{teams.map((team) => (
					<TeamChoice key={team.id} {...props} team={team} />
				))}
			</Row>
			<Row style={{ flexGrow: rowCount, alignItems: "stretch", gap: SPACING.md }}>
				{teams.map((team) => (
					<Roster key={team.id} {...props} team={team} rowCount={rowCount} />
				))}
			</Row>
		</View>
	);
}
