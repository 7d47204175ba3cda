import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import Animated, {
	Easing,
	type SharedValue,
	useAnimatedStyle,
	useSharedValue,
	withTiming,
} from "react-native-reanimated";
import { FittedBox } from "@/components/ui/FittedBox";
import { FittedText } from "@/components/ui/FittedText";
import { SPIN_DURATION_MS } from "@/hooks/play/use-puck-result";
import { usePalette } from "@/hooks/use-palette";
import { useTeamFill } from "@/hooks/use-team-fill";
import type { Team } from "@/models/team";
import { ARTWORK_COLOURS } from "@/theme/palettes";
import { getTeamTextColour } from "@/theme/team-colours";
import { STROKE } from "@/theme/tokens";

const TURNS_PER_TOSS = 4;

// Sizes as fractions of the available square.
const PUCK_SIZE = 0.86;
const RIM_SIZE = 0.06;
const NAME_INSET = 0.11;
const NAME_SIZE = 0.15;

interface PuckFaceProps {
	team: Team;
	sideLength: number;
	turnCount: SharedValue<number>;
	/** 0 for the face that lands upwards, 0.5 for the other. */
	turnOffset: number;
}

function PuckFace({ team, sideLength, turnCount, turnOffset }: PuckFaceProps): ReactNode {
	const palette = usePalette();
	const fillStyle = useTeamFill(team.colour);
	const animatedStyle = useAnimatedStyle(() => {
		const projection = Math.cos((turnCount.get() + turnOffset) * 2 * Math.PI);
		return {
			opacity: projection > 0 ? 1 : 0,
			transform: [{ scaleY: Math.max(RIM_SIZE, projection) }],
		};
	});

	return (
		<Animated.View
			aria-hidden
			style={[
				{
					position: "absolute",
					width: sideLength * PUCK_SIZE,
					height: sideLength * PUCK_SIZE,
					padding: sideLength * RIM_SIZE,
					borderRadius: sideLength,
					borderWidth: STROKE.selection,
					borderColor: palette.divider,
					backgroundColor: ARTWORK_COLOURS.ink,
				},
				animatedStyle,
			]}
		>
			<View
				style={[fillStyle, { flex: 1, padding: sideLength * NAME_INSET, borderRadius: sideLength }]}
			>
				<FittedText
					text={team.name}
					maxFontSize={sideLength * NAME_SIZE}
					colour={getTeamTextColour(team.colour)}
					isCentred
				/>
			</View>
		</Animated.View>
	);
}

interface PuckProps {
	/** Each increment spins the puck again. */
	tossNumber: number;
	winner: Team;
	loser: Team;
}

/** A puck with one team on each face. It spins whole turns, so it settles on `winner`. */
export function Puck({ tossNumber, winner, loser }: PuckProps): ReactNode {
	const turnCount = useSharedValue(0);
	useEffect(() => {
		// Starting edge-on hides the result until the puck is spinning.
		turnCount.set((tossNumber - 1) * TURNS_PER_TOSS + 0.25);
		turnCount.set(
			withTiming(tossNumber * TURNS_PER_TOSS, {
				duration: SPIN_DURATION_MS,
				easing: Easing.out(Easing.quad),
			}),
		);
	}, [tossNumber, turnCount]);

	return (
		<FittedBox>
			{(sideLength) => (
				<>
					<PuckFace team={loser} sideLength={sideLength} turnCount={turnCount} turnOffset={0.5} />
					<PuckFace team={winner} sideLength={sideLength} turnCount={turnCount} turnOffset={0} />
				</>
			)}
		</FittedBox>
	);
}
