import type { ReactNode } from "react";
import { View } from "react-native";
import { useLayout } from "@/hooks/use-layout";
import { SPACING } from "@/theme/tokens";
import { ScreenLayout, type ScreenLayoutProps } from "./ScreenLayout";
import { ScrollBody } from "./ScrollBody";

/** The main view takes this many shares of the free height; a flexible view above or below takes one. */
const MAIN_VIEW_GROWTH = 3;

interface StageLayoutProps extends Omit<ScreenLayoutProps, "sidePanel"> {
	above?: ReactNode;
	below?: ReactNode;
}

/**
 * A screen with one large thing to read, such as a card or a clock.
 * In landscape, `above`, `below` and the footer move to a column beside it.
 */
export function StageLayout({
	above,
	below,
	children,
	...screenProps
}: StageLayoutProps): ReactNode {
	const { isTwoColumn, isLandscape, isTablet } = useLayout();
	const hasSidePanel = isTwoColumn && isLandscape;
	return (
		<ScreenLayout
			isStage
			{...screenProps}
			sidePanel={
				hasSidePanel && (
					<>
						{above}
						{below}
					</>
				)
			}
		>
			<ScrollBody>
				{!hasSidePanel && above}
				<View
					style={{
						flexGrow: MAIN_VIEW_GROWTH,
						marginBottom: hasSidePanel && isTablet ? SPACING.lg : 0,
					}}
				>
					{children}
				</View>
				{!hasSidePanel && below}
			</ScrollBody>
		</ScreenLayout>
	);
}
