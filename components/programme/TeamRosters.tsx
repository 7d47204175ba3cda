import type { ReactNode } from "react";
import { ListRow } from "@/components/ui/ListRow";
import type { Match } from "@/models/match";

export function TeamRosters({ match }: { match: Match }): ReactNode {
	return match.teams.map((team) => (
		<ListRow
			key={team.id}
			title={team.name}
			details={team.players.join(", ")}
			stripeColour={team.colour}
		/>
	));
}
