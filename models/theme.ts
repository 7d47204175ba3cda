import * as z from "zod";
import {
	categoryNameSchema,
	createIntegerSchema,
	createOptionalTextSchema,
	durationsSecSchema,
	idSchema,
	themeTextSchema,
	timestampSchema,
} from "./fields";
import { MAX_TEXT_LENGTH, RANGES } from "./limits";

export const categoryInputSchema = z.object({
	name: categoryNameSchema,
	rule: createOptionalTextSchema(MAX_TEXT_LENGTH.categoryRule),
	/** Empty when the category has no default. */
	defaultDurationsSec: durationsSecSchema,
	minPlayerCount: createIntegerSchema(RANGES.minPlayerCount),
});
export type CategoryInput = z.infer<typeof categoryInputSchema>;

export const BLANK_CATEGORY_INPUT: CategoryInput = {
	name: "",
	rule: "",
	defaultDurationsSec: [],
	minPlayerCount: RANGES.minPlayerCount.min,
};

export const categorySchema = categoryInputSchema.extend({
	id: idSchema,
	createdAt: timestampSchema,
	/** Latest first. A card keeps its category's name through a rename, and finds the rule by these. */
	formerNames: z.array(categoryNameSchema).optional(),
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
	/** Excludes the theme from draws. Absent until set, to keep the bank small. */
	isHidden: z.boolean().optional(),
	/** The theme's category while the bank lacks it. `categoryId` is then null. */
	missingCategoryId: idSchema.optional(),
});
export type Theme = z.infer<typeof themeSchema>;

export interface ThemeBank {
	categories: Category[];
	themes: Theme[];
}
