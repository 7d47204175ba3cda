import { useTranslation } from "react-i18next";
import { type MenuItem, useSheets } from "@/contexts/sheet-context";
import { useAppStore } from "@/contexts/store-context";
import { formatCardTheme } from "@/domain/labels";
import { isOvertime } from "@/domain/match-queries";
import { listPlayNextCandidates } from "@/domain/play/deck";
import { getAdjacentPosition, listMoveTargets } from "@/domain/programme/programme";
import type { Card } from "@/models/card";
import type { Match } from "@/models/match";
import { playCardNext } from "@/store/play/play-actions";
import { deleteCard, moveCard, redrawCard } from "@/store/programme/programme-actions";
import { useCardEditor } from "./use-card-editor";

interface CardMenus {
	/** Move up and Move down, each only when it has a target position. */
	stepItems: MenuItem[];
	showCardMenu: () => void;
}

/** Returns a function that lists one item per period that a card can move to. */
export function usePeriodMoveItems(match: Match): (card: Card) => MenuItem[] {
	const { t } = useTranslation();
	const store = useAppStore();
	return (card) =>
		listMoveTargets(match, card).map((period) => ({
			label: t(
				isOvertime(match, period) ? "programme.move.toOvertime" : "programme.move.toPeriod",
				{ period },
			),
			icon: "arrow-right-bottom",
			onPress: () => moveCard(store, match.id, card, { period }),
		}));
}

export function useCardMenus(match: Match, card: Card): CardMenus {
	const { t } = useTranslation();
	const store = useAppStore();
	const { showMenu } = useSheets();
	const { openCard } = useCardEditor(match);
	const listPeriodItems = usePeriodMoveItems(match);

	const stepItems = (["up", "down"] as const).flatMap((direction): MenuItem[] => {
		const position = getAdjacentPosition(match, card, direction);
		if (!position) return [];
		return [
			{
				label: t(`programme.move.${direction}`),
				icon: `arrow-${direction}`,
				onPress: () => moveCard(store, match.id, card, position),
			},
		];
	});

	function showCardMenu(): void {
		showMenu({
			title: formatCardTheme(card, t),
			items: [
				listPlayNextCandidates(match).includes(card) && {
					label: t("board.playNext"),
					icon: "arrow-collapse-up",
					onPress: () => playCardNext(store, match.id, card.id),
				},
				{ label: t("programme.editCard"), icon: "pencil-outline", onPress: () => openCard(card) },
				{
					label: t("quick.redraw"),
					icon: "dice-multiple",
					onPress: () => redrawCard(store, match.id, card),
				},
				...stepItems,
				...listPeriodItems(card),
				{
					label: t("actions.delete"),
					icon: "delete-outline",
					isDestructive: true,
					onPress: () => deleteCard(store, match.id, card.id),
				},
			],
		});
	}

	return { stepItems, showCardMenu };
}
