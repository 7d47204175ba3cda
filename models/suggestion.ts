import * as z from "zod";
import { createRequiredTextSchema } from "./fields";
import { MAX_TEXT_LENGTH } from "./limits";

const SUGGESTION_KINDS = ["place", "relationship", "character", "emotion", "object"] as const;
export const suggestionKindSchema = z.enum(SUGGESTION_KINDS);

export const suggestionsSchema = z.partialRecord(
	suggestionKindSchema,
	createRequiredTextSchema(MAX_TEXT_LENGTH.suggestion),
);
