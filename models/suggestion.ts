import * as z from "zod";
import { createRequiredTextSchema } from "./fields";
import { MAX_TEXT_LENGTH } from "./limits";

const suggestionKindSchema = z.enum(["place", "relationship", "character", "emotion", "object"]);

export const suggestionsSchema = z.partialRecord(
	suggestionKindSchema,
	createRequiredTextSchema(MAX_TEXT_LENGTH.suggestion),
);
