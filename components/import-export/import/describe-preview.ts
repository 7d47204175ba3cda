import type { TFunction } from "i18next";
import { truncateText } from "@/domain/import-export/import/cells/parse-cells";
import type { CardWarning } from "@/domain/import-export/import/parse-card";
import type { RosterList } from "@/domain/import-export/import/parse-roster";
import type { PlannedCard } from "@/domain/import-export/import/plan-card-import";
import type { ThemeImportPlan } from "@/domain/import-export/import/plan-theme-import";
import { formatCardTheme, formatPeriodName, joinDetails } from "@/domain/labels";
import { translateMessage } from "@/i18n/message";
import type { CardContent } from "@/models/card";
import { MAX_COUNT, MAX_TEXT_LENGTH, RANGES } from "@/models/limits";
import type { Theme } from "@/models/theme";
import type { ImportPreview } from "@/store/import-export/import-actions";
import { BANK_LIMIT_MESSAGES } from "@/store/themes/bank-updates";

export type PreviewRow =
	| { kind: "header" | "added" | "refused" | "omitted"; title: string; details?: string }
	| { kind: "card"; card: CardContent; warnings: string[] };

/** What the preview says about the values of one kind of import. */
interface ValueDescription {
	headline: string;
	/** null when there is nothing to add. */
	confirmLabel: string | null;
	/** The limit that refuses the import. */
	limitMessage: string | null;
	warning: string | null;
	rows: PreviewRow[];
	duplicateTexts: string[];
}

interface PreviewDescription extends Omit<ValueDescription, "rows" | "duplicateTexts"> {
	/** The counts of the rows that are not added. */
	omissions: string;
	rows: (PreviewRow & { id: string })[];
}

type PreviewOf<Kind> = Extract<ImportPreview, { kind: Kind }>;

const MAX_EXCERPT_LENGTH = 80;
const LIMIT_VALUES = {
	...MAX_TEXT_LENGTH,
	maxPeriod: RANGES.periods.max,
	maxPlayerCount: RANGES.minPlayerCount.max,
};

function createSection(title: string, rows: PreviewRow[], details?: string): PreviewRow[] {
	return rows.length === 0 ? [] : [{ kind: "header", title, details }, ...rows];
}

/** Returns the largest change that `plan` makes, which names the import, or null when it makes none. */
export function getMainChange(
	plan: ThemeImportPlan,
): { change: keyof ThemeImportPlan & `${string}${"Themes" | "Categories"}`; count: number } | null {
	const changes = [
		"addedThemes",
		"categorisedThemes",
		"addedCategories",
		"completedCategories",
	] as const;
	const change = changes.find((name) => plan[name].length > 0);
	return change ? { change, count: plan[change].length } : null;
}

function describeThemes({ list, plan }: PreviewOf<"themes">, t: TFunction): ValueDescription {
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
				details: truncateText(rule, MAX_EXCERPT_LENGTH),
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

function formatWarning({ role, text }: CardWarning, t: TFunction): string {
	return t(`import.cards.warning.${role}`, {
		...LIMIT_VALUES,
		text: truncateText(text, MAX_EXCERPT_LENGTH),
	});
}

/** Returns the first cell that was not understood and the count of the others, then of missing natures. */
function summariseWarnings(cards: readonly PlannedCard[], t: TFunction): string | null {
	const warnings = cards.flatMap(({ rowNumber, warnings }) =>
		warnings.map((warning) => ({ ...warning, rowNumber })),
	);
	const [first, ...others] = warnings.filter(({ text }) => text !== "");
	const missingNatureCount = warnings.filter(({ text }) => text === "").length;
	const sentences = [
		first && t("import.row", { rowNumber: first.rowNumber, text: formatWarning(first, t) }),
		others.length > 0 && t("import.cards.otherWarnings", { count: others.length }),
		missingNatureCount > 0 && t("import.cards.missingNatures", { count: missingNatureCount }),
	];
	return sentences.filter(Boolean).join(" ") || null;
}

function describeCards({ plan, match }: PreviewOf<"cards">, t: TFunction): ValueDescription {
	const count = plan.addedCards.length;
	const periods = [...new Set(plan.addedCards.map((card) => card.period))].sort();
	// A draft gains the periods that it lacks, so none of them is overtime.
	const plannedMatch = match.status === "draft" ? { ...match, periods: RANGES.periods.max } : match;
	const rows = periods.flatMap((period) => {
		const cards = plan.addedCards.filter((card) => card.period === period);
		return createSection(
			formatPeriodName(plannedMatch, period, t),
			cards.map(({ content, warnings }) => ({
				kind: "card",
				card: content,
				warnings: warnings
					.filter(({ text }) => text !== "")
					.map((warning) => formatWarning(warning, t)),
			})),
			t("card.count", { count: cards.length }),
		);
	});
	const cardCount = t("card.count", { count });
	return {
		headline:
			count === 0
				? t("import.cards.nothingNew")
				: t("import.cards.headline", { cardCount, count: periods.length }),
		confirmLabel: count === 0 ? null : t("import.cards.confirm", { count }),
		limitMessage: plan.exceedsLimit
			? t("import.cards.limit", { maximum: MAX_COUNT.cardsPerMatch })
			: null,
		warning: summariseWarnings(plan.addedCards, t),
		rows,
		duplicateTexts: plan.duplicateCards.map(({ content }) => formatCardTheme(content, t)),
	};
}

function describeRoster({ roster }: RosterList, t: TFunction): ValueDescription {
	const count = roster.players.length;
	const maximum = MAX_COUNT.playersPerTeam;
	return {
		headline: count === 0 ? t("import.roster.nothingNew") : t("import.roster.headline", { count }),
		confirmLabel: count === 0 ? null : t("import.roster.confirm", { count }),
		limitMessage: count > maximum ? t("import.roster.limit", { maximum }) : null,
		warning: null,
		rows: createSection(
			roster.name ?? t("card.players"),
			roster.players.map((title) => ({ kind: "added", title })),
		),
		duplicateTexts: [],
	};
}

function describeValues(preview: ImportPreview, t: TFunction): ValueDescription {
	if (preview.kind === "themes") return describeThemes(preview, t);
	return preview.kind === "cards" ? describeCards(preview, t) : describeRoster(preview.list, t);
}

/** Lists every row of the input. The refused rows come first, since they need attention. */
export function describePreview(preview: ImportPreview, t: TFunction): PreviewDescription {
	const { rows: addedRows, duplicateTexts, ...description } = describeValues(preview, t);
	const { refusedRows, skippedRows } = preview.list;

	function createCountedSection(
		name: "refused" | "duplicates" | "skipped",
		rows: PreviewRow[],
	): PreviewRow[] {
		return createSection(t(`import.section.${name}`, { count: rows.length }), rows);
	}
	const refusedSection = createCountedSection(
		"refused",
		refusedRows.map(({ rowNumber, text, reason }) => ({
			kind: "refused",
			title: t("import.row", { rowNumber, text: t(`import.reason.${reason}`, LIMIT_VALUES) }),
			details: truncateText(text, MAX_EXCERPT_LENGTH),
		})),
	);
	const omittedSections = [
		...createCountedSection(
			"duplicates",
			duplicateTexts.map((title) => ({ kind: "omitted", title })),
		),
		...createCountedSection(
			"skipped",
			skippedRows.map(({ rowNumber, text }) => ({
				kind: "omitted",
				title: truncateText(text, MAX_EXCERPT_LENGTH),
				details: t("import.rowNumber", { rowNumber }),
			})),
		),
	];
	const rows = [...refusedSection, ...addedRows, ...omittedSections];
	return {
		...description,
		omissions: joinDetails(
			[...refusedSection, ...omittedSections].map((row) => row.kind === "header" && row.title),
		),
		rows: rows.map((row, rowIndex) => ({ ...row, id: String(rowIndex) })),
	};
}
