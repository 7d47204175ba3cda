import type { ComponentProps, ReactNode } from "react";
import { ScrollView } from "react-native";
import { usePageStyle } from "@/hooks/use-page-style";
import { SPACING } from "@/theme/tokens";

interface ScrollBodyProps extends ComponentProps<typeof ScrollView> {
	isSingleColumn?: boolean;
}

/** A screen's body, inside the page margins. It fills the screen, and scrolls when it is taller. */
export function ScrollBody({
	isSingleColumn,
	contentContainerStyle,
	...scrollProps
}: ScrollBodyProps): ReactNode {
	const pageStyle = usePageStyle(isSingleColumn);
	return (
		<ScrollView
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={[
				pageStyle,
				{ flexGrow: 1, gap: SPACING.md, paddingBottom: SPACING.sm },
				contentContainerStyle,
			]}
			{...scrollProps}
		/>
	);
}
