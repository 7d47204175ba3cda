import { type ReactNode, useEffect } from "react";
import { View, type ViewStyle } from "react-native";
import Animated, {
	Easing,
	interpolate,
	useAnimatedStyle,
	useSharedValue,
	withSequence,
	withTiming,
} from "react-native-reanimated";
import { FittedBox } from "@/components/ui/FittedBox";
import { SPIN_DURATION_MS } from "@/hooks/play/use-puck-result";
import { usePalette } from "@/hooks/use-palette";
import type { Team } from "@/models/team";
import { PUCK_COLOURS } from "@/theme/palettes";
import { STROKE } from "@/theme/tokens";
import { PUCK_THICKNESS, PuckBody } from "./PuckBody";
import { getPuckPose, REST_ANGLE } from "./puck-pose";

const FLIGHT = { duration: SPIN_DURATION_MS, easing: Easing.linear };
const LANDING = { duration: 650, easing: Easing.linear };

// Multiples of the puck's diameter.
const SCENE_HEIGHT = 1.65;
const FLOOR_DIAMETER = 1.4;
const REST_TOP = 0.5;
const TOSS_HEIGHT = 0.62;
const SHADOW_DIAMETER = 1.08;

/** The fraction of its size that the puck loses at the top of the toss. */
const APEX_SHRINKAGE = 0.3;
const FLOOR_SCALE_Y = Math.cos(REST_ANGLE);

/** Returns the style of a circle centred under the puck at rest, before its foreshortening. */
function getFloorCircleStyle(puckDiameter: number, relativeDiameter: number): ViewStyle {
	const floorCentre = REST_TOP + (1 + Math.sin(REST_ANGLE) * PUCK_THICKNESS) / 2;
	return {
		position: "absolute",
		top: (floorCentre - relativeDiameter / 2) * puckDiameter,
		width: relativeDiameter * puckDiameter,
		height: relativeDiameter * puckDiameter,
		borderRadius: puckDiameter,
	};
}

interface TossProps {
	winner: Team;
	loser: Team;
}

/** Plays one toss when it mounts. With reduced motion, the puck is at rest at once. */
function Toss({ diameter, winner, loser }: TossProps & { diameter: number }): ReactNode {
	const palette = usePalette();
	const progress = useSharedValue(0);
	useEffect(() => {
		progress.set(withSequence(withTiming(1, FLIGHT), withTiming(2, LANDING)));
	}, [progress]);

	const ringStyle = useAnimatedStyle(() => {
		const scale = interpolate(progress.get(), [1, 1.5], [1 / FLOOR_DIAMETER, 1], "clamp");
		return {
			opacity: progress.get() < 1 ? 0 : 1,
			transform: [{ scale }, { scaleY: FLOOR_SCALE_Y }],
		};
	});
	const shadowStyle = useAnimatedStyle(() => {
		const scale = 1 - getPuckPose(progress.get()).height / 2;
		return { opacity: scale, transform: [{ scale }, { scaleY: FLOOR_SCALE_Y }] };
	});
	const bodyStyle = useAnimatedStyle(() => {
		const { height } = getPuckPose(progress.get());
		return {
			transform: [
				{ translateY: -height * TOSS_HEIGHT * diameter },
				{ scale: 1 - height * APEX_SHRINKAGE },
			],
		};
	});
	const floorStyle = getFloorCircleStyle(diameter, FLOOR_DIAMETER);

	return (
		<View
			aria-hidden
			style={{
				width: diameter * FLOOR_DIAMETER,
				height: diameter * SCENE_HEIGHT,
				alignItems: "center",
			}}
		>
			<View
				style={[
					floorStyle,
					{ backgroundColor: palette.raisedHigh, transform: [{ scaleY: FLOOR_SCALE_Y }] },
				]}
			/>
			<Animated.View
				style={[floorStyle, { borderWidth: STROKE.stripe, borderColor: winner.colour }, ringStyle]}
			/>
			<Animated.View
				style={[
					getFloorCircleStyle(diameter, SHADOW_DIAMETER),
					{ backgroundColor: PUCK_COLOURS.shadow },
					shadowStyle,
				]}
			/>
			<Animated.View
				style={[{ marginTop: diameter * REST_TOP, width: diameter, height: diameter }, bodyStyle]}
			>
				<PuckBody diameter={diameter} progress={progress} winner={winner} loser={loser} />
			</Animated.View>
		</View>
	);
}

/** A puck that is tossed and lands on `winner`, again for each new `tossNumber`. */
export function Puck({ tossNumber, ...teams }: TossProps & { tossNumber: number }): ReactNode {
	return (
		<FittedBox aspectRatio={FLOOR_DIAMETER / SCENE_HEIGHT}>
			{(height) => <Toss key={tossNumber} diameter={height / SCENE_HEIGHT} {...teams} />}
		</FittedBox>
	);
}
