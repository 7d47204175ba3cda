import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has the screen reader speak `text` each time it changes. null announces nothing. */
export function useAnnouncement(text: string | null): void {
	useEffect(() => {
		if (text) AccessibilityInfo.announceForAccessibility(text);
	}, [text]);
}
