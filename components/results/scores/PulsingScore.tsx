import { type ReactNode, useEffect } from "react";
import Animated, {
	useAnimatedStyle,
	useSharedValue,
	withSequence,
	withTiming,
} from "react-native-reanimated";
import { DisplayText } from "@/components/ui/text/DisplayText";
import { useAppState } from "@/contexts/store-context";
import { calculateScores, type TeamScore } from "@/domain/results/scores";
import { getTeamTextColour } from "@/theme/team-colours";

const PULSE_SCALE = 1.25;

/** A team's points. They pulse when the match's latest action changed them. */
export function PulsingScore({
	score,
	fontSize,
}: {
	score: TeamScore;
	fontSize: number;
}): ReactNode {
	const { team, totalPoints } = score;
	const previousMatch = useAppState((state) => state.previousMatch);
	const previousScore =
		previousMatch &&
		calculateScores(previousMatch).find((teamScore) => teamScore.team.id === team.id);
	const previousPoints = previousScore?.totalPoints ?? totalPoints;

	const scale = useSharedValue(1);
	const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
	useEffect(() => {
		if (totalPoints !== previousPoints)
			scale.set(withSequence(withTiming(PULSE_SCALE), withTiming(1)));
		// A screen that is hidden during the pulse cancels it midway.
		return () => scale.set(1);
	}, [totalPoints, previousPoints, scale]);

	return (
		<Animated.View style={animatedStyle}>
			<DisplayText fontSize={fontSize} colour={getTeamTextColour(team.colour)}>
				{totalPoints}
			</DisplayText>
		</Animated.View>
	);
}
