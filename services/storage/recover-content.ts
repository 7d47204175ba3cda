import * as z from "zod";
import { calculateHash } from "@/domain/calculate-hash";
import type { CorruptDocument } from "../repository";

export type Fields = Record<string, unknown>;

export interface Recovery<Value> extends Pick<CorruptDocument, "loss" | "matchTitle"> {
	/** null when nothing is usable. */
	value: Value | null;
}

const fieldsSchema = z.record(z.string(), z.unknown());

/** Returns the fields of `content`; none when it is not an object. */
export function getFields(content: unknown): Fields {
	return fieldsSchema.safeParse(content).data ?? {};
}

/** Returns the elements of `content`; none when it is not an array. */
export function getRows(content: unknown): unknown[] {
	return Array.isArray(content) ? content : [];
}

/** Returns an id for a row whose own is invalid. */
export function createRecoveredId(row: unknown, rowIndex: number): string {
	return `recovered-${calculateHash(JSON.stringify(row))}-${rowIndex}`;
}

/**
 * Repairs `content` one validation issue at a time: an invalid array element is removed, and any
 * other invalid field takes its value from `defaults`, as does an array with no valid element.
 * Returns null when a required field has no default.
 */
export function recoverObject<Value>(
	content: unknown,
	schema: z.ZodType<Value>,
	defaults: Fields,
): Value | null {
	const result = schema.safeParse(content);
	if (result.success) return result.data;

	const [fieldName, rowIndex] = result.error.issues[0]?.path ?? [];
	if (typeof fieldName !== "string") return null;

	const fields = getFields(content);
	const rows = getRows(fields[fieldName]);
	const otherRows = rows.filter((_row, index) => index !== rowIndex);
	const canRemoveRow = otherRows.length > 0 && otherRows.length < rows.length;
	const repairedValue = canRemoveRow ? otherRows : defaults[fieldName];
	if (repairedValue === fields[fieldName]) return null;
	return recoverObject({ ...fields, [fieldName]: repairedValue }, schema, defaults);
}

/** Repairs each row of `content` with `defaults`, and omits those that cannot be repaired. */
export function recoverList<Row>(
	content: unknown,
	rowSchema: z.ZodType<Row>,
	defaults: Fields,
): Recovery<Row[]> {
	const rows = getRows(content);
	const value = rows.flatMap(
		(row, rowIndex) =>
			recoverObject(row, rowSchema, { id: createRecoveredId(row, rowIndex), ...defaults }) ?? [],
	);
	if (value.length === 0) return { value: null, loss: { kind: "everything" } };

	const lostCount = rows.length - value.length;
	if (lostCount === 0) return { value, loss: { kind: "fields" } };
	return { value, loss: { kind: "rows", lostCount, rowCount: rows.length } };
}
