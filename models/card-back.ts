import * as z from "zod";
import { idSchema } from "./fields";

/** Built-in backs are vector designs with translated names, so they are not stored. */
export const BUILT_IN_CARD_BACK_IDS = [
	"stripes",
	"curtain",
	"spotlight",
	"harlequin",
	"rink",
	"confetti",
] as const;
export type BuiltInCardBackId = (typeof BUILT_IN_CARD_BACK_IDS)[number];

export const DEFAULT_CARD_BACK_ID: BuiltInCardBackId = "stripes";

/** A card back made from a photo. */
export const cardBackSchema = z.object({
	id: idSchema,
	/** Photos picked under format version 1 are JPEG files. */
	imageFileName: z.string().regex(/^[a-zA-Z0-9-]{1,64}\.(jpg|webp)$/),
});
export type CardBack = z.infer<typeof cardBackSchema>;
