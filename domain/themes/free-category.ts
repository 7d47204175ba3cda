import { getDuplicateKey } from "@/domain/text";

const FREE_CATEGORY_KEYS = ["free", "libre"];

/** Returns true for no category, and for one named Free or Libre. */
export function isFreeCategory(categoryName: string | null): boolean {
	return categoryName === null || FREE_CATEGORY_KEYS.includes(getDuplicateKey(categoryName));
}
