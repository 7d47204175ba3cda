import type { ReactNode } from "react";
import { AudienceFittedText } from "@/components/layout/audience/AudienceText";
import { Slide } from "@/components/layout/audience/Slide";
import { joinDetails } from "@/domain/labels";
import type { Match } from "@/models/match";
import type { Team } from "@/models/team";
import { getTeamTextColour } from "@/theme/team-colours";
import { TeamPair } from "../TeamSurfaces";

export function LineupSlide({ match }: { match: Match }): ReactNode {
	function renderTeam(team: Team): ReactNode {
		const colour = getTeamTextColour(team.colour);
		return (
			<>
				<AudienceFittedText
					text={team.name}
					maxSize="headline"
					maxLineCount={1.5}
					colour={colour}
				/>
				{team.players.length > 0 && (
					<AudienceFittedText
						text={joinDetails(team.players)}
						maxSize="title"
						colour={colour}
						growth={1.5}
					/>
				)}
			</>
		);
	}

	return (
		<Slide>
			<AudienceFittedText text={match.title} maxSize="headline" />
			<TeamPair teams={match.teams} renderTeam={renderTeam} />
		</Slide>
	);
}
