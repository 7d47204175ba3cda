import { useWindowDimensions } from "react-native";
import { useAppState } from "@/contexts/store-context";
import { BREAKPOINT, SPACING } from "@/theme/tokens";

interface Layout {
	isTwoColumn: boolean;
	isTablet: boolean;
	isLandscape: boolean;
	isNarrow: boolean;
	isShort: boolean;
	/** The horizontal page margin, and the gap between two columns. */
	gutter: number;
}

export function useLayout(): Layout {
	const { width, height, fontScale } = useWindowDimensions();
	const setting = useAppState((state) => state.settings.layout);

	const isLandscape = width > height;
	const isTablet = Math.min(width, height) >= BREAKPOINT.tabletSide;
	const prefersTwoColumns =
		setting === "automatic"
			? isLandscape || width >= BREAKPOINT.automaticTwoColumnWidth
			: setting === "two_columns";
	return {
		isTwoColumn: prefersTwoColumns && width >= BREAKPOINT.minTwoColumnWidth,
		isTablet,
		isLandscape,
		isNarrow: width / fontScale < BREAKPOINT.narrowWidth,
		isShort: height < BREAKPOINT.shortHeight && !isTablet,
		gutter: isTablet ? SPACING.xl : SPACING.lg,
	};
}
