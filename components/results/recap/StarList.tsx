import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppIcon } from "@/components/ui/AppIcon";
import { ListHeader } from "@/components/ui/ListHeader";
import { ListRow } from "@/components/ui/ListRow";
import { type MenuItem, useSheets } from "@/contexts/sheet-context";
import { useAppStore } from "@/contexts/store-context";
import { joinDetails } from "@/domain/labels";
import { getTeam } from "@/domain/match-queries";
import { STAR_RANKS } from "@/domain/results/stars";
import { useMatchMenuItems } from "@/hooks/programme/use-match-menu-items";
import { usePalette } from "@/hooks/use-palette";
import type { Match } from "@/models/match";
import { awardStar } from "@/store/results/star-actions";

interface StarRowProps {
	match: Match;
	starIndex: number;
	rankLabel: string;
}

function StarRow({ match, starIndex, rankLabel }: StarRowProps): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const palette = usePalette();
	const { showMenu } = useSheets();
	const { setupItem } = useMatchMenuItems(match);
	const star = match.stars[starIndex] ?? null;

	function choosePlayer(): void {
		const playerItems = match.teams.flatMap((team) =>
			team.players.map(
				(playerName): MenuItem => ({
					label: playerName,
					details: team.name,
					colour: team.colour,
					isSelected: star?.teamId === team.id && star.playerName === playerName,
					onPress: () => awardStar(store, match.id, starIndex, { teamId: team.id, playerName }),
				}),
			),
		);
		showMenu({
			title: rankLabel,
			items: [
				...playerItems,
				star !== null && {
					label: t("recap.clearStar"),
					icon: "star-off-outline",
					onPress: () => awardStar(store, match.id, starIndex, null),
				},
				{ ...setupItem, label: t("recap.addPlayers") },
			],
		});
	}

	return (
		<ListRow
			title={star?.playerName ?? rankLabel}
			details={
				star ? joinDetails([rankLabel, getTeam(match, star.teamId).name]) : t("recap.choosePlayer")
			}
			leading={
				<AppIcon
					name={star ? "star" : "star-outline"}
					colour={star ? palette.warning : palette.mutedText}
				/>
			}
			trailing={<AppIcon name="chevron-right" colour={palette.mutedText} />}
			onPress={choosePlayer}
		/>
	);
}

export function StarList({ match }: { match: Match }): ReactNode {
	const { t } = useTranslation();
	return (
		<View>
			<ListHeader title={t("match.stars")} />
			{STAR_RANKS.map((rank, starIndex) => (
				<StarRow
					key={rank}
					match={match}
					starIndex={starIndex}
					rankLabel={t(`match.star.${rank}`)}
				/>
			))}
		</View>
	);
}
