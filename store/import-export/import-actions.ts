import {
	parseThemeList,
	type ThemeList,
	type ThemeListOptions,
} from "@/domain/import-export/import/parse-theme-list";
import {
	planThemeImport,
	type ThemeImportPlan,
} from "@/domain/import-export/import/plan-theme-import";
import type { AppStore } from "@/store/app-store";
import { saveChanges } from "@/store/persistence";
import { getThemeBank, replaceBank } from "@/store/themes/bank-updates";
import { waitForNextFrame } from "@/store/wait-for-next-frame";

export interface ImportPreview {
	text: string;
	list: ThemeList;
	plan: ThemeImportPlan;
}

function planImport(store: AppStore, list: ThemeList): ThemeImportPlan {
	return planThemeImport(getThemeBank(store), list.themes, store.services.randomSource, Date.now());
}

/** Plans the import of `text` without storing anything. */
export async function previewThemeImport(
	store: AppStore,
	text: string,
	options: ThemeListOptions,
): Promise<ImportPreview> {
	await waitForNextFrame();
	const list = parseThemeList(text, options);
	await waitForNextFrame();
	return { text, list, plan: planImport(store, list) };
}

/** Adds the themes of `list` to the bank as it is now. Resolves to null when they do not fit. */
export async function importThemes(
	store: AppStore,
	list: ThemeList,
): Promise<ThemeImportPlan | null> {
	await waitForNextFrame();
	const plan = planImport(store, list);
	if (!replaceBank(store, plan.bank)) return null;
	await saveChanges(store);
	return plan;
}
