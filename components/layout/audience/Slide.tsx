import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { useAudienceScale } from "@/contexts/audience-scale-context";
import { SPACING } from "@/theme/tokens";

/** A column with the audience view's margins, which fills the free space. */
export function Slide({ style, ...viewProps }: ViewProps): ReactNode {
	const scale = useAudienceScale();
	return (
		<View
			{...viewProps}
			style={[{ flex: 1, padding: SPACING.xl * scale, gap: SPACING.md * scale }, style]}
		/>
	);
}
