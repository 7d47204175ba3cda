import { type ReactNode, useEffect } from "react";
import Animated, {
	Easing,
	ReduceMotion,
	useAnimatedProps,
	useSharedValue,
	withTiming,
} from "react-native-reanimated";
import Svg, { Circle, G } from "react-native-svg";
import { useServices } from "@/contexts/services-context";
import { getRemainingMs, getTotalMs, isRunning } from "@/domain/timer/countdown";
import { usePalette } from "@/hooks/use-palette";
import type { Countdown } from "@/models/countdown";

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const RING = { cx: 50, cy: 50, r: 47.5, strokeWidth: 4.5, fill: "none" };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
/** Each change redraws the whole drawing in software, so the arc moves in steps of about a point. */
const ARC_STEP_COUNT = 1200;

interface ProgressRingProps {
	countdown: Countdown;
	colour: string;
	diameter: number;
	trackColour?: string;
}

/** The remaining fraction of `countdown` as an arc, animated on the UI thread. Full when untimed. */
export function ProgressRing({
	countdown,
	colour,
	diameter,
	trackColour,
}: ProgressRingProps): ReactNode {
	const palette = usePalette();
	const { appHost } = useServices();
	const remainingFraction = useSharedValue(1);

	useEffect(() => {
		function synchronizeArc(): void {
			if (countdown.plannedSec === null) {
				remainingFraction.set(1);
				return;
			}
			const remainingMs = getRemainingMs(countdown, Date.now());
			remainingFraction.set(remainingMs / getTotalMs(countdown));
			if (!isRunning(countdown)) return;
			// The arc is information, so reduced motion must not make it jump to zero.
			remainingFraction.set(
				withTiming(0, {
					duration: remainingMs,
					easing: Easing.linear,
					reduceMotion: ReduceMotion.Never,
				}),
			);
		}

		synchronizeArc();
		return appHost.subscribeToForeground(synchronizeArc);
	}, [countdown, appHost, remainingFraction]);

	const arcProps = useAnimatedProps(() => {
		const elapsedStepCount = Math.round((1 - remainingFraction.get()) * ARC_STEP_COUNT);
		return { strokeDashoffset: (CIRCUMFERENCE * elapsedStepCount) / ARC_STEP_COUNT };
	});

	return (
		<Svg aria-hidden width={diameter} height={diameter} viewBox="0 0 100 100">
			<Circle {...RING} stroke={trackColour ?? palette.raisedHigh} />
			<G transform="rotate(-90 50 50)">
				<AnimatedCircle
					{...RING}
					stroke={colour}
					strokeLinecap="round"
					strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
					animatedProps={arcProps}
				/>
			</G>
		</Svg>
	);
}
