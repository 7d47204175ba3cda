import type { ReactNode } from "react";
import { View } from "react-native";
import { useMeasuredSize } from "@/hooks/use-measured-size";

interface FittedBoxProps {
	/** Width divided by height. */
	aspectRatio?: number;
	minHeight?: number;
	children: (height: number) => ReactNode;
}

/** Centres its content in the largest box of `aspectRatio` that fits the free space of its parent. */
export function FittedBox({
	aspectRatio = 1,
	minHeight = 168,
	children,
}: FittedBoxProps): ReactNode {
	const [space, measureSpace] = useMeasuredSize();
	const height = space ? Math.floor(Math.min(space.width / aspectRatio, space.height)) : minHeight;
	return (
		<View onLayout={measureSpace} style={{ flexGrow: 1, alignSelf: "stretch", minHeight }}>
			<View
				style={{
					position: "absolute",
					inset: 0,
					alignItems: "center",
					justifyContent: "center",
					opacity: space ? 1 : 0,
				}}
			>
				{children(height)}
			</View>
		</View>
	);
}
