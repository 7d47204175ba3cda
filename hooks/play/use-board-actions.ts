import { useTranslation } from "react-i18next";
import { useSheets } from "@/contexts/sheet-context";
import { useAppStore } from "@/contexts/store-context";
import {
	findRevealedCard,
	isBlankCard,
	isInLastPeriod,
	listDeckCards,
} from "@/domain/match-queries";
import type { ButtonAction } from "@/hooks/button-action";
import { usePeriodMoveItems } from "@/hooks/programme/use-card-menus";
import type { Match } from "@/models/match";
import { discardCard, revealCard, swapStartingTeam } from "@/store/play/play-actions";
import { useEndDialogs } from "./use-end-dialogs";
import { usePlayCard } from "./use-play-card";

interface BoardActions {
	/** Reveal, Play, or End period once the deck is empty. */
	primary: ButtonAction;
	secondary: (ButtonAction & { isDisabled?: boolean })[];
	/** Set while a compared card is revealed. */
	swap?: ButtonAction;
}

/** The actions between two cards. */
export function useBoardActions(match: Match): BoardActions {
	const { t } = useTranslation();
	const store = useAppStore();
	const { showMenu } = useSheets();
	const { confirmEndPeriod } = useEndDialogs(match.id);
	const playCard = usePlayCard(match);
	const listMoveItems = usePeriodMoveItems(match);
	const matchId = match.id;
	const card = findRevealedCard(match);

	if (!card && listDeckCards(match).length === 0) {
		const label = t(isInLastPeriod(match) ? "board.endMatch" : "board.endPeriod");
		return { primary: { label, icon: "flag-checkered", onPress: confirmEndPeriod }, secondary: [] };
	}
	if (!card) {
		return {
			primary: {
				label: t("board.reveal"),
				icon: "cards",
				onPress: () => revealCard(store, matchId),
			},
			secondary: [],
		};
	}

	const moveItems = listMoveItems(card);
	const discard: ButtonAction = {
		label: t("board.discard"),
		icon: "close",
		onPress: () => discardCard(store, matchId),
	};
	const move: ButtonAction = {
		label: t("board.move"),
		icon: "arrow-right-bottom",
		onPress: () => showMenu({ title: t("board.moveTitle"), items: moveItems }),
	};
	const swap: ButtonAction = {
		label: t("board.swap"),
		icon: "swap-horizontal",
		onPress: () => swapStartingTeam(store, matchId),
	};
	return {
		primary: {
			label: t(isBlankCard(card) ? "board.setTheme" : "board.play"),
			icon: isBlankCard(card) ? "pencil" : "play",
			onPress: () => playCard(card),
		},
		secondary: [discard, { ...move, isDisabled: moveItems.length === 0 }],
		swap: card.nature === "compared" ? swap : undefined,
	};
}
