import type { ReactNode } from "react";
import { View, type ViewProps, type ViewStyle } from "react-native";
import { Touchable } from "@/components/ui/buttons/Touchable";
import { ColourMark } from "@/components/ui/ColourMark";
import { Row } from "@/components/ui/Row";
import { AppText } from "@/components/ui/text/AppText";
import { DetailLine } from "@/components/ui/text/DetailLine";
import { useHasLargeText } from "@/hooks/use-has-large-text";
import { usePalette } from "@/hooks/use-palette";
import { CONTROL_HEIGHT, SPACING, STROKE } from "@/theme/tokens";

const CONTENT_STYLE: ViewStyle = {
	flex: 1,
	minHeight: CONTROL_HEIGHT.regular,
	paddingVertical: SPACING.md,
	gap: SPACING.md,
};

interface ListRowProps {
	title: string;
	details?: string;
	/** A third line, for the user's own note. */
	note?: string;
	/** A short muted text at the end of the row, or under its text when the system's is large. */
	status?: string;
	stripeColour?: string;
	isMuted?: boolean;
	/** Shown under the text. */
	children?: ReactNode;
	leading?: ReactNode;
	trailing?: ReactNode;
	/** A second control, beside the row's own touch target. */
	action?: ReactNode;
	onPress?: () => void;
	onLongPress?: () => void;
	accessibility?: Pick<
		ViewProps,
		"role" | "aria-checked" | "accessibilityActions" | "onAccessibilityAction"
	>;
}

export function ListRow(props: ListRowProps): ReactNode {
	const {
		title,
		details,
		note,
		status,
		stripeColour,
		isMuted,
		onPress,
		onLongPress,
		accessibility,
	} = props;
	const palette = usePalette();
	const hasLargeText = useHasLargeText();

	const content = (
		<>
			{stripeColour !== undefined && <ColourMark shape="stripe" colour={stripeColour} />}
			{props.leading}
			<View style={{ flex: 1 }}>
				<AppText variant="titleSmall" isMuted={isMuted}>
					{title}
				</AppText>
				{details ? <DetailLine text={details} /> : null}
				{Boolean(note) && <AppText variant="bodyMedium">{note}</AppText>}
				{status !== undefined && hasLargeText && (
					<AppText variant="bodyMedium" isMuted>
						{status}
					</AppText>
				)}
				{props.children}
			</View>
			{status !== undefined && !hasLargeText && (
				<AppText variant="bodyMedium" isMuted style={{ maxWidth: "36%", textAlign: "right" }}>
					{status}
				</AppText>
			)}
			{props.trailing}
		</>
	);

	return (
		<Row style={{ gap: 0, borderBottomWidth: STROKE.hairline, borderColor: palette.divider }}>
			{onPress ? (
				<Touchable
					{...accessibility}
					onPress={onPress}
					onLongPress={onLongPress}
					style={CONTENT_STYLE}
				>
					{content}
				</Touchable>
			) : (
				<Row accessible {...accessibility} style={CONTENT_STYLE}>
					{content}
				</Row>
			)}
			{props.action}
		</Row>
	);
}
