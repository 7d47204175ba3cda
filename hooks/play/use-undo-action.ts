import { useTranslation } from "react-i18next";
import { useAppState, useAppStore } from "@/contexts/store-context";
import type { ButtonAction } from "@/hooks/button-action";
import { undoMatchChange } from "@/store/match-updates";

/** Returns null when the match's last change cannot be undone. */
export function useUndoAction(matchId: string): ButtonAction | null {
	const { t } = useTranslation();
	const store = useAppStore();
	const canUndo = useAppState((state) => state.previousMatch?.id === matchId);
	if (!canUndo) return null;
	return { label: t("actions.undo"), icon: "undo", onPress: () => undoMatchChange(store) };
}
