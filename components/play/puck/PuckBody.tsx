import { type ReactNode, useId } from "react";
import { View, type ViewStyle } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from "react-native-svg";
import { FittedText } from "@/components/ui/text/FittedText";
import { useTeamFill } from "@/hooks/use-team-fill";
import type { Team } from "@/models/team";
import { PUCK_COLOURS } from "@/theme/palettes";
import { getTeamTextColour } from "@/theme/team-colours";
import { getPuckPose } from "./puck-pose";

// Fractions of the diameter.
export const PUCK_THICKNESS = 0.28;
const RIM_WIDTH = 0.06;
const GROOVE_WIDTH = 0.009;
const NAME_INSET = 0.13;
const NAME_SIZE = 0.2;

const GROOVE_COUNT = 44;

const LAYER_STYLE: ViewStyle = { position: "absolute", inset: 0 };

interface PuckPartProps {
	diameter: number;
	/** The argument of `getPuckPose`. */
	progress: SharedValue<number>;
}

/** Returns the path of the vertical grooves on the visible half of the side, clipped to a disc if `isRound`. */
function formatGroovePath(diameter: number, isRound?: boolean): string {
	const radius = diameter / 2;
	return Array.from({ length: GROOVE_COUNT }, (_value, index) => {
		const angle = (Math.PI * (index + 0.5)) / GROOVE_COUNT;
		const halfHeight = isRound ? radius * Math.sin(angle) : radius;
		return `M${radius * (1 - Math.cos(angle))} ${radius - halfHeight}v${2 * halfHeight}`;
	}).join("");
}

function SideShading({ diameter, isRound }: { diameter: number; isRound?: boolean }): ReactNode {
	const gradientId = useId();
	return (
		<Svg width={diameter} height={diameter}>
			<Defs>
				<LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
					<Stop offset="0" stopColor={PUCK_COLOURS.side} />
					<Stop offset="0.3" stopColor={PUCK_COLOURS.highlight} />
					<Stop offset="1" stopColor={PUCK_COLOURS.side} />
				</LinearGradient>
			</Defs>
			<Rect
				width={diameter}
				height={diameter}
				rx={isRound ? diameter / 2 : 0}
				fill={`url(#${gradientId})`}
			/>
			<Path
				d={formatGroovePath(diameter, isRound)}
				stroke={PUCK_COLOURS.shadow}
				strokeWidth={diameter * GROOVE_WIDTH}
			/>
		</Svg>
	);
}

/** The side of a cylinder: its far end, and the band between both ends. */
function PuckSide({ diameter, progress }: PuckPartProps): ReactNode {
	const farEndStyle = useAnimatedStyle(() => {
		const { angle } = getPuckPose(progress.get());
		const offset = (Math.sign(Math.cos(angle)) * Math.sin(angle) * PUCK_THICKNESS * diameter) / 2;
		return { transform: [{ translateY: offset }, { scaleY: Math.abs(Math.cos(angle)) }] };
	});
	const bandStyle = useAnimatedStyle(() => {
		const { angle } = getPuckPose(progress.get());
		return { transform: [{ scaleY: Math.abs(Math.sin(angle)) * PUCK_THICKNESS }] };
	});
	return (
		<>
			<Animated.View style={[LAYER_STYLE, farEndStyle]}>
				<SideShading diameter={diameter} isRound />
			</Animated.View>
			<Animated.View style={[LAYER_STYLE, bandStyle]}>
				<SideShading diameter={diameter} />
			</Animated.View>
		</>
	);
}

interface PuckFaceProps extends PuckPartProps {
	team: Team;
	/** In radians: 0 for the face that lands upwards, and π for the other. */
	angleOffset: number;
}

function PuckFace({ team, angleOffset, diameter, progress }: PuckFaceProps): ReactNode {
	const fillStyle = useTeamFill(team.colour);
	const animatedStyle = useAnimatedStyle(() => {
		const angle = getPuckPose(progress.get()).angle + angleOffset;
		return {
			opacity: Math.cos(angle) > 0 ? 1 : 0,
			transform: [
				{ translateY: (-Math.sin(angle) * PUCK_THICKNESS * diameter) / 2 },
				{ scaleY: Math.abs(Math.cos(angle)) },
			],
		};
	});

	return (
		<Animated.View
			style={[
				LAYER_STYLE,
				{
					padding: diameter * RIM_WIDTH,
					borderRadius: diameter,
					backgroundColor: PUCK_COLOURS.top,
				},
				animatedStyle,
			]}
		>
			<View
				style={[fillStyle, { flex: 1, padding: diameter * NAME_INSET, borderRadius: diameter }]}
			>
				<FittedText
					text={team.name}
					maxFontSize={diameter * NAME_SIZE}
					colour={getTeamTextColour(team.colour)}
					allowFontScaling={false}
					isCentred
				/>
			</View>
		</Animated.View>
	);
}

/** A turning cylinder with one team on each face, projected from flat layers. It fills its parent. */
export function PuckBody({
	winner,
	loser,
	...partProps
}: PuckPartProps & { winner: Team; loser: Team }): ReactNode {
	return (
		<>
			<PuckSide {...partProps} />
			<PuckFace {...partProps} team={loser} angleOffset={Math.PI} />
			<PuckFace {...partProps} team={winner} angleOffset={0} />
		</>
	);
}
