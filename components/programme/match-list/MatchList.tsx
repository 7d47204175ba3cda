import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Columns } from "@/components/ui/Columns";
import { ListHeader } from "@/components/ui/lists/ListHeader";
import { VirtualList } from "@/components/ui/lists/VirtualList";
import { useLayout } from "@/hooks/use-layout";
import { usePageStyle } from "@/hooks/use-page-style";
import type { Match } from "@/models/match";
import { MatchRow } from "./MatchRow";
import { listMatchLines, type MatchListCell } from "./match-list-lines";

function ListCell({ cell }: { cell: MatchListCell }): ReactNode {
	const { t } = useTranslation();
	if ("match" in cell) return <MatchRow match={cell.match} />;
	return (
		<ListHeader
			title={t(`matches.status.${cell.status}`)}
			details={t("matches.count", { count: cell.matchCount })}
		/>
	);
}

export function MatchList({ matches }: { matches: Match[] }): ReactNode {
	const { isTwoColumn } = useLayout();
	const pageStyle = usePageStyle();

	return (
		<VirtualList
			data={listMatchLines(matches, isTwoColumn)}
			contentContainerStyle={pageStyle}
			renderItem={({ item }) =>
				"cell" in item ? (
					<ListCell cell={item.cell} />
				) : (
					<Columns
						first={item.left && <ListCell cell={item.left} />}
						second={item.right && <ListCell cell={item.right} />}
					/>
				)
			}
		/>
	);
}
