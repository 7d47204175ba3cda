import type { ReactNode } from "react";
import { usePalette } from "@/hooks/use-palette";
import { SPACING } from "@/theme/tokens";
import { Row } from "./Row";
import { AppText } from "./text/AppText";

interface SectionHeaderProps {
	title: string;
	details?: string;
	action?: ReactNode;
}

export function SectionHeader({ title, details, action }: SectionHeaderProps): ReactNode {
	const palette = usePalette();
	return (
		<Row>
			<Row
				isWrapping
				style={{ flex: 1, justifyContent: "space-between", rowGap: 0, paddingVertical: SPACING.xs }}
			>
				<AppText role="heading" variant="titleSmall" colour={palette.primary}>
					{title}
				</AppText>
				{details !== undefined && (
					<AppText variant="bodyMedium" isMuted>
						{details}
					</AppText>
				)}
			</Row>
			{action}
		</Row>
	);
}
