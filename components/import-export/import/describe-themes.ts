import type { TFunction } from "i18next";
import type { ThemeList } from "@/domain/import-export/import/parse-theme-list";
import type { ThemeImportPlan } from "@/domain/import-export/import/plan-theme-import";
import { translateMessage } from "@/i18n/message";
import type { Theme } from "@/models/theme";
import { BANK_LIMIT_MESSAGES } from "@/store/themes/bank-updates";
import {
	createExcerpt,
	createSection,
	type PreviewRow,
	type ValueDescription,
} from "./preview-rows";

const CHANGES_BY_PRIORITY = [
	"addedThemes",
	"categorisedThemes",
	"addedCategories",
	"completedCategories",
] as const;

/** Returns the change after which the import is named, or null when `plan` makes none. */
export function getMainChange(
	plan: ThemeImportPlan,
): { change: (typeof CHANGES_BY_PRIORITY)[number]; count: number } | null {
	const change = CHANGES_BY_PRIORITY.find((name) => plan[name].length > 0);
	return change ? { change, count: plan[change].length } : null;
}

export function describeThemes(
	list: ThemeList,
	plan: ThemeImportPlan,
	t: TFunction,
): ValueDescription {
	const categoryNames = new Map<string | null, string>(
		plan.bank.categories.map(({ id, name }) => [id, name]),
	);
	const createThemeRow = ({ text, categoryId }: Theme): PreviewRow => ({
		kind: "added",
		title: text,
		details: categoryNames.get(categoryId),
	});
	const categorySections = (["addedCategories", "completedCategories"] as const).flatMap((change) =>
		createSection(
			t(`import.themes.section.${change}`, { count: plan[change].length }),
			plan[change].map(({ name, rule }) => ({
				kind: "added",
				title: name,
				details: createExcerpt(rule),
			})),
		),
	);
	const themeSections = (["addedThemes", "categorisedThemes"] as const).flatMap((change) =>
		createSection(
			t(`import.themes.section.${change}`, { count: plan[change].length }),
			plan[change].map(createThemeRow),
		),
	);
	const main = getMainChange(plan);
	return {
		headline: main
			? t(`import.themes.section.${main.change}`, { count: main.count })
			: t("import.themes.nothingNew"),
		confirmLabel: main && t(`import.themes.confirm.${main.change}`, { count: main.count }),
		limitMessage:
			plan.exceededLimit && translateMessage(BANK_LIMIT_MESSAGES[plan.exceededLimit], t),
		warning: null,
		rows: [...categorySections, ...themeSections],
		duplicateTexts: [...plan.duplicateTexts, ...list.duplicateTexts],
	};
}
