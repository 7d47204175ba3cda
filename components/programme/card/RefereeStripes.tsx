import type { ReactNode } from "react";
import Svg, { Line } from "react-native-svg";
import { usePalette } from "@/hooks/use-palette";

/** Wider than any screen: a percentage would not be resolved again after a rotation. */
const BAND_LENGTH = 4096;

interface RefereeStripesProps {
	stripeWidth: number;
	height: number;
}

/** Cream stripes across the width of a dark parent. */
export function RefereeStripes({ stripeWidth, height }: RefereeStripesProps): ReactNode {
	const palette = usePalette();
	return (
		<Svg aria-hidden width="100%" height={height}>
			<Line
				x1={stripeWidth}
				x2={BAND_LENGTH}
				y1={0}
				y2={0}
				stroke={palette.card}
				strokeWidth={2 * height}
				strokeDasharray={[stripeWidth, stripeWidth]}
			/>
		</Svg>
	);
}
