import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/components/ui/ActionButton";
import { useAppStore } from "@/contexts/store-context";
import { isInLastPeriod, listDeckCards } from "@/domain/match-queries";
import { useEndDialogs } from "@/hooks/play/use-end-dialogs";
import type { Match } from "@/models/match";
import { revealCard } from "@/store/play/play-actions";

export function DeckActions({ match }: { match: Match }): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const { confirmEndPeriod } = useEndDialogs(match);

	if (listDeckCards(match).length === 0) {
		return (
			<ActionButton
				variant="filled"
				icon="flag-checkered"
				label={t(isInLastPeriod(match) ? "board.endMatch" : "board.endPeriod")}
				onPress={confirmEndPeriod}
			/>
		);
	}
	return (
		<ActionButton
			variant="filled"
			icon="cards"
			label={t("board.reveal")}
			onPress={() => revealCard(store, match.id)}
		/>
	);
}
