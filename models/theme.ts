import * as z from "zod";
import {
	categoryNameSchema,
	createOptionalTextSchema,
	durationSecSchema,
	idSchema,
	themeTextSchema,
	timestampSchema,
} from "./fields";
import { MAX_TEXT_LENGTH } from "./limits";

export const categoryInputSchema = z.object({
	name: categoryNameSchema,
	rule: createOptionalTextSchema(MAX_TEXT_LENGTH.categoryRule),
	defaultDurationSec: durationSecSchema.nullable(),
});
export type CategoryInput = z.infer<typeof categoryInputSchema>;

export const categorySchema = categoryInputSchema.extend({
	id: idSchema,
	createdAt: timestampSchema,
});
export type Category = z.infer<typeof categorySchema>;

export const themeInputSchema = z.object({
	text: themeTextSchema,
	categoryId: idSchema.nullable(),
});
export type ThemeInput = z.infer<typeof themeInputSchema>;

export const themeSchema = themeInputSchema.extend({
	id: idSchema,
	createdAt: timestampSchema,
});
export type Theme = z.infer<typeof themeSchema>;

export interface ThemeBank {
	categories: Category[];
	themes: Theme[];
}
