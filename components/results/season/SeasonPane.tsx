import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { NewMatchButton } from "@/components/programme/NewMatchButton";
import { Columns } from "@/components/ui/Columns";
import { EmptyState } from "@/components/ui/EmptyState";
import { calculatePlayerTotals } from "@/domain/results/season/player-totals";
import { calculateStandings } from "@/domain/results/season/standings";
import type { SeasonState } from "@/hooks/results/use-season-state";
import { useLayout } from "@/hooks/use-layout";
import { SPACING } from "@/theme/tokens";
import { PlayerLeaders } from "./PlayerLeaders";
import { SeasonHeader } from "./SeasonHeader";
import { StandingsTable } from "./StandingsTable";

export function SeasonPane({ seasonState }: { seasonState: SeasonState }): ReactNode {
	const { t } = useTranslation();
	const { isTwoColumn, isLandscape, gutter } = useLayout();
	const { season, matches } = seasonState;

	if (matches.length === 0) {
		return (
			<EmptyState icon="podium" title={t("season.emptyTitle")} body={t("season.emptyBody")}>
				<NewMatchButton variant="tonal" />
			</EmptyState>
		);
	}

	const players = calculatePlayerTotals(matches);
	const starLeaders = <PlayerLeaders season={season} players={players} order="stars" />;
	const foulLeaders = <PlayerLeaders season={season} players={players} order="fouls" />;
	const hasSideColumn = isTwoColumn && isLandscape;
	return (
		<View style={{ flex: 1, flexDirection: "row", gap: gutter + SPACING.sm }}>
			<View style={{ flex: 3 }}>
				<StandingsTable
					season={season}
					standings={calculateStandings(matches)}
					header={<SeasonHeader seasonState={seasonState} />}
					footer={!hasSideColumn && <Columns first={starLeaders} second={foulLeaders} />}
				/>
			</View>
			{hasSideColumn && (
				<View style={{ flex: 2 }}>
					<ScrollView contentContainerStyle={{ paddingBottom: SPACING.lg }}>
						{starLeaders}
						{foulLeaders}
					</ScrollView>
				</View>
			)}
		</View>
	);
}
