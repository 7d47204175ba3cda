import { useAppState } from "@/contexts/store-context";
import { createQuickScene, getDraftCategory } from "@/domain/quick-improv/quick-scene";
import type { QuickScene } from "@/models/session";
import type { Category } from "@/models/theme";
import { selectQuickCategory } from "@/store/quick-improv/quick-draw-actions";

/** Returns the scene that starts next; null when there is no theme to draw. */
export function useQuickScene(): QuickScene | null {
	const draft = useAppState((state) => state.sceneDraft);
	const options = useAppState((state) => state.quickOptions);
	return createQuickScene(draft, options, useAppState(selectQuickCategory));
}

export function useSceneCategory(): Category | null {
	return useAppState((state) => getDraftCategory(state.sceneDraft, selectQuickCategory(state)));
}
