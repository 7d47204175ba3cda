import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/components/ui/buttons/ActionButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListHeader } from "@/components/ui/lists/ListHeader";
import { VirtualList } from "@/components/ui/lists/VirtualList";
import { PressGuard } from "@/components/ui/PressGuard";
import { useLanguage } from "@/contexts/language-context";
import { formatLongDate } from "@/domain/dates";
import {
	groupSessionsByDay,
	listSessions,
	type SessionDay,
} from "@/domain/results/session-history";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useFocusedAppState } from "@/hooks/use-focused-app-state";
import { SessionRow } from "./SessionRow";

/** Sessions are grouped a page at a time, so that opening the list does not parse every date. */
const PAGE_SIZE = 200;

function DayHeader({ day }: { day: SessionDay }): ReactNode {
	const { t } = useTranslation();
	const language = useLanguage();
	return (
		<ListHeader
			title={formatLongDate(day.date, language)}
			details={t("history.sessionCount", { count: day.sessions.length })}
		/>
	);
}

export function SessionHistory(): ReactNode {
	const { t } = useTranslation();
	const navigation = useAppNavigation();
	const sessions = listSessions(useFocusedAppState((state) => state.sessionsByMonth));
	const [pageCount, setPageCount] = useState(1);
	const hasNextPage = pageCount * PAGE_SIZE < sessions.length;
	const days = groupSessionsByDay(sessions.slice(0, pageCount * PAGE_SIZE));
	// The next page can hold more of the last day, whose count would be too low.
	const wholeDays = hasNextPage && days.length > 1 ? days.slice(0, -1) : days;
	const rows = wholeDays.flatMap((day) => [{ id: day.date, day }, ...day.sessions]);

	if (sessions.length === 0) {
		return (
			<EmptyState icon="history" title={t("history.emptyTitle")} body={t("history.emptyBody")}>
				<ActionButton
					variant="tonal"
					icon="dice-multiple"
					label={t("home.drawTheme")}
					onPress={() => navigation.navigate("QuickImprov")}
				/>
			</EmptyState>
		);
	}
	return (
		// After a deletion, the next row moves to the touched position.
		<PressGuard contentId={sessions.length} style={{ flex: 1 }}>
			<VirtualList
				data={rows}
				renderItem={({ item }) =>
					"day" in item ? <DayHeader day={item.day} /> : <SessionRow session={item} />
				}
				onEndReached={() => hasNextPage && setPageCount(pageCount + 1)}
			/>
		</PressGuard>
	);
}
