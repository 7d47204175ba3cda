import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppIcon } from "@/components/ui/AppIcon";
import { ActionButton } from "@/components/ui/buttons/ActionButton";
import { ColourMark } from "@/components/ui/ColourMark";
import { ListHeader } from "@/components/ui/lists/ListHeader";
import { Row } from "@/components/ui/Row";
import { AppText } from "@/components/ui/text/AppText";
import {
	type PlayerOrder,
	type PlayerTotals,
	sortPlayers,
} from "@/domain/results/season/player-totals";
import type { Season } from "@/domain/results/season/seasons";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useLayout } from "@/hooks/use-layout";
import { usePalette } from "@/hooks/use-palette";
import { CONTROL_HEIGHT, ICON_SIZE, SPACING, STROKE } from "@/theme/tokens";

const LEADER_COUNT = { phone: 3, tabletLandscape: 5, tabletPortrait: 8 };
/** A higher count is a number and one icon. */
const MAX_STAR_ICON_COUNT = 5;

function StarCount({ player: { starCount } }: { player: PlayerTotals }): ReactNode {
	const { t } = useTranslation();
	const palette = usePalette();
	const iconCount = starCount > MAX_STAR_ICON_COUNT ? 1 : starCount;
	const iconNumbers = Array.from({ length: iconCount }, (_value, index) => index + 1);
	return (
		<Row
			role="img"
			aria-label={t("season.starCount", { count: starCount })}
			style={{ gap: SPACING.hair }}
		>
			{iconCount < starCount && <AppText variant="titleSmall">{starCount}</AppText>}
			{iconNumbers.map((iconNumber) => (
				<AppIcon key={iconNumber} name="star" colour={palette.warning} size={ICON_SIZE.sm} />
			))}
		</Row>
	);
}

function FoulCount({ player }: { player: PlayerTotals }): ReactNode {
	const { t } = useTranslation();
	const palette = usePalette();
	return (
		<View style={{ alignItems: "flex-end" }}>
			<AppText variant="titleSmall">{t("match.foulCount", { count: player.foulCount })}</AppText>
			{player.expulsionCount > 0 && (
				<AppText variant="bodyMedium" colour={palette.error}>
					{t("season.expulsionCount", { count: player.expulsionCount })}
				</AppText>
			)}
		</View>
	);
}

function LeaderRow({ player, order }: { player: PlayerTotals; order: PlayerOrder }): ReactNode {
	const palette = usePalette();
	return (
		<Row
			accessible
			style={{
				minHeight: CONTROL_HEIGHT.regular,
				paddingVertical: SPACING.sm,
				gap: SPACING.md,
				borderBottomWidth: STROKE.hairline,
				borderColor: palette.divider,
			}}
		>
			<ColourMark shape="stripe" colour={player.team.colour} />
			<Row isWrapping style={{ flex: 1, alignItems: "baseline", rowGap: 0 }}>
				<AppText variant="titleSmall">{player.playerName}</AppText>
				<AppText variant="bodyMedium" isMuted>
					{player.team.name}
				</AppText>
			</Row>
			{order === "stars" ? <StarCount player={player} /> : <FoulCount player={player} />}
		</Row>
	);
}

interface PlayerLeadersProps {
	season: Season;
	players: readonly PlayerTotals[];
	order: PlayerOrder;
}

/** The players with the most stars or fouls, and the link to all players in that order. */
export function PlayerLeaders({ season, players, order }: PlayerLeadersProps): ReactNode {
	const { t } = useTranslation();
	const navigation = useAppNavigation();
	const { isTablet, isLandscape } = useLayout();
	const tabletCount = isLandscape ? LEADER_COUNT.tabletLandscape : LEADER_COUNT.tabletPortrait;
	const title = t(`season.column.${order}.label`);
	const leaders = sortPlayers(players, order)
		.slice(0, isTablet ? tabletCount : LEADER_COUNT.phone)
		.filter((player) => (order === "stars" ? player.starCount : player.foulCount) > 0);

	return (
		<View>
			<ListHeader
				title={title}
				action={
					leaders.length > 0 && (
						<ActionButton
							variant="text"
							isAtRowEnd
							label={t("season.allPlayers")}
							accessibleName={t("documents.field", { label: t("season.allPlayers"), value: title })}
							onPress={() => navigation.navigate("SeasonPlayers", { season, order })}
						/>
					)
				}
			/>
			{leaders.map((player) => (
				<LeaderRow key={player.id} player={player} order={order} />
			))}
			{leaders.length === 0 && (
				<AppText variant="bodyMedium" isMuted style={{ paddingVertical: SPACING.md }}>
					{t(`season.noLeaders.${order}`)}
				</AppText>
			)}
		</View>
	);
}
