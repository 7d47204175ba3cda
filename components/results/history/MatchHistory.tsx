import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MatchRow } from "@/components/programme/match-list/MatchRow";
import { NewMatchButton } from "@/components/programme/NewMatchButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListHeader } from "@/components/ui/lists/ListHeader";
import { VirtualList } from "@/components/ui/lists/VirtualList";
import { listMatchesWithStatus } from "@/domain/programme/match-list";
import { useFocusedAppState } from "@/hooks/use-focused-app-state";

export function MatchHistory(): ReactNode {
	const { t } = useTranslation();
	const matches = listMatchesWithStatus(
		useFocusedAppState((state) => state.matchesById),
		"finished",
	);

	if (matches.length === 0) {
		return (
			<EmptyState
				icon="trophy-outline"
				title={t("history.noMatchesTitle")}
				body={t("history.noMatchesBody")}
			>
				<NewMatchButton variant="tonal" />
			</EmptyState>
		);
	}
	return (
		<VirtualList
			data={matches}
			ListHeaderComponent={
				<ListHeader
					title={t("history.matchHistory")}
					details={t("matches.count", { count: matches.length })}
				/>
			}
			renderItem={({ item }) => <MatchRow match={item} />}
		/>
	);
}
