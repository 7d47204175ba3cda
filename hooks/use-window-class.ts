import { useWindowDimensions } from "react-native";
import { BREAKPOINT } from "@/theme/tokens";
import { useHasLargeText } from "./use-has-large-text";

export interface WindowClass {
	width: number;
	isTablet: boolean;
	isLandscape: boolean;
	isNarrow: boolean;
	isShort: boolean;
}

/** The part of `useLayout` that needs no store, for the screens that are shown without one. */
export function useWindowClass(): WindowClass {
	const { width, height, fontScale } = useWindowDimensions();
	const hasLargeText = useHasLargeText();
	const isTablet = Math.min(width, height) >= BREAKPOINT.tabletSide;
	return {
		width,
		isTablet,
		isLandscape: width > height,
		// Large text needs the compact variants in any window, since it may have two columns.
		isNarrow: width / fontScale < BREAKPOINT.narrowWidth || hasLargeText,
		isShort: (height < BREAKPOINT.shortHeight || hasLargeText) && !isTablet,
	};
}
