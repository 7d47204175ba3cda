import * as z from "zod";
import { FORMAT_VERSION } from "@/models/stored-data";

// The checks that a backup and a match file share.

const newerFormatSchema = z.object({ formatVersion: z.int().gt(FORMAT_VERSION) });

/** Finds `format` in `text` without parsing it, so that a truncated file is identified too. */
export function hasFormatSignature(text: string, format: string): boolean {
	return new RegExp(`"format"\\s*:\\s*"${format}"`).test(text);
}

export function hasNewerFormatVersion(content: unknown): boolean {
	return newerFormatSchema.safeParse(content).success;
}

export function hasUniqueIds(rows: readonly { id: string }[]): boolean {
	return new Set(rows.map(({ id }) => id)).size === rows.length;
}
