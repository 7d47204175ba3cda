import type { ReactNode } from "react";
import { Columns } from "@/components/ui/Columns";
import { useLayout } from "@/hooks/use-layout";
import type { Match } from "@/models/match";
import { CompactScoreboard } from "./CompactScoreboard";
import { LeadChart } from "./LeadChart";
import { PeriodTable } from "./PeriodTable";
import { Scoreboard } from "./Scoreboard";

interface ScoreOverviewProps {
	match: Match;
	/** What changes the score, such as the log or the rules. */
	children: ReactNode;
}

/**
 * The score with `children`. On a tablet, the scoreboard takes the free height above them.
 * With two columns, they stand beside the periods and the lead.
 */
export function ScoreOverview({ match, children }: ScoreOverviewProps): ReactNode {
	const { isTwoColumn, isTablet } = useLayout();
	return (
		<>
			{isTablet && <Scoreboard match={match} isFlexible />}
			<Columns
				first={
					<>
						{!isTablet && <CompactScoreboard match={match} />}
						{(isTwoColumn || isTablet) && <PeriodTable match={match} />}
						{isTwoColumn && <LeadChart match={match} />}
					</>
				}
				second={children}
			/>
		</>
	);
}
