import * as z from "zod";
import { MAX_COUNT, MAX_TEXT_LENGTH, type NumberRange, RANGES } from "./limits";

export function createIntegerSchema(range: NumberRange): z.ZodInt {
	return z.int().min(range.min).max(range.max);
}

export function createRequiredTextSchema(maxLength: number): z.ZodString {
	return z.string().trim().min(1).max(maxLength);
}

/** The empty string stands for an absent value. */
export function createOptionalTextSchema(maxLength: number): z.ZodString {
	return z.string().trim().max(maxLength);
}

/** Ids become part of storage keys and file names, so they exclude separators. */
export const idSchema = z.string().regex(/^[a-zA-Z0-9-]{1,64}$/);
export const timestampSchema = z.iso.datetime();
export const durationSecSchema = createIntegerSchema(RANGES.durationSec);
export const turnSecSchema = createIntegerSchema(RANGES.turnSec);
export const durationsSecSchema = z.array(turnSecSchema).max(MAX_COUNT.durationsPerCard);
/** An index into `listTurns(improvisation)`. */
export const turnIndexSchema = z.int().nonnegative();
export const playersSchema = createIntegerSchema(RANGES.players);
export const themeTextSchema = createRequiredTextSchema(MAX_TEXT_LENGTH.theme);
export const categoryNameSchema = createRequiredTextSchema(MAX_TEXT_LENGTH.categoryName);

export const natureSchema = z.enum(["mixed", "compared"]);
export type Nature = z.infer<typeof natureSchema>;
