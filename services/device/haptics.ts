import {
	ImpactFeedbackStyle,
	impactAsync,
	NotificationFeedbackType,
	notificationAsync,
	selectionAsync,
} from "expo-haptics";
import type { HapticKind, Haptics } from "../haptics";
import { ignoreRejection } from "./ignore-rejection";

const TRIGGERS: Record<HapticKind, () => Promise<void>> = {
	selection: () => selectionAsync(),
	impact: () => impactAsync(ImpactFeedbackStyle.Medium),
	success: () => notificationAsync(NotificationFeedbackType.Success),
	warning: () => notificationAsync(NotificationFeedbackType.Warning),
	error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function createDeviceHaptics(): Haptics {
	return { triggerHaptic: (kind) => ignoreRejection(TRIGGERS[kind]()) };
}
