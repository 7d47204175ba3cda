import { DEFAULT_DURATION_SEC } from "@/models/card";
import type { Category } from "@/models/theme";

/** Returns the chosen duration. For "Auto" (null), returns the category's default, else 3:00. */
export function resolveQuickDurationsSec(
	chosenSec: number | null,
	category: Category | null | undefined,
): number[] {
	if (chosenSec !== null) return [chosenSec];
	const defaultDurationsSec = category?.defaultDurationsSec ?? [];
	return defaultDurationsSec.length > 0 ? defaultDurationsSec : [DEFAULT_DURATION_SEC];
}
