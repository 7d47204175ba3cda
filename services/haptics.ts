export type HapticKind = "selection" | "impact" | "success" | "warning" | "error";

export interface Haptics {
	/** Fire and forget: a device without haptics is not a failure. */
	triggerHaptic(kind: HapticKind): void;
}
