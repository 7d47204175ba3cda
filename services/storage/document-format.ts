import * as z from "zod";
import { migrateVersion1Document } from "@/domain/migrate-version-1";
import { parseJson } from "@/domain/parse-json";
import { type CollectionName, FORMAT_VERSION } from "@/models/stored-data";

/** `data` is optional, so that a newer format is recognised whatever its other fields are. */
const envelopeSchema = z.object({ formatVersion: z.int(), data: z.unknown().optional() });

type DecodedDocument<Value> =
	| { status: "valid"; value: Value }
	/** `content` is the part that parsed as JSON, if any. */
	| { status: "corrupt"; content: unknown }
	| { status: "newer_format" };

export function encodeDocument(value: unknown): string {
	return JSON.stringify({ formatVersion: FORMAT_VERSION, data: value });
}

export function decodeDocument<Value>(
	text: string,
	collection: CollectionName,
	schema: z.ZodType<Value>,
): DecodedDocument<Value> {
	const envelope = envelopeSchema.safeParse(parseJson(text)).data;
	if (!envelope) return { status: "corrupt", content: undefined };
	if (envelope.formatVersion > FORMAT_VERSION) return { status: "newer_format" };

	const content =
		envelope.formatVersion === 1
			? migrateVersion1Document(collection, envelope.data)
			: envelope.data;
	const result = schema.safeParse(content);
	if (!result.success) return { status: "corrupt", content };
	return { status: "valid", value: result.data };
}
