import type { ComponentType, ReactNode } from "react";
import { useAppState } from "@/contexts/store-context";
import { useKeepAwake } from "@/hooks/use-keep-awake";
import type { Match } from "@/models/match";

/**
 * Passes `Screen` the match that its route names, with the other route parameters, and keeps the
 * display on while that match is in progress.
 */
export function withMatch<Params extends { matchId: string } = { matchId: string }>(
	Screen: ComponentType<NoInfer<Params> & { match: Match }>,
): (props: { route: { params: Params } }) => ReactNode {
	return function MatchRoute({ route: { params } }): ReactNode {
		const match = useAppState((state) => state.matchesById[params.matchId]);
		useKeepAwake(match?.status === "in_progress");
		// The match is gone while the screen that deleted it closes.
		return match ? <Screen {...params} match={match} /> : null;
	};
}
