import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";
import { usePalette } from "@/hooks/use-palette";

interface RefereeStripesProps {
	/** Dark and cream together. An odd count makes both ends dark. */
	stripeCount: number;
	height: number;
}

/** Cream stripes across the width of a dark parent. */
export function RefereeStripes({ stripeCount, height }: RefereeStripesProps): ReactNode {
	const palette = usePalette();
	const stripeOffsets = Array.from(
		{ length: Math.floor(stripeCount / 2) },
		(_value, index) => 2 * index + 1,
	);
	return (
		<Svg
			aria-hidden
			width="100%"
			height={height}
			viewBox={`0 0 ${stripeCount} 1`}
			preserveAspectRatio="none"
		>
			<Path d={stripeOffsets.map((x) => `M${x} 0h1v1h-1z`).join("")} fill={palette.card} />
		</Svg>
	);
}
