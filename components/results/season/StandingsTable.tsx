import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { VirtualList } from "@/components/ui/lists/VirtualList";
import { AppText } from "@/components/ui/text/AppText";
import type { Season } from "@/domain/results/season/seasons";
import type { Standing } from "@/domain/results/season/standings";
import { listStandingColumns } from "@/domain/results/season/stat-columns";
import { useSizedColumns } from "@/hooks/results/use-sized-columns";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { SPACING } from "@/theme/tokens";
import { StandingRow } from "./StandingRow";
import { StatHeader } from "./StatCells";

interface StandingsTableProps {
	season: Season;
	standings: Standing[];
	/** Both scroll with the table. */
	header: ReactElement;
	footer: ReactNode;
}

export function StandingsTable({
	season,
	standings,
	header,
	footer,
}: StandingsTableProps): ReactNode {
	const { t } = useTranslation();
	const navigation = useAppNavigation();
	const columns = useSizedColumns(listStandingColumns(t), standings);

	return (
		<VirtualList
			data={standings}
			ListHeaderComponent={
				<>
					{header}
					<StatHeader title={t("documents.team")} columns={columns} />
				</>
			}
			renderItem={({ item }) => (
				<StandingRow
					standing={item}
					columns={columns}
					onPress={() => navigation.navigate("SeasonTeam", { season, teamKey: item.id })}
				/>
			)}
			ListFooterComponent={
				<>
					<AppText variant="bodySmall" isMuted style={{ paddingTop: SPACING.sm }}>
						{t("season.ranking")}
					</AppText>
					{footer}
				</>
			}
		/>
	);
}
