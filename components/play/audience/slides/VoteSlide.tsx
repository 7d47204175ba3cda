import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AudienceFittedText, AudienceText } from "@/components/layout/audience/AudienceText";
import { Slide } from "@/components/layout/audience/Slide";
import { getOpponent } from "@/domain/match-queries";
import type { Card } from "@/models/card";
import type { Match } from "@/models/match";
import { getTeamTextColour } from "@/theme/team-colours";
import { TeamPair } from "../TeamSurfaces";

export function VoteSlide({ match, card }: { match: Match; card: Card }): ReactNode {
	const { t } = useTranslation();
	return (
		<Slide>
			<AudienceText size="title" isCentred>
				{t("vote.now")}
			</AudienceText>
			<TeamPair
				teams={match.teams}
				renderTeam={(team) => (
					<AudienceFittedText
						text={team.name}
						siblingText={getOpponent(match, team.id).name}
						maxSize="hero"
						maxLineCount={1.2}
						colour={getTeamTextColour(team.colour)}
					/>
				)}
			/>
			<AudienceFittedText text={card.themeText} maxSize="label" growth={0.6} />
		</Slide>
	);
}
