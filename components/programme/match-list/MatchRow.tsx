import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { ColourMark } from "@/components/ui/ColourMark";
import { DisplayText } from "@/components/ui/DisplayText";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { Row } from "@/components/ui/Row";
import { useLanguage } from "@/contexts/language-context";
import { useSheets } from "@/contexts/sheet-context";
import { formatShortDate } from "@/domain/dates";
import { formatCurrentPeriod, joinDetails } from "@/domain/labels";
import { calculateScores } from "@/domain/results/scores";
import { useMatchMenuItems } from "@/hooks/programme/use-match-menu-items";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import type { Match } from "@/models/match";
import { DISPLAY_SIZE, SPACING } from "@/theme/tokens";

function TeamLines({ match }: { match: Match }): ReactNode {
	const scores = calculateScores(match);
	const highestPoints = Math.max(...scores.map((score) => score.totalPoints));
	return (
		<View style={{ gap: SPACING.xs, marginTop: SPACING.sm }}>
			{scores.map(({ team, totalPoints }) => (
				<Row key={team.id}>
					<ColourMark shape="stripe" colour={team.colour} />
					<AppText isMuted={totalPoints < highestPoints} style={{ flex: 1 }}>
						{team.name}
					</AppText>
					{match.status !== "draft" && (
						<DisplayText fontSize={DISPLAY_SIZE.sm} isMuted={totalPoints < highestPoints}>
							{totalPoints}
						</DisplayText>
					)}
				</Row>
			))}
		</View>
	);
}

export function MatchRow({ match }: { match: Match }): ReactNode {
	const { t } = useTranslation();
	const language = useLanguage();
	const navigation = useAppNavigation();
	const { showMenu } = useSheets();
	const { duplicateItem, deleteItem } = useMatchMenuItems(match);

	return (
		<ListRow
			title={match.title}
			details={joinDetails([
				match.copiedFromId !== null && t("matches.restoredCopy"),
				formatShortDate(match.date, language),
				match.status === "in_progress" && formatCurrentPeriod(match, t),
				match.status === "draft" && t("card.count", { count: match.cards.length }),
				match.venue,
			])}
			onPress={() => navigation.navigate("Match", { matchId: match.id })}
			action={
				<IconButton
					icon="dots-vertical"
					label={t("actions.moreFor", { name: match.title })}
					onPress={() => showMenu({ title: match.title, items: [duplicateItem, deleteItem] })}
				/>
			}
		>
			<TeamLines match={match} />
		</ListRow>
	);
}
