import { useFocusEffect } from "@react-navigation/native";
import { type RefObject, useCallback, useRef } from "react";
import type { ScrollViewInstance } from "react-native";

/**
 * Returns the ref of a scroll view that has the card at its top. It scrolls there for each new
 * `themeText` and on each return to the screen, since the options can be below the fold.
 */
export function useThemeScroll(
	themeText: string | undefined,
): RefObject<ScrollViewInstance | null> {
	const scrollRef = useRef<ScrollViewInstance>(null);
	useFocusEffect(
		useCallback(() => {
			if (themeText !== undefined) scrollRef.current?.scrollTo({ y: 0, animated: false });
		}, [themeText]),
	);
	return scrollRef;
}
