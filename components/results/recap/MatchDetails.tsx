import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppIcon } from "@/components/ui/AppIcon";
import { ListHeader } from "@/components/ui/lists/ListHeader";
import { ListRow } from "@/components/ui/lists/ListRow";
import { getTeam } from "@/domain/match-queries";
import { listExpelledPlayers } from "@/domain/play/fouls";
import { usePalette } from "@/hooks/use-palette";
import { joinTexts } from "@/i18n/isolate-text";
import type { Match } from "@/models/match";

/** The expulsions, the rosters, the venue and the referee. */
export function MatchDetails({ match }: { match: Match }): ReactNode {
	const { t } = useTranslation();
	const palette = usePalette();
	const expelledPlayers = listExpelledPlayers(match);
	return (
		<View>
			{expelledPlayers.length > 0 && <ListHeader title={t("match.expulsions")} />}
			{expelledPlayers.map(({ teamId, playerName }) => {
				const team = getTeam(match, teamId);
				return (
					<ListRow
						key={teamId + playerName}
						title={playerName}
						details={team.name}
						stripeColour={team.colour}
					/>
				);
			})}
			<ListHeader title={t("setup.edit")} />
			{match.teams.map((team) => (
				<ListRow
					key={team.id}
					title={team.name}
					details={joinTexts(team.players, ", ")}
					stripeColour={team.colour}
				/>
			))}
			{match.venue !== "" && (
				<ListRow
					title={match.venue}
					details={t("match.venue")}
					leading={<AppIcon name="map-marker" colour={palette.mutedText} />}
				/>
			)}
			{match.referee !== "" && (
				<ListRow
					title={match.referee}
					details={t("match.referee")}
					leading={<AppIcon name="whistle" colour={palette.mutedText} />}
				/>
			)}
		</View>
	);
}
