import type { ReactNode } from "react";
import { View, type ViewStyle } from "react-native";
import { useMeasuredSize } from "@/hooks/use-measured-size";

interface FittedBoxProps {
	/** Width divided by height. */
	aspectRatio?: number;
	minHeight?: number;
	style?: Pick<ViewStyle, "maxHeight" | "marginTop">;
	/** Called once the free space is measured. */
	children: (height: number) => ReactNode;
}

/** Centres its content in the largest box of `aspectRatio` that fits the free space of its parent. */
export function FittedBox({
	aspectRatio = 1,
	minHeight = 168,
	style,
	children,
}: FittedBoxProps): ReactNode {
	const [space, measureSpace] = useMeasuredSize();
	return (
		<View
			onLayout={measureSpace}
			style={{ flexGrow: 1, alignSelf: "stretch", minHeight, ...style }}
		>
			{space && (
				<View
					style={{ position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" }}
				>
					{children(Math.floor(Math.min(space.width / aspectRatio, space.height)))}
				</View>
			)}
		</View>
	);
}
