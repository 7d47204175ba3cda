import { useTranslation } from "react-i18next";
import { type MenuItem, useSheets } from "@/contexts/sheet-context";
import { useAppStore } from "@/contexts/store-context";
import { STAR_RANKS } from "@/domain/results/stars";
import type { Match } from "@/models/match";
import { awardStar } from "@/store/results/star-actions";

/** Returns a function that shows the players who can receive a star, then `extraItems`. */
export function useStarMenu(
	match: Match,
	extraItems: MenuItem[] = [],
): (rank: (typeof STAR_RANKS)[number]) => void {
	const { t } = useTranslation();
	const store = useAppStore();
	const { showMenu } = useSheets();

	return (rank) => {
		const starIndex = STAR_RANKS.indexOf(rank);
		const star = match.stars[starIndex] ?? null;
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
			title: t(`match.star.${rank}`),
			items: [
				...playerItems,
				star !== null && {
					label: t("recap.clearStar"),
					icon: "star-off-outline",
					onPress: () => awardStar(store, match.id, starIndex, null),
				},
				...extraItems,
			],
		});
	};
}
