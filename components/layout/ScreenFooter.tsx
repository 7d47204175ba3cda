import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { useLayout } from "@/hooks/use-layout";
import { usePageStyle } from "@/hooks/use-page-style";
import { usePalette } from "@/hooks/use-palette";
import { SPACING, STROKE } from "@/theme/tokens";

/** The main actions, pinned under the body and as wide as it. */
export function ScreenFooter({
	style,
	children,
}: Pick<ViewProps, "style" | "children">): ReactNode {
	const { gutter, isShort } = useLayout();
	return (
		<View
			style={[
				usePageStyle(),
				{ gap: SPACING.sm, paddingTop: SPACING.sm, paddingBottom: isShort ? SPACING.sm : gutter },
				style,
			]}
		>
			{children}
		</View>
	);
}

/** The footer of a list or a form: one column wide, under a divider. */
export function DividedFooter({ children }: { children: ReactNode }): ReactNode {
	const palette = usePalette();
	return (
		<View style={{ borderTopWidth: STROKE.hairline, borderColor: palette.divider }}>
			<ScreenFooter style={usePageStyle(true)}>{children}</ScreenFooter>
		</View>
	);
}
