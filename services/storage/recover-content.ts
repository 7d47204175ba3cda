import * as z from "zod";

/** Returns the rows of `content` that satisfy `rowSchema`. */
export function recoverRows<Row>(content: unknown, rowSchema: z.ZodType<Row>): Row[] {
	if (!Array.isArray(content)) return [];
	return content.flatMap((row) => {
		const result = rowSchema.safeParse(row);
		return result.success ? [result.data] : [];
	});
}

const fieldsSchema = z.record(z.string(), z.unknown());

/**
 * Repairs `content` one validation issue at a time: an invalid array element is removed, and any
 * other invalid field takes its value from `defaults`. Returns null when a field has no default.
 */
export function recoverObject<Value>(
	content: unknown,
	schema: z.ZodType<Value>,
	defaults: Record<string, unknown>,
): Value | null {
	const result = schema.safeParse(content);
	if (result.success) return result.data;

	const fields = fieldsSchema.safeParse(content).data;
	const [fieldName, rowIndex] = result.error.issues[0]?.path ?? [];
	if (!fields || typeof fieldName !== "string") return null;

	const invalidValue = fields[fieldName];
	const repairedValue =
		Array.isArray(invalidValue) && typeof rowIndex === "number" && rowIndex < invalidValue.length
			? invalidValue.filter((_row, index) => index !== rowIndex)
			: defaults[fieldName];
	if (repairedValue === invalidValue) return null;
	return recoverObject({ ...fields, [fieldName]: repairedValue }, schema, defaults);
}
