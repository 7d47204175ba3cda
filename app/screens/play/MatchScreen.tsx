import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ProgrammeScreen } from "@/app/screens/programme/ProgrammeScreen";
import { RecapScreen } from "@/app/screens/results/RecapScreen";
import { RetainedScreen } from "@/components/layout/RetainedScreen";
import { BoardMatchContext } from "@/contexts/board-match-context";
import { findRevealedCard } from "@/domain/match-queries";
import { calculateScores } from "@/domain/results/scores";
import { useElapsedTurnDismissal } from "@/hooks/play/use-elapsed-turn-dismissal";
import { useAnnouncement } from "@/hooks/use-announcement";
import type { Match } from "@/models/match";
import { BoardScreen } from "./BoardScreen";
import { TurnScreen } from "./TurnScreen";
import { VoteScreen } from "./VoteScreen";

/** Returns null between two cards. */
function renderPhaseScreen(match: Match): ReactNode {
	const { phase } = match;
	const card = findRevealedCard(match);
	if (!card || !phase) return null;
	if (phase.kind === "vote") return <VoteScreen match={match} card={card} />;
	return <TurnScreen match={match} card={card} phase={phase} />;
}

/** What is on screen follows from the stored status and phase, so a restart needs no navigation history. */
export function MatchScreen({ match }: { match: Match }): ReactNode {
	const { t } = useTranslation();
	const { status } = match;
	const scoreLines = calculateScores(match).map(
		({ team, totalPoints }) => `${team.name}, ${t("match.pointCount", { count: totalPoints })}`,
	);
	useAnnouncement(status === "in_progress" ? scoreLines.join(". ") : null);
	useElapsedTurnDismissal(match.id);

	if (status === "draft") return <ProgrammeScreen match={match} />;
	if (status === "finished") return <RecapScreen match={match} />;
	return (
		<BoardMatchContext value={match}>
			<RetainedScreen replacement={renderPhaseScreen(match)}>
				<BoardScreen />
			</RetainedScreen>
		</BoardMatchContext>
	);
}
