import { useAppState } from "@/contexts/store-context";
import { BREAKPOINT, SPACING } from "@/theme/tokens";
import { useWindowClass, type WindowClass } from "./use-window-class";

interface Layout extends WindowClass {
	isTwoColumn: boolean;
	/** The horizontal page margin, and the gap between two columns. */
	gutter: number;
}

export function useLayout(): Layout {
	const windowClass = useWindowClass();
	const { width, isLandscape, isTablet } = windowClass;
	const setting = useAppState((state) => state.settings.layout);

	const prefersTwoColumns =
		setting === "automatic"
			? isLandscape || width >= BREAKPOINT.automaticTwoColumnWidth
			: setting === "two_columns";
	return {
		...windowClass,
		isTwoColumn: prefersTwoColumns && width >= BREAKPOINT.minTwoColumnWidth,
		gutter: isTablet ? SPACING.xl : SPACING.lg,
	};
}
