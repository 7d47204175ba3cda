import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { ScreenProps } from "@/app/navigation/routes";
import { ScreenLayout } from "@/components/layout/ScreenLayout";
import { SplitPanes } from "@/components/layout/SplitPanes";
import { PlayerTable } from "@/components/results/season/PlayerTable";
import { TeamMatchList } from "@/components/results/season/TeamMatchList";
import { TeamSummary } from "@/components/results/season/TeamSummary";
import { EmptyState } from "@/components/ui/EmptyState";
import { joinDetails } from "@/domain/labels";
import { calculateTeamPlayerTotals } from "@/domain/results/season/player-totals";
import { formatSeason } from "@/domain/results/season/season-labels";
import { listSeasonMatches } from "@/domain/results/season/seasons";
import { calculateStandings } from "@/domain/results/season/standings";
import { useFocusedAppState } from "@/hooks/use-focused-app-state";
import { usePageStyle } from "@/hooks/use-page-style";
import { SPACING } from "@/theme/tokens";

export function SeasonTeamScreen({ route }: ScreenProps<"SeasonTeam">): ReactNode {
	const { t } = useTranslation();
	const { season, teamKey } = route.params;
	const pageStyle = usePageStyle();
	const [paneId, setPaneId] = useState<"matches" | "players">("matches");
	const matchesById = useFocusedAppState((state) => state.matchesById);
	const standings = calculateStandings(listSeasonMatches(matchesById, season));
	const standing = standings.find(({ id }) => id === teamKey);

	// From this screen, the user can delete or reopen the team's last match, or rename the team.
	if (!standing) {
		return (
			<ScreenLayout title={formatSeason(season, t)}>
				<EmptyState icon="podium" title={t("season.noTeamTitle")} body={t("season.noTeamBody")} />
			</ScreenLayout>
		);
	}
	return (
		<ScreenLayout
			title={standing.team.name}
			subtitle={joinDetails([
				formatSeason(season, t),
				t("season.rank", { rank: standing.rank, teamCount: standings.length }),
			])}
		>
			<View style={[pageStyle, { paddingBottom: SPACING.md }]}>
				<TeamSummary standing={standing} />
			</View>
			<SplitPanes
				label={standing.team.name}
				panes={[
					{ id: "matches", widthShare: 1, content: <TeamMatchList results={standing.results} /> },
					{
						id: "players",
						widthShare: 1,
						content: <PlayerTable players={calculateTeamPlayerTotals(standing)} order="stars" />,
					},
				]}
				activePaneId={paneId}
				formatPaneId={(id) => t(`season.pane.${id}`)}
				onChange={setPaneId}
			/>
		</ScreenLayout>
	);
}
