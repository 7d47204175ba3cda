import type { ReactNode } from "react";
import { useLayout } from "@/hooks/use-layout";
import type { Match } from "@/models/match";
import { CompactScoreboard } from "./CompactScoreboard";
import { PeriodTable } from "./PeriodTable";
import { Scoreboard } from "./Scoreboard";

/** The score as a column of its own, or as one line above a single column. */
export function ScoreOverview({ match }: { match: Match }): ReactNode {
	const { isTwoColumn } = useLayout();
	if (!isTwoColumn) return <CompactScoreboard match={match} />;
	return (
		<>
			<Scoreboard match={match} />
			<PeriodTable match={match} />
		</>
	);
}
