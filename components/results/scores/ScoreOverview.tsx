import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { Columns } from "@/components/ui/Columns";
import { useLayout } from "@/hooks/use-layout";
import type { Match } from "@/models/match";
import { CompactScoreboard } from "./CompactScoreboard";
import { LeadChart } from "./LeadChart";
import { PeriodTable } from "./PeriodTable";
import { Scoreboard } from "./Scoreboard";

/** Fractions of the window's height. A flexible height would move a control as it changes the score. */
const SCOREBOARD_HEIGHT = { portrait: 0.3, landscape: 0.24 };

interface ScoreOverviewProps {
	match: Match;
	/** What changes the score, such as the log or the rules. */
	children: ReactNode;
}

/**
 * The score with `children`. On a tablet, the scoreboard spans the screen above them.
 * With two columns, they stand beside the periods and the lead.
 */
export function ScoreOverview({ match, children }: ScoreOverviewProps): ReactNode {
	const { isTwoColumn, isTablet, isLandscape } = useLayout();
	const { height } = useWindowDimensions();
	const minHeight = height * SCOREBOARD_HEIGHT[isLandscape ? "landscape" : "portrait"];
	return (
		<>
			{isTablet && (
				<View style={{ minHeight }}>
					<Scoreboard match={match} isFlexible />
				</View>
			)}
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
