import { startOfDay } from "date-fns/startOfDay";
import { useSyncExternalStore } from "react";
import { useServices } from "@/contexts/services-context";
import { useAppState } from "@/contexts/store-context";
import { listTodayGroupSessions } from "@/domain/quick-improv/player-groups";
import type { SessionRecord } from "@/models/session";

/** Follows the date on return to the foreground, since a screen can stay open for a week. */
export function useTodaySessions(groupId: string): SessionRecord[] {
	const { appHost } = useServices();
	const sessionsByMonth = useAppState((state) => state.sessionsByMonth);
	const midnightMs = useSyncExternalStore(appHost.subscribeToForeground, () =>
		startOfDay(Date.now()).getTime(),
	);
	return listTodayGroupSessions(sessionsByMonth, groupId, midnightMs);
}
