import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { usePalette } from "@/hooks/use-palette";
import { CONTROL_HEIGHT, SPACING, STROKE } from "@/theme/tokens";

/** A section header above a run of ListRows. */
export function ListHeader(headerProps: ComponentProps<typeof SectionHeader>): ReactNode {
	const palette = usePalette();
	return (
		<View
			style={{
				minHeight: CONTROL_HEIGHT.regular,
				justifyContent: "center",
				paddingTop: SPACING.sm,
				borderBottomWidth: STROKE.hairline,
				borderColor: palette.divider,
			}}
		>
			<SectionHeader {...headerProps} />
		</View>
	);
}
