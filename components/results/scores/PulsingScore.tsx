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

interface PulsingScoreProps {
	score: Pick<TeamScore, "team" | "totalPoints">;
	fontSize: number;
}

/** A team's points. They pulse when the match's latest action changed them. */
export function PulsingScore({ score, fontSize }: PulsingScoreProps): ReactNode {
	const { team, totalPoints } = score;
	const previousPoints = useAppState(({ previousMatch }) => {
		const previousScores = previousMatch ? calculateScores(previousMatch) : [];
		const previousScore = previousScores.find((teamScore) => teamScore.team.id === team.id);
		return previousScore?.totalPoints ?? totalPoints;
	});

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
