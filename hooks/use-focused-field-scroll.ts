import { type RefObject, useEffect, useRef } from "react";
import { Keyboard, type ScrollViewInstance, TextInput, type ViewInstance } from "react-native";
import { SPACING } from "@/theme/tokens";

interface ScrollViewRefs {
	ref: RefObject<ScrollViewInstance | null>;
	innerViewRef: RefObject<ViewInstance | null>;
}

/**
 * Returns the refs of a ScrollView that brings its focused field to the top when the keyboard opens.
 * iOS does that for a single-line field only.
 */
export function useFocusedFieldScroll(): ScrollViewRefs {
	const ref = useRef<ScrollViewInstance>(null);
	const innerViewRef = useRef<ViewInstance>(null);

	useEffect(() => {
		const subscription = Keyboard.addListener("keyboardDidShow", () => {
			if (!innerViewRef.current) return;
			TextInput.State.currentlyFocusedInput()?.measureLayout(innerViewRef.current, (_x, y) =>
				ref.current?.scrollTo({ y: Math.max(0, y - SPACING.lg) }),
			);
		});
		return () => subscription.remove();
	}, []);

	return { ref, innerViewRef };
}
