import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { usePalette } from "@/hooks/use-palette";
import { CORNER, SPACING } from "@/theme/tokens";

/** A tinted surface that groups related content. */
export function Panel({ style, ...viewProps }: ViewProps): ReactNode {
	const palette = usePalette();
	return (
		<View
			{...viewProps}
			style={[
				{
					backgroundColor: palette.raised,
					borderRadius: CORNER.lg,
					padding: SPACING.lg,
					gap: SPACING.md,
				},
				style,
			]}
		/>
	);
}
