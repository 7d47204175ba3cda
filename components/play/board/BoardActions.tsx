import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TileRow } from "@/components/ui/TileRow";
import { useAppStore } from "@/contexts/store-context";
import { listRemainingCards } from "@/domain/play/lifecycle";
import { useEndDialogs } from "@/hooks/play/use-end-dialogs";
import { useFoulAction } from "@/hooks/play/use-foul-action";
import { useCardEditor } from "@/hooks/programme/use-card-editor";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import type { Match } from "@/models/match";
import { tossPuck } from "@/store/play/play-actions";

export function BoardActions({ match }: { match: Match }): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const navigation = useAppNavigation();
	const foulAction = useFoulAction(match.id);
	const { openNewCard } = useCardEditor(match);
	const { confirmEndPeriod } = useEndDialogs(match);

	function openPuckToss(): void {
		tossPuck(store, match.id);
		navigation.navigate("PuckToss", { matchId: match.id });
	}

	return (
		<TileRow
			actions={[
				foulAction,
				{ label: t("puck.title"), icon: "hockey-puck", onPress: openPuckToss },
				// With an empty deck, End period is the main action above this row.
				listRemainingCards(match).length === 0
					? {
							label: t("board.addCard"),
							icon: "plus",
							onPress: () => openNewCard(match.currentPeriod),
						}
					: { label: t("board.endPeriod"), icon: "flag-checkered", onPress: confirmEndPeriod },
			]}
		/>
	);
}
