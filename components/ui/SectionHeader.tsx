import type { ReactNode } from "react";
import { useHasLargeText } from "@/hooks/use-has-large-text";
import { usePalette } from "@/hooks/use-palette";
import { SPACING } from "@/theme/tokens";
import { Row } from "./Row";
import { AppText } from "./text/AppText";

interface SectionHeaderProps {
	title: string;
	details?: string;
	action?: ReactNode;
	/** The title of a whole panel: larger, in the text colour, and without padding. */
	isPanelTitle?: boolean;
}

export function SectionHeader({
	title,
	details,
	action,
	isPanelTitle,
}: SectionHeaderProps): ReactNode {
	const palette = usePalette();
	const hasLargeText = useHasLargeText();
	return (
		<Row isWrapping={hasLargeText}>
			<Row
				isWrapping
				style={{
					flexGrow: 1,
					flexShrink: 1,
					flexBasis: hasLargeText ? "auto" : 0,
					justifyContent: "space-between",
					rowGap: 0,
					paddingVertical: isPanelTitle ? 0 : SPACING.xs,
				}}
			>
				<AppText
					role="heading"
					variant={isPanelTitle ? "titleMedium" : "titleSmall"}
					colour={isPanelTitle ? palette.text : palette.primary}
				>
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
