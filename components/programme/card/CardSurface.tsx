import type { ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { useLayout } from "@/hooks/use-layout";
import { usePalette } from "@/hooks/use-palette";
import { CARD_COLOURS } from "@/theme/palettes";
import { CORNER, SPACING, STROKE } from "@/theme/tokens";
import { RefereeStripes } from "./RefereeStripes";

const STRIPE_HEIGHT = 18;
const STRIPE_COUNT = { phone: 19, tablet: 31 };

interface CardSurfaceProps {
	style?: StyleProp<ViewStyle>;
	children: ReactNode;
}

/** The background of the referee's card: cream, with a striped band at the top. */
export function CardSurface({ style, children }: CardSurfaceProps): ReactNode {
	const palette = usePalette();
	const { isShort, isTablet, gutter } = useLayout();
	const bandInset = isShort ? SPACING.sm : SPACING.sm + SPACING.hair;
	const stripeHeight = isShort ? SPACING.md : STRIPE_HEIGHT;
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
					marginTop: bandInset,
					marginHorizontal: bandInset,
					borderWidth: STROKE.selection,
					borderColor: CARD_COLOURS.ink,
					borderRadius: SPACING.xs,
					borderTopLeftRadius: CORNER.xl - bandInset,
					borderTopRightRadius: CORNER.xl - bandInset,
					backgroundColor: CARD_COLOURS.ink,
					overflow: "hidden",
				}}
			>
				<RefereeStripes
					stripeCount={isTablet ? STRIPE_COUNT.tablet : STRIPE_COUNT.phone}
					height={stripeHeight}
				/>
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
