import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

export interface Size {
	width: number;
	height: number;
}

/** Returns a view's size, null before its first layout, and the `onLayout` handler that measures it. */
export function useMeasuredSize(): [Size | null, (event: LayoutChangeEvent) => void] {
	const [size, setSize] = useState<Size | null>(null);

	function measureSize(event: LayoutChangeEvent): void {
		const { width, height } = event.nativeEvent.layout;
		// A screen that is covered by another can report an empty layout.
		if (width > 0) setSize({ width, height });
	}

	return [size, measureSize];
}
