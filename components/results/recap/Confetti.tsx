import { type ReactNode, useEffect } from "react";
import Animated, {
	Easing,
	interpolate,
	type SharedValue,
	useAnimatedStyle,
	useSharedValue,
	withTiming,
} from "react-native-reanimated";
import { ARTWORK_COLOURS } from "@/theme/palettes";
import { SPACING } from "@/theme/tokens";

const BURST = { duration: 2000, easing: Easing.linear };
const PIECE_COUNT = 24;
/** None is near white or ink, which would merge with the text above. */
const COLOURS = [ARTWORK_COLOURS.gold, ARTWORK_COLOURS.pink, ARTWORK_COLOURS.mint];
/** In radians. Its multiples spread evenly around a circle, with no visible pattern. */
const GOLDEN_ANGLE = 2.39996;

// Distances in points.
const SPREAD_X = 220;
const SPREAD_Y = 90;
const FALL_DISTANCE = 170;

function ConfettiPiece({
	index,
	progress,
}: {
	index: number;
	progress: SharedValue<number>;
}): ReactNode {
	const radius = Math.sqrt((index + 1) / PIECE_COUNT);
	const targetX = Math.cos(index * GOLDEN_ANGLE) * radius * SPREAD_X;
	const targetY = Math.sin(index * GOLDEN_ANGLE) * radius * SPREAD_Y;

	const animatedStyle = useAnimatedStyle(() => {
		const time = progress.get();
		const spread = 1 - (1 - time) ** 5;
		return {
			opacity: interpolate(time, [0, 0.05, 0.75, 1], [0, 1, 1, 0]),
			transform: [
				{ translateX: targetX * spread },
				{ translateY: targetY * spread + FALL_DISTANCE * time ** 2 },
				{ rotate: `${index + (targetX / SPREAD_X) * time * 4 * Math.PI}rad` },
				{ scaleY: Math.cos(index + time * 6 * Math.PI) },
			],
		};
	});

	return (
		<Animated.View
			style={[
				{
					position: "absolute",
					top: "25%",
					left: "50%",
					width: SPACING.sm,
					height: SPACING.lg,
					borderRadius: SPACING.hair,
					backgroundColor: COLOURS[index % COLOURS.length],
				},
				animatedStyle,
			]}
		/>
	);
}

/** One burst inside its parent, on mount. Reduced motion skips to the end, where no piece is visible. */
export function Confetti(): ReactNode {
	const progress = useSharedValue(0);
	useEffect(() => progress.set(withTiming(1, BURST)), [progress]);
	const pieceIndexes = [...Array(PIECE_COUNT).keys()];
	return pieceIndexes.map((index) => (
		<ConfettiPiece key={index} index={index} progress={progress} />
	));
}
