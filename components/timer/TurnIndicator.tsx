import type { ReactNode } from "react";
import { View } from "react-native";
import { Row } from "@/components/ui/Row";
import { useTeamFill } from "@/hooks/use-team-fill";
import { CORNER, OPACITY, SPACING } from "@/theme/tokens";

const SEGMENT = { width: 20, currentWidth: 40, height: 8 };

interface TurnSegmentProps {
	colour: string;
	/** Negative for a played turn, 0 for the current one, positive for a later one. */
	offset: number;
}

function TurnSegment({ colour, offset }: TurnSegmentProps): ReactNode {
	return (
		<View
			style={[
				useTeamFill(colour),
				{
					flexShrink: 1,
					width: offset === 0 ? SEGMENT.currentWidth : SEGMENT.width,
					height: SEGMENT.height,
					borderRadius: CORNER.md,
					opacity: offset > 0 ? OPACITY.disabled : 1,
				},
			]}
		/>
	);
}

interface TurnIndicatorProps {
	/** One per turn, in playing order. */
	colours: string[];
	turnIndex: number;
}

/** One segment per turn; nothing for a single turn. The screen's header is its text equivalent. */
export function TurnIndicator({ colours, turnIndex }: TurnIndicatorProps): ReactNode {
	if (colours.length < 2) return null;
	const segments = colours.map((colour, index) => ({ colour, offset: index - turnIndex }));
	return (
		<Row aria-hidden style={{ justifyContent: "center", gap: SPACING.xs, paddingTop: SPACING.md }}>
			{segments.map((segment) => (
				<TurnSegment key={segment.offset} {...segment} />
			))}
		</Row>
	);
}
