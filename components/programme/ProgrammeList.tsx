import type { ReactNode } from "react";
import type { ReorderableListReorderEvent } from "react-native-reorderable-list";
import { SortableList } from "@/components/ui/lists/SortableList";
import { useAppStore } from "@/contexts/store-context";
import { getDropPosition, listProgrammeRows } from "@/domain/programme/programme-rows";
import { usePageStyle } from "@/hooks/use-page-style";
import type { Match } from "@/models/match";
import { moveCard } from "@/store/programme/programme-actions";
import { CONTROL_HEIGHT } from "@/theme/tokens";
import { PeriodHeader } from "./PeriodHeader";
import { ProgrammeCardRow } from "./ProgrammeCardRow";

export function ProgrammeList({ match }: { match: Match }): ReactNode {
	const store = useAppStore();
	const pageStyle = usePageStyle();
	const rows = listProgrammeRows(match);

	function dropCard({ from, to }: ReorderableListReorderEvent): void {
		const row = rows[from];
		if (row?.kind === "card") moveCard(store, match.id, row.card, getDropPosition(rows, from, to));
	}

	return (
		<SortableList
			data={rows}
			onReorder={dropCard}
			contentContainerStyle={[pageStyle, { paddingBottom: CONTROL_HEIGHT.row }]}
			renderItem={({ item }) =>
				item.kind === "period" ? (
					<PeriodHeader match={match} period={item.period} />
				) : (
					<ProgrammeCardRow match={match} card={item.card} cardNumber={item.cardNumber} />
				)
			}
		/>
	);
}
