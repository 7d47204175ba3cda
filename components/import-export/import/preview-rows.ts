import { truncateText } from "@/domain/import-export/import/cells/parse-cells";
import type { CardContent } from "@/models/card";

export type PreviewRow =
	| { kind: "header" | "refused" | "omitted"; title: string; details?: string }
	| { kind: "added"; title: string; details?: string; teamColour?: string }
	| { kind: "card"; card: CardContent; warnings: string[] };

/** The texts and rows of the preview that depend on the kind of import. */
export interface ValueDescription {
	headline: string;
	/** null when there is nothing to add. */
	confirmLabel: string | null;
	/** The limit that refuses the import. */
	limitMessage: string | null;
	warning: string | null;
	rows: PreviewRow[];
	duplicateTexts: string[];
}

const MAX_EXCERPT_LENGTH = 80;

export function createExcerpt(text: string): string {
	return truncateText(text, MAX_EXCERPT_LENGTH);
}

/** Returns `rows` under a header, or nothing when there are none. */
export function createSection(title: string, rows: PreviewRow[], details?: string): PreviewRow[] {
	return rows.length === 0 ? [] : [{ kind: "header", title, details }, ...rows];
}
