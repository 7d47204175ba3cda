import { useTranslation } from "react-i18next";
import { type MenuRequest, useSheets } from "@/contexts/sheet-context";
import { useAppStore } from "@/contexts/store-context";
import { canReturnToDraft } from "@/domain/play/reopen";
import { useMatchMenuItems } from "@/hooks/programme/use-match-menu-items";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import type { Match } from "@/models/match";
import { returnToDraft } from "@/store/play/lifecycle-actions";

/** The items of the board's menu that open another screen. */
export function useBoardLinks(match: Match): MenuRequest["items"] {
	const { t } = useTranslation();
	const store = useAppStore();
	const navigation = useAppNavigation();
	const { showDialog } = useSheets();
	const { setupItem } = useMatchMenuItems(match);
	const params = { matchId: match.id };

	function confirmReturnToDraft(): void {
		const applyChange = (): void => returnToDraft(store, match.id);
		if (match.fouls.length === 0) {
			applyChange();
			return;
		}
		showDialog({
			title: t("board.returnToDraftTitle"),
			body: t("board.returnToDraftBody", { count: match.fouls.length }),
			actions: [{ label: t("board.returnToDraft"), variant: "destructive", onPress: applyChange }],
		});
	}

	return [
		{
			label: t("log.title"),
			icon: "format-list-bulleted",
			onPress: () => navigation.navigate("MatchLog", params),
		},
		{
			label: t("programme.title"),
			icon: "cards-outline",
			onPress: () => navigation.navigate("Programme", params),
		},
		setupItem,
		{
			label: t("rules.thisMatch"),
			icon: "scale-balance",
			onPress: () => navigation.navigate("MatchRules", params),
		},
		canReturnToDraft(match) && {
			label: t("board.returnToDraft"),
			icon: "file-edit-outline",
			onPress: confirmReturnToDraft,
		},
	];
}
