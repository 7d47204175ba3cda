import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";
import { SPACING } from "@/theme/tokens";
import { SectionHeader } from "./SectionHeader";
import { AppText } from "./text/AppText";

interface TitledGroupProps extends ComponentProps<typeof SectionHeader> {
	hint?: string;
	children?: ReactNode;
}

/** A titled group of a form or a settings screen. */
export function TitledGroup({ hint, children, ...headerProps }: TitledGroupProps): ReactNode {
	return (
		<View style={{ gap: SPACING.md, paddingVertical: SPACING.xs }}>
			<View>
				<SectionHeader {...headerProps} />
				{hint !== undefined && (
					<AppText variant="bodyMedium" isMuted>
						{hint}
					</AppText>
				)}
			</View>
			{children}
		</View>
	);
}
