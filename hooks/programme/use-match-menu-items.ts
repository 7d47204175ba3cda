import { useTranslation } from "react-i18next";
import { type MenuItem, useSheets } from "@/contexts/sheet-context";
import { useAppStore } from "@/contexts/store-context";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import type { Match } from "@/models/match";
import { deleteMatch, duplicateMatch } from "@/store/programme/match-actions";

interface MatchMenuItems {
	setupItem: MenuItem;
	sendItem: MenuItem;
	duplicateItem: MenuItem;
	deleteItem: MenuItem;
}

/** The menu items that apply to a match whatever its status. */
export function useMatchMenuItems(match: Match): MatchMenuItems {
	const { t } = useTranslation();
	const store = useAppStore();
	const navigation = useAppNavigation();
	const { showDialog } = useSheets();

	function openDuplicate(): void {
		const matchId = duplicateMatch(store, match, t("matches.copyTitle", { title: match.title }));
		// `pop` reuses an open Match screen, so the stack does not grow.
		navigation.navigate("Match", { matchId }, { pop: true });
	}

	function deleteAndClose(): void {
		navigation.popTo("Tabs");
		deleteMatch(store, match.id);
	}

	function confirmDelete(): void {
		showDialog({
			title: t("matches.deleteTitle"),
			body: t("matches.deleteBody", { title: match.title }),
			actions: [{ label: t("actions.delete"), variant: "destructive", onPress: deleteAndClose }],
		});
	}

	return {
		setupItem: {
			label: t("setup.edit"),
			icon: "account-edit-outline",
			onPress: () => navigation.navigate("MatchSetup", { matchId: match.id }),
		},
		sendItem: {
			label: t("matchFile.send"),
			icon: "send-outline",
			onPress: () => navigation.navigate("SendMatch", { matchId: match.id }),
		},
		duplicateItem: { label: t("matches.duplicate"), icon: "content-copy", onPress: openDuplicate },
		deleteItem: {
			label: t("matches.delete"),
			icon: "delete-outline",
			isDestructive: true,
			onPress: confirmDelete,
		},
	};
}
