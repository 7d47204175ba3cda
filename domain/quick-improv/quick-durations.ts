import type { TFunction } from "i18next";
import { formatMinutesSeconds } from "@/domain/durations";
import { getDefaultDurationsSec } from "@/domain/themes/card-category";
import { DEFAULT_DURATION_SEC } from "@/models/card";
import { RANGES } from "@/models/limits";
import type { Category } from "@/models/theme";

/** Returns the chosen duration. For "Auto" (null), returns the category's default, else 3:00. */
export function resolveQuickDurationsSec(
	chosenSec: number | null,
	category: Category | null | undefined,
): number[] {
	return chosenSec === null ? getDefaultDurationsSec(category) : [chosenSec];
}

export function formatChosenDuration(chosenSec: number | null, t: TFunction): string {
	return chosenSec === null ? t("quick.auto") : formatMinutesSeconds(chosenSec);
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
