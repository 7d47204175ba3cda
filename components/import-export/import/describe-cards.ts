import type { TFunction } from "i18next";
import type { CardWarning } from "@/domain/import-export/import/parse-card";
import type { PlannedCard } from "@/domain/import-export/import/plan-card-import";
import type { ColumnRoles } from "@/domain/import-export/import/table/column-roles";
import { formatCardTheme, formatPeriodName } from "@/domain/labels";
import { MAX_COUNT, MAX_TEXT_LENGTH, RANGES } from "@/models/limits";
import type { ImportPreview } from "@/store/import-export/import-actions";
import { createExcerpt, createSection, type ValueDescription } from "./preview-rows";

function formatWarning({ role, text }: CardWarning, t: TFunction): string {
	return t(`import.cards.warning.${role}`, {
		...MAX_TEXT_LENGTH,
		maxPeriod: RANGES.periods.max,
		text: createExcerpt(text),
	});
}

/** Names the first cell that was not understood, counts the others, and says what takes a default. */
function summariseWarnings(
	cards: readonly PlannedCard[],
	roles: ColumnRoles,
	t: TFunction,
): string | null {
	const warnings = cards.flatMap(({ rowNumber, warnings }) =>
		warnings.map((warning) => ({ ...warning, rowNumber })),
	);
	const [first, ...others] = warnings.filter(({ text }) => text !== "");
	const missingNatureCount = warnings.filter(({ text }) => text === "").length;
	const sentences = [
		first && t("import.row", { rowNumber: first.rowNumber, text: formatWarning(first, t) }),
		others.length > 0 && t("import.cards.otherWarnings", { count: others.length }),
		missingNatureCount > 0 && t("import.cards.missingNatures", { count: missingNatureCount }),
		cards.length > 0 && !roles.includes("duration") && t("import.cards.missingDurations"),
	];
	return sentences.filter(Boolean).join(" ") || null;
}

export function describeCards(
	{ match, list, plan }: Extract<ImportPreview, { kind: "cards" }>,
	t: TFunction,
): ValueDescription {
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
		warning: summariseWarnings(plan.addedCards, list.table.roles, t),
		rows,
		duplicateTexts: plan.duplicateCards.map(({ content }) => formatCardTheme(content, t)),
	};
}
