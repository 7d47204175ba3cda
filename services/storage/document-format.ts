import * as z from "zod";

const FORMAT_VERSION = 1;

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

function parseEnvelope(text: string): z.infer<typeof envelopeSchema> | null {
	try {
		return envelopeSchema.parse(JSON.parse(text));
	} catch {
		return null;
	}
}

export function decodeDocument<Value>(
	text: string,
	schema: z.ZodType<Value>,
): DecodedDocument<Value> {
	const envelope = parseEnvelope(text);
	if (!envelope) return { status: "corrupt", content: undefined };
	if (envelope.formatVersion !== FORMAT_VERSION) return { status: "newer_format" };

	const result = schema.safeParse(envelope.data);
	if (!result.success) return { status: "corrupt", content: envelope.data };
	return { status: "valid", value: result.data };
}
