import type { ReactNode } from "react";
import { ListRow } from "@/components/ui/lists/ListRow";
import { joinTexts } from "@/i18n/isolate-text";
import type { Match } from "@/models/match";

export function TeamRosters({ match }: { match: Match }): ReactNode {
	return match.teams.map((team) => (
		<ListRow
			key={team.id}
			title={team.name}
			details={joinTexts(team.players, ", ")}
			stripeColour={team.colour}
		/>
	));
}
