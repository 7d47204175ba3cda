import type { ReactNode } from "react";
import { View } from "react-native";
import { ScreenBody } from "./ScreenBody";
import { DividedFooter } from "./ScreenFooter";
import { ScreenFrame, type ScreenFrameProps } from "./ScreenFrame";
import { SidePanel } from "./SidePanel";

interface ScreenLayoutProps extends ScreenFrameProps {
	/** The main actions, pinned at the bottom: of the side panel if there is one, else of the screen. */
	footer?: ReactNode;
	/** A column to the right of the body. */
	sidePanel?: ReactNode;
}

/** A screen whose body is a list or a scrolling page. */
export function ScreenLayout({
	footer,
	sidePanel,
	children,
	...frameProps
}: ScreenLayoutProps): ReactNode {
	return (
		<ScreenFrame {...frameProps}>
			<View style={{ flex: 1, flexDirection: "row" }}>
				<ScreenBody>{children}</ScreenBody>
				{sidePanel && <SidePanel footer={footer}>{sidePanel}</SidePanel>}
			</View>
			{footer && !sidePanel && <DividedFooter>{footer}</DividedFooter>}
		</ScreenFrame>
	);
}
