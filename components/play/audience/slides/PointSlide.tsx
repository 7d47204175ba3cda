import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AudienceFittedText, AudienceText } from "@/components/layout/audience/AudienceText";
import { Slide } from "@/components/layout/audience/Slide";
import { Sunburst } from "@/components/results/recap/Sunburst";
import { findTeam, getOpponent } from "@/domain/match-queries";
import { useLayout } from "@/hooks/use-layout";
import type { Card } from "@/models/card";
import type { Match } from "@/models/match";
import type { Team } from "@/models/team";
import { getTeamTextColour } from "@/theme/team-colours";
import { TeamPair, TeamPanel } from "../TeamSurfaces";

/** The result of the last vote, until the next card. */
export function PointSlide({ match, card }: { match: Match; card: Card }): ReactNode {
	const { t } = useTranslation();
	const { isLandscape } = useLayout();
	const { pointsPerWin, pointsPerDraw } = match.rules;
	const winner = findTeam(match, card.winnerTeamId);

	function renderPoints(team: Team, points: number, text: string, siblingText?: string): ReactNode {
		const colour = getTeamTextColour(team.colour);
		return (
			<>
				{points > 0 && (
					<AudienceText size="hero" colour={colour} isCentred>
						+{points}
					</AudienceText>
				)}
				<AudienceFittedText
					text={text}
					siblingText={siblingText}
					maxSize="headline"
					maxLineCount={isLandscape ? 1.5 : 2}
					colour={colour}
				/>
			</>
		);
	}

	if (winner) {
		return (
			<Slide>
				<TeamPanel team={winner}>
					<Sunburst teamColour={winner.colour} />
					{renderPoints(winner, pointsPerWin, t("vote.won", { team: winner.name }))}
				</TeamPanel>
			</Slide>
		);
	}
	return (
		<Slide>
			<AudienceFittedText text={t("vote.drawn")} maxSize="headline" growth={2} />
			<TeamPair
				teams={match.teams}
				renderTeam={(team) =>
					renderPoints(team, pointsPerDraw, team.name, getOpponent(match, team.id).name)
				}
			/>
		</Slide>
	);
}
