import type { ReactNode } from "react";
import { View } from "react-native";
import { useMeasuredSize } from "@/hooks/use-measured-size";

const DEFAULT_MIN_SIDE = 168;

interface CentredSquareProps {
	minSide?: number;
	/** Receives the side of the square. */
	children: (side: number) => ReactNode;
}

/** Centres its content in the largest square that fits the free space of its parent. */
export function CentredSquare({
	minSide = DEFAULT_MIN_SIDE,
	children,
}: CentredSquareProps): ReactNode {
	const [box, measureBox] = useMeasuredSize();
	const side = box ? Math.floor(Math.min(box.width, box.height)) : minSide;
	return (
		<View onLayout={measureBox} style={{ flexGrow: 1, alignSelf: "stretch", minHeight: minSide }}>
			<View
				style={{
					position: "absolute",
					inset: 0,
					alignItems: "center",
					justifyContent: "center",
					opacity: box ? 1 : 0,
				}}
			>
				{children(side)}
			</View>
		</View>
	);
}
