import type { ReactNode } from "react";
import { findFeaturedMatch } from "@/domain/programme/match-list";
import { listSessions } from "@/domain/results/session-history";
import { useFocusedAppState } from "@/hooks/use-focused-app-state";
import { useLayout } from "@/hooks/use-layout";
import type { Match } from "@/models/match";
import type { SessionRecord } from "@/models/session";
import { FirstMatchInvitation } from "./FirstMatchInvitation";
import { RecentMatch } from "./RecentMatch";
import { RecentSession } from "./RecentSession";

function isSessionLater(session: SessionRecord, match: Match | undefined): boolean {
	return !match || (match.finishedAt !== null && session.startedAt > match.finishedAt);
}

/** The match in progress, else the later of the last match and the last session. A tablet shows both. */
export function RecentActivity(): ReactNode {
	const { isTablet, isTwoColumn, isLandscape } = useLayout();
	const matchesById = useFocusedAppState((state) => state.matchesById);
	const sessionsByMonth = useFocusedAppState((state) => state.sessionsByMonth);
	const match = findFeaturedMatch(matchesById);
	const [session] = listSessions(sessionsByMonth);

	if (!isTablet && session && isSessionLater(session, match)) {
		return <RecentSession session={session} />;
	}
	// Beside the card, the match fills the height of the column.
	const isFlexible = isTablet && isTwoColumn && isLandscape;
	return (
		<>
			{match ? (
				<RecentMatch match={match} isFlexible={isFlexible} />
			) : (
				<FirstMatchInvitation isFlexible={isFlexible} />
			)}
			{isTablet && session && <RecentSession session={session} />}
		</>
	);
}
