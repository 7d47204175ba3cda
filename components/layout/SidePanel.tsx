import type { ReactNode } from "react";
import { ScrollView, View, type ViewStyle } from "react-native";
import { useLayout } from "@/hooks/use-layout";
import { MAX_WIDTH, SPACING } from "@/theme/tokens";
import { ScreenFooter } from "./ScreenFooter";

interface SidePanelProps {
	maxWidth?: ViewStyle["maxWidth"];
	footer: ReactNode;
	children: ReactNode;
}

/** The right-hand column of a screen. Its footer scrolls too, when enlarged text makes it too tall. */
export function SidePanel({
	maxWidth = MAX_WIDTH.sidePanel,
	footer,
	children,
}: SidePanelProps): ReactNode {
	const { gutter } = useLayout();
	return (
		<View style={{ width: "48%", maxWidth, paddingRight: gutter }}>
			<ScrollView
				// The scroll view extends past its content, or it would clip a card's shadow.
				style={{ marginHorizontal: -SPACING.sm, marginBottom: -SPACING.xs }}
				contentContainerStyle={{
					flexGrow: 1,
					gap: SPACING.md,
					paddingHorizontal: SPACING.sm,
					paddingBottom: SPACING.xs,
				}}
			>
				{children}
			</ScrollView>
			<ScrollView
				alwaysBounceVertical={false}
				style={{ flexGrow: 0, flexShrink: 0, maxHeight: "70%" }}
			>
				<ScreenFooter style={{ paddingHorizontal: 0, paddingTop: footer ? SPACING.sm : 0 }}>
					{footer}
				</ScreenFooter>
			</ScrollView>
		</View>
	);
}
