import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { ScreenProps } from "@/app/navigation/routes";
import { SegmentedControl } from "@/components/form/SegmentedControl";
import { ScreenLayout } from "@/components/layout/ScreenLayout";
import { PlayerTable } from "@/components/results/season/PlayerTable";
import { useAppState } from "@/contexts/store-context";
import { calculatePlayerTotals } from "@/domain/results/season/player-totals";
import { formatSeason } from "@/domain/results/season/season-labels";
import { listSeasonMatches } from "@/domain/results/season/seasons";
import { usePageStyle } from "@/hooks/use-page-style";
import { SPACING } from "@/theme/tokens";

export function SeasonPlayersScreen({
	route,
	navigation,
}: ScreenProps<"SeasonPlayers">): ReactNode {
	const { t } = useTranslation();
	const { season, order } = route.params;
	const pageStyle = usePageStyle(true);
	const matchesById = useAppState((state) => state.matchesById);
	const players = calculatePlayerTotals(listSeasonMatches(matchesById, season));

	return (
		<ScreenLayout title={t("season.pane.players")} subtitle={formatSeason(season, t)}>
			<View style={[pageStyle, { flex: 1, gap: SPACING.sm }]}>
				<SegmentedControl
					label={t("season.sortBy")}
					options={["stars", "fouls"]}
					value={order}
					formatOption={(option) => t(`season.column.${option}.label`)}
					onChange={(option) => navigation.setParams({ order: option })}
				/>
				<View style={{ flex: 1 }}>
					<PlayerTable players={players} order={order} showsTeams />
				</View>
			</View>
		</ScreenLayout>
	);
}
