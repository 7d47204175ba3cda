import type { TFunction } from "i18next";
import { MAX_TEXT_LENGTH } from "@/models/limits";
import type { ImportPreview } from "@/store/import-export/import-actions";

interface RowText {
	title: string;
	details?: string;
}

export interface ImportListItem extends RowText {
	id: string;
	section: "refused" | "categories" | "themes" | "duplicates";
	isHeader: boolean;
}

/** A refused row can be a whole file without line breaks. */
const MAX_EXCERPT_LENGTH = 80;

function createExcerpt(text: string): string {
	return text.length > MAX_EXCERPT_LENGTH ? `${text.slice(0, MAX_EXCERPT_LENGTH)}…` : text;
}

/** Returns the preview as one list. The refused rows come first, since they need attention. */
export function listPreviewRows({ list, plan }: ImportPreview, t: TFunction): ImportListItem[] {
	const categoryNames = new Map<string | null, string>(
		plan.bank.categories.map(({ id, name }) => [id, name]),
	);

	function listSectionRows(section: ImportListItem["section"], rows: RowText[]): ImportListItem[] {
		if (rows.length === 0) return [];
		const header = {
			id: section,
			section,
			isHeader: true,
			title: t(`import.section.${section}`, { count: rows.length }),
		};
		return [
			header,
			...rows.map((row, rowIndex) => ({
				...row,
				id: `${section}:${rowIndex}`,
				section,
				isHeader: false,
			})),
		];
	}

	const refusedRows = list.refusedRows.map(({ rowNumber, text, reason }) => ({
		title: t("import.refusedRow", {
			rowNumber,
			reason: t(`import.reason.${reason}`, MAX_TEXT_LENGTH),
		}),
		details: createExcerpt(text),
	}));
	return [
		...listSectionRows("refused", refusedRows),
		...listSectionRows(
			"categories",
			plan.addedCategories.map(({ name }) => ({ title: name })),
		),
		...listSectionRows(
			"themes",
			plan.addedThemes.map(({ text, categoryId }) => ({
				title: text,
				details: categoryNames.get(categoryId),
			})),
		),
		...listSectionRows(
			"duplicates",
			[...plan.duplicateTexts, ...list.duplicateTexts].map((title) => ({ title })),
		),
	];
}
