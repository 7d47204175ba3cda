import type { ReactNode, RefObject } from "react";
import { type ScrollViewInstance, View } from "react-native";
import { useLayout } from "@/hooks/use-layout";
import { ScreenBody } from "./ScreenBody";
import { ScreenFooter } from "./ScreenFooter";
import { ScreenFrame, type ScreenFrameProps } from "./ScreenFrame";
import { ScrollBody } from "./ScrollBody";
import { SidePanel } from "./SidePanel";

/** The main pane's `flexGrow`. A flexible view in `above` or `below` has 1. */
const MAIN_PANE_GROWTH = 3;

interface MainPaneLayoutProps extends ScreenFrameProps {
	above?: ReactNode;
	/** Follows `above`. On a short screen it follows the pane, which a long text would push out of view. */
	heading?: ReactNode;
	below?: ReactNode;
	footer?: ReactNode;
	scrollRef?: RefObject<ScrollViewInstance | null>;
}

/**
 * A screen with one large pane, such as a card or a countdown. A notice never covers a countdown.
 * In landscape, the other parts move to a column beside it.
 */
export function MainPaneLayout({
	above,
	heading,
	below,
	footer,
	scrollRef,
	children,
	...frameProps
}: MainPaneLayoutProps): ReactNode {
	const { isTwoColumn, isLandscape, isTablet, isShort, gutter } = useLayout();
	const hasSidePanel = isTwoColumn && isLandscape;
	const hasFooterBelow = Boolean(footer) && !hasSidePanel;
	return (
		<ScreenFrame {...frameProps}>
			<View style={{ flex: 1, flexDirection: "row" }}>
				<ScreenBody noticeMode={frameProps.showsCountdown ? "inline" : "overlay"}>
					<ScrollBody
						scrollRef={scrollRef}
						contentContainerStyle={isTablet && !hasFooterBelow && { paddingBottom: gutter }}
					>
						{!hasSidePanel && above}
						{!hasSidePanel && !isShort && heading}
						<View
							style={{
								flexGrow: MAIN_PANE_GROWTH,
								justifyContent: frameProps.showsCountdown ? "center" : "flex-start",
							}}
						>
							{children}
						</View>
						{!hasSidePanel && isShort && heading}
						{!hasSidePanel && below}
					</ScrollBody>
				</ScreenBody>
				{hasSidePanel && (
					<SidePanel footer={footer}>
						{above}
						{heading}
						{below}
					</SidePanel>
				)}
			</View>
			{hasFooterBelow && <ScreenFooter>{footer}</ScreenFooter>}
		</ScreenFrame>
	);
}
