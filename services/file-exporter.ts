export type TextFileType = "txt" | "csv" | "json" | "kazoo";

/**
 * Writes `<baseName>.<extension>` and opens it in the system share sheet.
 * A cancelled share resolves like a completed one. Callers run one export at a time.
 */
export interface FileExporter {
	shareText(baseName: string, fileType: TextFileType, text: string): Promise<void>;
	/** Prints `html` on A4 pages. */
	sharePdf(baseName: string, html: string): Promise<void>;
}
