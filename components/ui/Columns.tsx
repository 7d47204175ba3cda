import type { ReactNode } from "react";
import { View, type ViewStyle } from "react-native";
import { useLayout } from "@/hooks/use-layout";
import { SPACING } from "@/theme/tokens";

interface ColumnsProps {
	first: ReactNode;
	second: ReactNode;
	/** Stacks the groups whatever the layout. */
	isStacked?: boolean;
	/** Side by side, the groups take the free height of the parent. */
	isFullHeight?: boolean;
}

/** Two groups, side by side or stacked. Only styles change, so a rotation keeps their state. */
export function Columns({ first, second, isStacked, isFullHeight }: ColumnsProps): ReactNode {
	const { isTwoColumn, gutter } = useLayout();
	const isSideBySide = isTwoColumn && !isStacked;
	const columnStyle: ViewStyle = { gap: SPACING.md, flex: isSideBySide ? 1 : undefined };
	return (
		<View
			style={
				isSideBySide
					? { flexDirection: "row", gap: gutter + SPACING.sm, flexGrow: isFullHeight ? 1 : 0 }
					: { gap: SPACING.md }
			}
		>
			<View style={columnStyle}>{first}</View>
			<View style={columnStyle}>{second}</View>
		</View>
	);
}
