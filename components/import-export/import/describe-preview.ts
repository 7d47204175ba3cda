import type { TFunction } from "i18next";
import type { RosterList } from "@/domain/import-export/import/parse-roster";
import type { Table } from "@/domain/import-export/import/table/table";
import { joinDetails } from "@/domain/labels";
import { MAX_COUNT, MAX_TEXT_LENGTH, RANGES } from "@/models/limits";
import type { ImportPreview } from "@/store/import-export/import-actions";
import { describeCards } from "./describe-cards";
import { describeThemes } from "./describe-themes";
import {
	createExcerpt,
	createSection,
	type PreviewRow,
	type ValueDescription,
} from "./preview-rows";

interface PreviewDescription extends Omit<ValueDescription, "rows" | "duplicateTexts"> {
	/** The counts of the rows that are not added. */
	omissions: string;
	rows: (PreviewRow & { id: string })[];
}

const LIMIT_VALUES = { ...MAX_TEXT_LENGTH, maxPlayerCount: RANGES.minPlayerCount.max };

function describeRoster({ roster, table }: RosterList, t: TFunction): ValueDescription {
	const count = roster.players.length;
	const lastNameIndex = table.roles.indexOf("lastName");
	const maximum = MAX_COUNT.playersPerTeam;
	return {
		headline: count === 0 ? t("import.roster.nothingNew") : t("import.roster.headline", { count }),
		confirmLabel: count === 0 ? null : t("import.roster.confirm", { count }),
		limitMessage: count > maximum ? t("import.roster.limit", { maximum }) : null,
		warning:
			table.headers[lastNameIndex] === ""
				? t("import.roster.guessedLastNames", { columnNumber: lastNameIndex + 1 })
				: null,
		rows: createSection(
			roster.name ?? t("card.players"),
			roster.players.map((title) => ({
				kind: "added",
				title,
				teamColour: roster.colour ?? undefined,
			})),
		),
		duplicateTexts: [],
	};
}

function describeValues(preview: ImportPreview, t: TFunction): ValueDescription {
	if (preview.kind === "themes") return describeThemes(preview.list, preview.plan, t);
	if (preview.kind === "cards") return describeCards(preview, t);
	return describeRoster(preview.list, t);
}

function describeAmbiguousRows({ rows }: Table, t: TFunction): string | null {
	const texts = rows.flatMap((row) => row.ambiguousText ?? []);
	if (texts[0] === undefined) return null;
	return t("import.ambiguousNotes", { count: texts.length, text: createExcerpt(texts[0]) });
}

/** Lists every row of the input. The refused rows come first, since they need attention. */
export function describePreview(preview: ImportPreview, t: TFunction): PreviewDescription {
	const { rows: addedRows, duplicateTexts, ...description } = describeValues(preview, t);
	const { table, refusedRows, skippedRows } = preview.list;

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
			details: createExcerpt(text),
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
				title: createExcerpt(text),
				details: t("import.rowNumber", { rowNumber }),
			})),
		),
	];
	const rows = [...refusedSection, ...addedRows, ...omittedSections];
	return {
		...description,
		warning:
			[description.warning, describeAmbiguousRows(table, t)].filter(Boolean).join(" ") || null,
		omissions: joinDetails(
			[...refusedSection, ...omittedSections].map((row) => row.kind === "header" && row.title),
		),
		rows: rows.map((row, rowIndex) => ({ ...row, id: String(rowIndex) })),
	};
}
