import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { SPACING } from "@/theme/tokens";

interface RowProps extends ViewProps {
	isWrapping?: boolean;
}

export function Row({ isWrapping, style, ...viewProps }: RowProps): ReactNode {
	return (
		<View
			{...viewProps}
			style={[
				{ flexDirection: "row", alignItems: "center", gap: SPACING.sm },
				isWrapping && { flexWrap: "wrap" },
				style,
			]}
		/>
	);
}
