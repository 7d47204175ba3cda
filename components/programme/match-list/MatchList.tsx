import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Columns } from "@/components/ui/Columns";
import { ListHeader } from "@/components/ui/lists/ListHeader";
import { VirtualList } from "@/components/ui/lists/VirtualList";
import { useLayout } from "@/hooks/use-layout";
import { usePageStyle } from "@/hooks/use-page-style";
import type { Match } from "@/models/match";
import { MatchRow } from "./MatchRow";

const STATUS_ORDER = ["in_progress", "draft", "finished"] as const;

type ListItem =
	| { id: string; status: Match["status"]; matchCount: number }
	| { id: string; match: Match; nextMatch?: Match };

function listSectionItems(
	status: Match["status"],
	matches: Match[],
	columnCount: number,
): ListItem[] {
	if (matches.length === 0) return [];
	const lines = matches
		.map((match, matchIndex) => ({ id: match.id, match, nextMatch: matches[matchIndex + 1] }))
		.filter((_line, matchIndex) => matchIndex % columnCount === 0);
	return [{ id: status, status, matchCount: matches.length }, ...lines];
}

/** Matches by status, two to a line with two columns. */
export function MatchList({ matches }: { matches: Match[] }): ReactNode {
	const { t } = useTranslation();
	const { isTwoColumn } = useLayout();
	const pageStyle = usePageStyle();
	const items = STATUS_ORDER.flatMap((status) =>
		listSectionItems(
			status,
			matches.filter((match) => match.status === status),
			isTwoColumn ? 2 : 1,
		),
	);

	return (
		<VirtualList
			data={items}
			contentContainerStyle={pageStyle}
			renderItem={({ item }) => {
				if ("status" in item) {
					return (
						<ListHeader
							title={t(`matches.status.${item.status}`)}
							details={t("matches.count", { count: item.matchCount })}
						/>
					);
				}
				if (!isTwoColumn) return <MatchRow match={item.match} />;
				return (
					<Columns
						first={<MatchRow match={item.match} />}
						second={item.nextMatch && <MatchRow match={item.nextMatch} />}
					/>
				);
			}}
		/>
	);
}
