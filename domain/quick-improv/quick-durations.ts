import { DEFAULT_DURATION_SEC } from "@/models/card";
import { RANGES } from "@/models/limits";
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

/** Returns the value that the duration picker steps from: the first turn's, rounded into its range. */
export function getPickerDurationSec(
	durationSec: number | null,
	category: Category | null | undefined,
): number {
	const [firstSec = DEFAULT_DURATION_SEC] = resolveQuickDurationsSec(durationSec, category);
	const { min, step } = RANGES.durationSec;
	return Math.max(min, Math.round(firstSec / step) * step);
}
