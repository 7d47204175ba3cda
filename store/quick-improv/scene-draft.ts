import type { SceneDraft } from "@/domain/quick-improv/quick-scene";
import type { AppStore } from "@/store/app-store";

export function updateSceneDraft(store: AppStore, changes: Partial<SceneDraft>): void {
	store.setState(({ sceneDraft }) => ({ sceneDraft: { ...sceneDraft, ...changes } }));
}
