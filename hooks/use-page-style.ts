import type { ViewStyle } from "react-native";
import { MAX_WIDTH } from "@/theme/tokens";
import { useLayout } from "./use-layout";

/** Returns the page margins. A single column is centred and keeps a readable width. */
export function usePageStyle(isSingleColumn = false): ViewStyle {
	const { isTwoColumn, gutter } = useLayout();
	return {
		width: "100%",
		maxWidth: isTwoColumn && !isSingleColumn ? undefined : MAX_WIDTH.column,
		alignSelf: "center",
		paddingHorizontal: gutter,
	};
}
