import type { ReactNode } from "react";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import { ARTWORK_COLOURS } from "@/theme/palettes";

/** The logo's shapes in a 100 × 100 box, for use inside another drawing. */
export function LogoArtwork(): ReactNode {
	return (
		<>
			<Circle cx={50} cy={50} r={50} fill={ARTWORK_COLOURS.teal} />
			<Path
				d="M50 11a39 39 0 1 1-39 39"
				fill="none"
				stroke={ARTWORK_COLOURS.mint}
				strokeWidth={6}
				strokeLinecap="round"
			/>
			<G transform="rotate(-18 50 52)" fill={ARTWORK_COLOURS.cream}>
				<Path d="M25 49q0-2 3-2h16l31 5q2 .4 2 2v3q0 1.6-2 2l-31 5H28q-3 0-3-2z" />
				<Rect x={40} y={40} width={11} height={8} />
				<Rect x={36} y={35} width={19} height={6} rx={2.5} />
			</G>
		</>
	);
}

export function Logo({ size }: { size: number }): ReactNode {
	return (
		<Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
			<LogoArtwork />
		</Svg>
	);
}
