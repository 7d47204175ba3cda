import type { ReactNode } from "react";
import { AudienceFittedText } from "@/components/layout/audience/AudienceText";
import { Slide } from "@/components/layout/audience/Slide";
import { getOpponent } from "@/domain/match-queries";
import { formatRosterLines } from "@/domain/play/roster-lines";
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
					siblingText={getOpponent(match, team.id).name}
					maxSize="headline"
					maxLineCount={1.5}
					colour={colour}
				/>
				{team.players.length > 0 && (
					<AudienceFittedText
						text={formatRosterLines(team.players)}
						maxSize="title"
						colour={colour}
						growth={2}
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
