import type { ReactNode } from "react";
import { View } from "react-native";
import { AudienceText } from "@/components/layout/audience/AudienceText";
import { Slide } from "@/components/layout/audience/Slide";
import { useAudienceScale } from "@/contexts/audience-scale-context";
import { useLayout } from "@/hooks/use-layout";
import { useTeamFill } from "@/hooks/use-team-fill";
import type { Match } from "@/models/match";
import type { Team } from "@/models/team";
import { getTeamTextColour } from "@/theme/team-colours";
import { AUDIENCE_SIZE, CORNER, SPACING } from "@/theme/tokens";

/** A team's colour behind `children`, filling its share of the free space. */
export function TeamPanel({ team, children }: { team: Team; children: ReactNode }): ReactNode {
	const scale = useAudienceScale();
	return (
		<Slide
			style={[
				useTeamFill(team.colour),
				{ justifyContent: "center", borderRadius: CORNER.xl * scale, overflow: "hidden" },
			]}
		>
			{children}
		</Slide>
	);
}

interface TeamPairProps {
	teams: Match["teams"];
	renderTeam: (team: Team) => ReactNode;
}

/** One TeamPanel per team, side by side in landscape. */
export function TeamPair({ teams, renderTeam }: TeamPairProps): ReactNode {
	const { isLandscape } = useLayout();
	const scale = useAudienceScale();
	return (
		<View
			style={{
				flexGrow: 4,
				flexDirection: isLandscape ? "row" : "column",
				gap: SPACING.md * scale,
			}}
		>
			{teams.map((team) => (
				<TeamPanel key={team.id} team={team}>
					{renderTeam(team)}
				</TeamPanel>
			))}
		</View>
	);
}

interface TeamPillProps {
	team: Team;
	text: string;
	size: "caption" | "label";
}

export function TeamPill({ team, text, size }: TeamPillProps): ReactNode {
	const scale = useAudienceScale();
	return (
		<View
			style={[
				useTeamFill(team.colour),
				{
					maxWidth: "100%",
					borderRadius: AUDIENCE_SIZE[size] * scale,
					paddingHorizontal: SPACING.xl * scale,
					paddingVertical: SPACING.sm * scale,
				},
			]}
		>
			<AudienceText size={size} colour={getTeamTextColour(team.colour)} isCentred>
				{text}
			</AudienceText>
		</View>
	);
}
