import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { Row } from "@/components/ui/Row";
import { AppText } from "@/components/ui/text/AppText";
import { useLayout } from "@/hooks/use-layout";
import { SPACING } from "@/theme/tokens";

const LABEL_CHARACTER_WIDTH = 9;
const MIN_HINT_WIDTH = 120;
const CONTROL_WIDTH = { regular: 208, narrow: 192, compact: 168 };

interface FieldLabelProps {
	label: string;
	hint?: string;
}

export function FieldLabel({ label, hint }: FieldLabelProps): ReactNode {
	const { fontScale } = useWindowDimensions();
	const longestWordWidth =
		Math.max(...label.split(" ").map((word) => word.length)) * LABEL_CHARACTER_WIDTH;
	const minWidth = Math.max(longestWordWidth, hint === undefined ? 0 : MIN_HINT_WIDTH) * fontScale;
	return (
		<View style={{ flexGrow: 1, flexShrink: 1, flexBasis: minWidth }}>
			<AppText variant="titleSmall">{label}</AppText>
			{hint !== undefined && (
				<AppText variant="bodyMedium" isMuted>
					{hint}
				</AppText>
			)}
		</View>
	);
}

interface FieldRowProps extends FieldLabelProps {
	isCompact?: boolean;
	children: ReactNode;
}

/**
 * A label beside its control, or above it when they do not fit on one line.
 * In a narrow window the hint takes a line of its own.
 */
export function FieldRow({ label, hint, isCompact, children }: FieldRowProps): ReactNode {
	const { fontScale } = useWindowDimensions();
	const { isNarrow } = useLayout();
	const fullWidth = isNarrow ? CONTROL_WIDTH.narrow : CONTROL_WIDTH.regular;
	const controlWidth = (isCompact ? CONTROL_WIDTH.compact : fullWidth) * Math.max(1, fontScale);
	return (
		<Row isWrapping style={{ rowGap: SPACING.xs, justifyContent: "flex-end" }}>
			<FieldLabel label={label} hint={isNarrow ? undefined : hint} />
			<View style={{ width: controlWidth, maxWidth: "100%" }}>{children}</View>
			{isNarrow && hint !== undefined && (
				<AppText variant="bodyMedium" isMuted style={{ width: "100%" }}>
					{hint}
				</AppText>
			)}
		</Row>
	);
}
