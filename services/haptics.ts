export type HapticKind = "selection" | "impact" | "success" | "warning" | "error";

export interface Haptics {
	/** Never throws, even on a device without haptics. */
	triggerHaptic(kind: HapticKind): void;
}
