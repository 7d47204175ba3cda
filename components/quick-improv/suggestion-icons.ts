import type { SuggestionKind } from "@/models/suggestion";
import type { IconName } from "@/theme/font-assets";

export const SUGGESTION_ICONS: Record<SuggestionKind, IconName> = {
	place: "map-marker-outline",
	relationship: "account-heart-outline",
	character: "drama-masks",
	emotion: "emoticon-outline",
	object: "cube-outline",
};
