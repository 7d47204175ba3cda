import * as z from "zod";
import { createRequiredTextSchema } from "./fields";
import { MAX_TEXT_LENGTH } from "./limits";

export const SUGGESTION_KINDS = [
	"place",
	"relationship",
	"character",
	"emotion",
	"object",
] as const;
export const suggestionKindSchema = z.enum(SUGGESTION_KINDS);
export type SuggestionKind = z.infer<typeof suggestionKindSchema>;

export const suggestionsSchema = z.partialRecord(
	suggestionKindSchema,
	createRequiredTextSchema(MAX_TEXT_LENGTH.suggestion),
);
export type Suggestions = z.infer<typeof suggestionsSchema>;
