import { useScrollToTop } from "@react-navigation/native";
import { type ReactNode, type RefObject, useRef } from "react";
import { ScrollView, type ScrollViewInstance, type ScrollViewProps } from "react-native";
import { usePageStyle } from "@/hooks/use-page-style";
import { SPACING } from "@/theme/tokens";

interface ScrollBodyProps extends ScrollViewProps {
	isSingleColumn?: boolean;
	/** For a screen that scrolls the body itself. */
	scrollRef?: RefObject<ScrollViewInstance | null>;
}

/** A screen's body, inside the page margins. It fills the screen, and scrolls when it is taller. */
export function ScrollBody({
	isSingleColumn,
	scrollRef: externalRef,
	contentContainerStyle,
	...scrollProps
}: ScrollBodyProps): ReactNode {
	const pageStyle = usePageStyle(isSingleColumn);
	const internalRef = useRef<ScrollViewInstance>(null);
	const scrollRef = externalRef ?? internalRef;
	useScrollToTop(scrollRef);
	return (
		<ScrollView
			ref={scrollRef}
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
