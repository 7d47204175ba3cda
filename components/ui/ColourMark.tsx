import type { ReactNode } from "react";
import { View, type ViewStyle } from "react-native";
import { useTeamFill } from "@/hooks/use-team-fill";
import { CORNER, SPACING, STROKE } from "@/theme/tokens";

const SHAPES = {
	stripe: { width: STROKE.stripe, alignSelf: "stretch" },
	dot: { width: SPACING.lg, height: SPACING.lg, margin: SPACING.xs },
} satisfies Record<string, ViewStyle>;

interface ColourMarkProps {
	colour: string;
	shape: keyof typeof SHAPES;
}

/** A team's colour. It always stands beside the team's name. */
export function ColourMark({ colour, shape }: ColourMarkProps): ReactNode {
	return <View style={[useTeamFill(colour), SHAPES[shape], { borderRadius: CORNER.md }]} />;
}
