import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListRow } from "@/components/ui/lists/ListRow";
import { VirtualList } from "@/components/ui/lists/VirtualList";
import {
	type PlayerOrder,
	type PlayerTotals,
	sortPlayers,
} from "@/domain/results/season/player-totals";
import { listPlayerColumns } from "@/domain/results/season/stat-columns";
import { useSizedColumns } from "@/hooks/results/use-sized-columns";
import { useHasLargeText } from "@/hooks/use-has-large-text";
import { StatCells, StatHeader } from "./StatCells";

interface PlayerTableProps {
	players: readonly PlayerTotals[];
	order: PlayerOrder;
	showsTeams?: boolean;
}

export function PlayerTable({ players, order, showsTeams }: PlayerTableProps): ReactNode {
	const { t } = useTranslation();
	const columns = useSizedColumns(listPlayerColumns(order, t), players);
	const hasLargeText = useHasLargeText();

	if (players.length === 0) {
		return (
			<EmptyState
				icon="account-group-outline"
				title={t("season.noPlayersTitle")}
				body={t("season.noPlayersBody")}
			/>
		);
	}
	return (
		<>
			<StatHeader title={t("documents.player")} columns={columns} />
			<VirtualList
				// A new order resets the scroll offset.
				key={order}
				data={sortPlayers(players, order)}
				renderItem={({ item }) => {
					const cells = <StatCells item={item} columns={columns} />;
					return (
						<ListRow
							title={item.playerName}
							details={showsTeams ? item.team.name : undefined}
							stripeColour={showsTeams ? item.team.colour : undefined}
							trailing={!hasLargeText && cells}
						>
							{hasLargeText && cells}
						</ListRow>
					);
				}}
			/>
		</>
	);
}
