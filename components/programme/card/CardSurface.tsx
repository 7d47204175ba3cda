import type { ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import Svg, { Line } from "react-native-svg";
import { useLayout } from "@/hooks/use-layout";
import { usePalette } from "@/hooks/use-palette";
import { CARD_COLOURS } from "@/theme/palettes";
import { CORNER, SPACING } from "@/theme/tokens";

const STRIPE_WIDTH = 18;
const BAND_HEIGHT = 20;
/** Wider than any screen: a percentage would not be resolved again after a rotation. */
const BAND_LENGTH = 4096;

interface CardSurfaceProps {
	style?: StyleProp<ViewStyle>;
	children: ReactNode;
}

/** The background of the referee's card: cream, with a striped band at the top. */
export function CardSurface({ style, children }: CardSurfaceProps): ReactNode {
	const palette = usePalette();
	const { isShort, gutter } = useLayout();
	return (
		<View
			style={[
				{
					flexGrow: 1,
					borderRadius: CORNER.xl,
					backgroundColor: palette.card,
					boxShadow: CARD_COLOURS.shadow,
				},
				style,
			]}
		>
			<View
				style={{
					height: CORNER.xl,
					borderTopLeftRadius: CORNER.xl,
					borderTopRightRadius: CORNER.xl,
					overflow: "hidden",
				}}
			>
				<Svg
					aria-hidden
					width="100%"
					height={BAND_HEIGHT}
					style={{ backgroundColor: CARD_COLOURS.ink }}
				>
					<Line
						x1={STRIPE_WIDTH}
						x2={BAND_LENGTH}
						y1={0}
						y2={0}
						stroke={palette.card}
						strokeWidth={2 * (BAND_HEIGHT - 3)}
						strokeDasharray={[STRIPE_WIDTH, STRIPE_WIDTH]}
					/>
				</Svg>
			</View>
			<View
				style={{
					flexGrow: 1,
					paddingHorizontal: isShort ? gutter : gutter + SPACING.xs,
					paddingBottom: isShort ? SPACING.sm : gutter,
				}}
			>
				{children}
			</View>
		</View>
	);
}
