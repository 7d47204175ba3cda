import type { ReactNode } from "react";
import { View } from "react-native";
import { CARD_ASPECT_RATIO, CardBackView } from "@/components/programme/card-backs/CardBackView";
import { FittedBox } from "@/components/ui/FittedBox";
import type { BuiltInCardBackId } from "@/models/card-back";

/** Lowest card first. `offset` counts steps from the middle of the fan. */
const FAN_CARDS: { cardBackId: BuiltInCardBackId; offset: number }[] = [
	{ cardBackId: "curtain", offset: -1 },
	{ cardBackId: "spotlight", offset: 1 },
	{ cardBackId: "stripes", offset: 0 },
];
const FAN_ASPECT_RATIO = 1.5;
const STEP_DEGREES = 14;
const MIN_HEIGHT = 72;

// Fractions of the fan's height.
const CARD_HEIGHT = 0.86;
const STEP_X = 0.34;
const STEP_Y = 0.04;

/** An illustration that fills the free space of Home. */
export function CardFan(): ReactNode {
	return (
		<FittedBox aspectRatio={FAN_ASPECT_RATIO} minHeight={MIN_HEIGHT}>
			{(height) =>
				FAN_CARDS.map(({ cardBackId, offset }) => (
					<View
						key={cardBackId}
						aria-hidden
						style={{
							position: "absolute",
							transform: [
								{ translateX: offset * STEP_X * height },
								{ translateY: Math.abs(offset) * STEP_Y * height },
								{ rotate: `${offset * STEP_DEGREES}deg` },
							],
						}}
					>
						<CardBackView
							cardBackId={cardBackId}
							width={height * CARD_HEIGHT * CARD_ASPECT_RATIO}
						/>
					</View>
				))
			}
		</FittedBox>
	);
}
