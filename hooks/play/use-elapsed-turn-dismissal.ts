import { useIsFocused } from "@react-navigation/native";
import { useLayoutEffect } from "react";
import { useAppState, useAppStore } from "@/contexts/store-context";
import { dismissElapsedTurn } from "@/store/play/play-actions";

/** For a screen that shows the phase of a match: while it is focused, an elapsed turn needs no banner. */
export function useElapsedTurnDismissal(matchId: string): void {
	const store = useAppStore();
	const isFocused = useIsFocused();
	const shouldDismiss = useAppState((state) => isFocused && state.elapsedTurn?.matchId === matchId);
	useLayoutEffect(() => {
		if (shouldDismiss) dismissElapsedTurn(store);
	}, [shouldDismiss, store]);
}
