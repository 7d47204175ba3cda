import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppIcon } from "@/components/ui/AppIcon";
import { ListHeader } from "@/components/ui/lists/ListHeader";
import { ListRow } from "@/components/ui/lists/ListRow";
import { joinDetails } from "@/domain/labels";
import { getTeam } from "@/domain/match-queries";
import { STAR_RANKS } from "@/domain/results/stars";
import { useMatchMenuItems } from "@/hooks/programme/use-match-menu-items";
import { useStarMenu } from "@/hooks/results/use-star-menu";
import { usePalette } from "@/hooks/use-palette";
import type { Match } from "@/models/match";

interface StarRowProps {
	match: Match;
	rank: (typeof STAR_RANKS)[number];
}

function StarRow({ match, rank }: StarRowProps): ReactNode {
	const { t } = useTranslation();
	const palette = usePalette();
	const { setupItem } = useMatchMenuItems(match);
	const showStarMenu = useStarMenu(match, [{ ...setupItem, label: t("recap.addPlayers") }]);
	const star = match.stars[STAR_RANKS.indexOf(rank)] ?? null;
	const rankLabel = t(`match.star.${rank}`);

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
			onPress={() => showStarMenu(rank)}
		/>
	);
}

export function StarList({ match }: { match: Match }): ReactNode {
	const { t } = useTranslation();
	return (
		<View>
			<ListHeader title={t("match.stars")} />
			{STAR_RANKS.map((rank) => (
				<StarRow key={rank} match={match} rank={rank} />
			))}
		</View>
	);
}
