import type { ViewStyle } from "react-native";
import { needsHairline } from "@/theme/team-colours";
import { STROKE } from "@/theme/tokens";
import { usePalette } from "./use-palette";

/** Returns the style of a surface in a team's colour. */
export function useTeamFill(colour: string): ViewStyle {
	const palette = usePalette();
	return {
		backgroundColor: colour,
		borderWidth: STROKE.hairline,
		borderColor: needsHairline(colour) ? palette.outline : colour,
	};
}
