import type { ReactNode } from "react";
import { Circle, Line, Path, Rect } from "react-native-svg";
import type { BuiltInCardBackId } from "@/models/card-back";
import { ARTWORK_COLOURS } from "@/theme/palettes";

export const PATTERN_WIDTH = 200;
export const PATTERN_HEIGHT = 280;

const { ink, cream, teal, mint, crimson, wine, gold, amber, navy, violet, ice, blue, pink } =
	ARTWORK_COLOURS;

/** Returns path data that repeats the relative path `shape` on a grid covering the card. */
function repeatShape(
	shape: string,
	[startX, startY]: [number, number],
	[stepX, stepY]: [number, number],
): string {
	let pathData = "";
	for (let x = startX; x <= PATTERN_WIDTH; x += stepX) {
		for (let y = startY; y < PATTERN_HEIGHT; y += stepY) pathData += `M${x} ${y}${shape}`;
	}
	return pathData;
}

const STAR = "m0-10q1 9 10 10q-9 1-10 10q-1-9-10-10q9-1 10-10z";
const DOT = "m-3 0a3 3 0 1 0 6 0a3 3 0 1 0-6 0";

export const CARD_BACK_PATTERNS: Record<
	BuiltInCardBackId,
	{ background: string; shapes: ReactNode }
> = {
	stripes: {
		background: cream,
		shapes: (
			<Path d={repeatShape("h18.2v280h-18.2z", [0, 0], [36.36, PATTERN_HEIGHT])} fill={ink} />
		),
	},
	curtain: {
		background: crimson,
		shapes: (
			<>
				<Path
					d={repeatShape("h4q10 150 6 280h-13q9-130 3-280z", [9, 0], [25, PATTERN_HEIGHT])}
					fill={wine}
				/>
				<Path
					d={repeatShape("v26a25 24 0 0 0 50 0v-26z", [0, -4], [50, 2 * PATTERN_HEIGHT])}
					fill={wine}
				/>
				<Path
					d={repeatShape("a25 24 0 0 0 50 0", [0, 22], [50, PATTERN_HEIGHT])}
					fill="none"
					stroke={gold}
					strokeWidth={4}
				/>
				<Rect y={266} width={PATTERN_WIDTH} height={5} fill={gold} />
			</>
		),
	},
	spotlight: {
		background: gold,
		// A dashed stroke as wide as the circle draws twelve rays.
		shapes: (
			<Circle
				cx={100}
				cy={140}
				r={90}
				fill="none"
				stroke={amber}
				strokeWidth={176}
				strokeDasharray={[7.5 * Math.PI, 7.5 * Math.PI]}
			/>
		),
	},
	harlequin: {
		background: violet,
		shapes: (
			<>
				<Path d={repeatShape("l20 35-20 35-20-35z", [20, 0], [40, 70])} fill={pink} />
				<Path d={repeatShape(DOT, [0, 35], [40, 70])} fill={gold} />
			</>
		),
	},
	rink: {
		background: ice,
		shapes: (
			<>
				<Path d="M0 78h200M0 202h200" stroke={blue} strokeWidth={6} />
				<Line x1={0} x2={PATTERN_WIDTH} y1={140} y2={140} stroke={crimson} strokeWidth={6} />
				<Path
					d={repeatShape("m-20 0a20 20 0 1 0 40 0a20 20 0 1 0-40 0", [48, 38], [104, 204])}
					fill="none"
					stroke={crimson}
					strokeWidth={2}
				/>
				<Path d={repeatShape(DOT, [48, 38], [104, 204])} fill={crimson} />
				<Circle cx={100} cy={140} r={50} fill="none" stroke={teal} strokeWidth={2} />
			</>
		),
	},
	confetti: {
		background: navy,
		shapes: (
			<>
				<Path d={repeatShape(STAR, [25, 28], [50, 56])} fill={gold} />
				<Path d={repeatShape(DOT, [0, 0], [50, 112])} fill={pink} />
				<Path d={repeatShape(DOT, [0, 56], [50, 112])} fill={mint} />
			</>
		),
	},
};
