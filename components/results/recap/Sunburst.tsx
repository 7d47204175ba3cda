import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { ARTWORK_COLOURS } from "@/theme/palettes";
import { getTeamTextColour, INK } from "@/theme/team-colours";

const RAY_COUNT = 14;
/** Longer than the distance from the centre of the viewBox to its corners. */
const RAY_LENGTH = 100;

function formatEdgePoint(edgeIndex: number): string {
	const angle = (edgeIndex * Math.PI) / RAY_COUNT;
	return `${(Math.cos(angle) * RAY_LENGTH).toFixed(1)} ${(Math.sin(angle) * RAY_LENGTH).toFixed(1)}`;
}

const RAYS_PATH = Array.from(
	{ length: RAY_COUNT },
	(_value, index) => `M0 0L${formatEdgePoint(2 * index)}L${formatEdgePoint(2 * index + 1)}Z`,
).join("");

/** Rays behind the text on `teamColour`. They are dark under white text and light under ink. */
export function Sunburst({ teamColour }: { teamColour: string }): ReactNode {
	const hasInkText = getTeamTextColour(teamColour) === INK;
	return (
		<View aria-hidden style={{ position: "absolute", inset: 0 }}>
			<Svg
				width="100%"
				height="100%"
				viewBox="-60 -60 120 120"
				preserveAspectRatio="xMidYMid slice"
			>
				<Path
					d={RAYS_PATH}
					fill={hasInkText ? ARTWORK_COLOURS.cream : INK}
					fillOpacity={hasInkText ? 0.25 : 0.1}
				/>
			</Svg>
		</View>
	);
}
