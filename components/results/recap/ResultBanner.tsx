import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { AppIcon } from "@/components/ui/AppIcon";
import { AppText } from "@/components/ui/text/AppText";
import { DisplayText } from "@/components/ui/text/DisplayText";
import { formatMatchResult, formatResultTeams } from "@/domain/results/result-labels";
import { calculateResult } from "@/domain/results/scores";
import { useLayout } from "@/hooks/use-layout";
import { usePalette } from "@/hooks/use-palette";
import { useTeamFill } from "@/hooks/use-team-fill";
import type { Match } from "@/models/match";
import { getTeamTextColour } from "@/theme/team-colours";
import { CORNER, DISPLAY_SIZE, ICON_SIZE, SPACING } from "@/theme/tokens";
import { Confetti } from "./Confetti";
import { Sunburst } from "./Sunburst";

const SPRING = { duration: 600, dampingRatio: 0.45 };

/** Grows its content into place when it mounts. */
function SpringIn({ children }: { children: ReactNode }): ReactNode {
	const scale = useSharedValue(0);
	const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
	useEffect(() => scale.set(withSpring(1, SPRING)), [scale]);
	return <Animated.View style={animatedStyle}>{children}</Animated.View>;
}

/** The result, in the winner's colour. A win opens with confetti; a draw does not. */
export function ResultBanner({ match }: { match: Match }): ReactNode {
	const { t } = useTranslation();
	const palette = usePalette();
	const { isShort } = useLayout();
	const { isDraw, leading, trailing } = calculateResult(match);
	const fillStyle = useTeamFill(isDraw ? palette.primaryContainer : leading.team.colour);
	const colour = isDraw ? palette.onPrimaryContainer : getTeamTextColour(leading.team.colour);

	return (
		<View
			accessible
			style={[
				fillStyle,
				{
					alignItems: "center",
					paddingVertical: SPACING.lg,
					paddingHorizontal: SPACING.sm,
					borderRadius: CORNER.xl,
					overflow: "hidden",
				},
			]}
		>
			{!isDraw && (
				<>
					<Sunburst teamColour={leading.team.colour} />
					<Confetti />
				</>
			)}
			<SpringIn>
				<AppIcon
					name={isDraw ? "handshake" : "trophy"}
					colour={colour}
					size={isShort ? ICON_SIZE.lg : ICON_SIZE.xl}
				/>
			</SpringIn>
			<AppText variant="headlineMedium" colour={colour} isCentred>
				{formatMatchResult(match, t)}
			</AppText>
			<DisplayText
				fontSize={isShort ? DISPLAY_SIZE.xl : DISPLAY_SIZE.xxl}
				colour={colour}
				isCentred
			>
				{leading.totalPoints} – {trailing.totalPoints}
			</DisplayText>
			<AppText colour={colour} isCentred>
				{formatResultTeams(match, t)}
			</AppText>
		</View>
	);
}
