import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { useLanguage } from "@/contexts/language-context";
import { useSheets } from "@/contexts/sheet-context";
import { formatShortDate } from "@/domain/dates";
import { formatCurrentPeriod, joinDetails } from "@/domain/labels";
import { useMatchMenuItems } from "@/hooks/programme/use-match-menu-items";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import type { Match } from "@/models/match";
import { MatchTeamLines } from "./MatchTeamLines";

export function MatchRow({ match }: { match: Match }): ReactNode {
	const { t } = useTranslation();
	const language = useLanguage();
	const navigation = useAppNavigation();
	const { showMenu } = useSheets();
	const { sendItem, duplicateItem, deleteItem } = useMatchMenuItems(match);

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
					onPress={() =>
						showMenu({ title: match.title, items: [sendItem, duplicateItem, deleteItem] })
					}
				/>
			}
		>
			<MatchTeamLines match={match} />
		</ListRow>
	);
}
