import { useWindowDimensions } from "react-native";
import { BREAKPOINT } from "@/theme/tokens";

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
	const isTablet = Math.min(width, height) >= BREAKPOINT.tabletSide;
	return {
		width,
		isTablet,
		isLandscape: width > height,
		isNarrow: width / fontScale < BREAKPOINT.narrowWidth,
		isShort: height < BREAKPOINT.shortHeight && !isTablet,
	};
}
