import { useLayoutEffect } from "react";
import { useAppState, useAppStore } from "@/contexts/store-context";
import { listDrawPool } from "@/domain/quick-improv/draw";
import {
	clearSceneDraft,
	drawQuickScene,
	selectQuickCategory,
} from "@/store/quick-improv/quick-draw-actions";

/** Draws a scene when Quick Improv opens, and whenever it has none while the pool has a theme. */
export function useSceneDraw(): void {
	const store = useAppStore();
	const themes = useAppState((state) => state.themes);
	const categories = useAppState((state) => state.categories);
	const categoryId = useAppState(selectQuickCategory)?.id ?? null;
	const excludedCategoryIds = useAppState((state) => state.quickOptions.excludedCategoryIds);
	const isEmpty = useAppState(
		({ sceneDraft }) => !sceneDraft.draw && sceneDraft.typedText === null,
	);
	const needsDraw =
		isEmpty && listDrawPool({ themes, categories }, { categoryId, excludedCategoryIds }).length > 0;

	useLayoutEffect(() => {
		// Keep going can leave a scene behind while this screen is closed.
		clearSceneDraft(store);
		return () => clearSceneDraft(store);
	}, [store]);
	useLayoutEffect(() => {
		if (needsDraw) drawQuickScene(store);
	}, [needsDraw, store]);
}
