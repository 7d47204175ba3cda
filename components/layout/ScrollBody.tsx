import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { usePageStyle } from "@/hooks/use-page-style";
import { SPACING } from "@/theme/tokens";

interface ScrollBodyProps {
	isSingleColumn?: boolean;
	paddingTop?: number;
	children: ReactNode;
}

/** A screen's body, inside the page margins. It fills the screen, and scrolls when it is taller. */
export function ScrollBody({ isSingleColumn, paddingTop, children }: ScrollBodyProps): ReactNode {
	const pageStyle = usePageStyle(isSingleColumn);
	return (
		<ScrollView
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={[
				pageStyle,
				{ flexGrow: 1, gap: SPACING.md, paddingTop, paddingBottom: SPACING.sm },
			]}
		>
			{children}
		</ScrollView>
	);
}
