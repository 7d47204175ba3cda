import type { TFunction } from "i18next";
import type { Language } from "@/i18n/language";
import type { Category } from "@/models/theme";

export interface DocumentContext {
	t: TFunction;
	language: Language;
	/** A card stores only its category's name; the rule is looked up here. */
	categories: readonly Category[];
	/** Part of the estimated running time of each card. */
	caucusSec: number;
}
