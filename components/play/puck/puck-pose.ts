const TURNS_PER_TOSS = 4;
/** In radians. At rest the puck is seen from above and in front, so its side shows. */
export const REST_ANGLE = 0.66;
const BOUNCE_HEIGHT = 0.14;
const WOBBLE_ANGLE = 0.4;

interface PuckPose {
	/** 0 on the floor, 1 at the top of the toss. */
	height: number;
	/** Radians about the horizontal axis. The winner's face shows while its cosine is positive. */
	angle: number;
}

/** Returns the pose at `progress`: the flight runs from 0 to 1, and the landing from 1 to 2. */
export function getPuckPose(progress: number): PuckPose {
	"worklet";
	if (progress < 1) {
		// Starting edge-on hides the result until the puck is spinning.
		const totalAngle = TURNS_PER_TOSS * 2 * Math.PI + Math.PI / 2 - REST_ANGLE;
		return {
			height: 4 * progress * (1 - progress),
			angle: REST_ANGLE + totalAngle * (1 - progress),
		};
	}
	const landingProgress = progress - 1;
	const amplitude = (1 - landingProgress) ** 2;
	const oscillation = amplitude * Math.sin(landingProgress * 3 * Math.PI);
	return {
		height: BOUNCE_HEIGHT * Math.abs(oscillation),
		angle: REST_ANGLE - WOBBLE_ANGLE * oscillation,
	};
}
