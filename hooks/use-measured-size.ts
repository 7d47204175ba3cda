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
		// A covered screen can report an empty layout, and then its previous size again.
		if (width === 0) return;
		setSize((previous) =>
			previous?.width === width && previous.height === height ? previous : { width, height },
		);
	}

	return [size, measureSize];
}
