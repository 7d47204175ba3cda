import { Image } from "expo-image";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { G, Rect } from "react-native-svg";
import { LogoArtwork } from "@/components/ui/Logo";
import { useCardBackPhoto } from "@/hooks/programme/use-card-back-photo";
import { usePalette } from "@/hooks/use-palette";
import { BUILT_IN_CARD_BACK_IDS, DEFAULT_CARD_BACK_ID } from "@/models/card-back";
import { CARD_COLOURS } from "@/theme/palettes";
import { STROKE } from "@/theme/tokens";
import { CARD_BACK_PATTERNS, PATTERN_HEIGHT, PATTERN_WIDTH } from "./card-back-patterns";

export const CARD_ASPECT_RATIO = PATTERN_WIDTH / PATTERN_HEIGHT;

// Fractions of the card's width.
const BORDER_SIZE = 0.04;
const CORNER_SIZE = 0.1;

interface DesignProps {
	cardBackId: string;
	/** Omits the logo, for a card that another one covers. */
	isCovered?: boolean;
}

/** An id that is not a built-in design, such as that of a deleted photo, shows the default design. */
function BuiltInDesign({ cardBackId, isCovered }: DesignProps): ReactNode {
	const builtInId = BUILT_IN_CARD_BACK_IDS.find((id) => id === cardBackId) ?? DEFAULT_CARD_BACK_ID;
	const { background, shapes } = CARD_BACK_PATTERNS[builtInId];
	return (
		<Svg
			testID={`card-back-${builtInId}`}
			width="100%"
			height="100%"
			viewBox={`0 0 ${PATTERN_WIDTH} ${PATTERN_HEIGHT}`}
			preserveAspectRatio="xMidYMid slice"
		>
			<Rect width={PATTERN_WIDTH} height={PATTERN_HEIGHT} fill={background} />
			{shapes}
			{!isCovered && (
				<G transform="translate(58 98) scale(0.84)">
					<LogoArtwork />
				</G>
			)}
		</Svg>
	);
}

export function CardBackView({ width, ...design }: DesignProps & { width: number }): ReactNode {
	const palette = usePalette();
	const { photoUri } = useCardBackPhoto(design.cardBackId);
	return (
		<View
			style={{
				width,
				height: width / CARD_ASPECT_RATIO,
				padding: width * BORDER_SIZE,
				borderRadius: width * CORNER_SIZE,
				backgroundColor: palette.card,
				borderWidth: STROKE.hairline,
				borderColor: CARD_COLOURS.rule,
				boxShadow: CARD_COLOURS.shadow,
			}}
		>
			<View
				style={{ flex: 1, borderRadius: width * (CORNER_SIZE - BORDER_SIZE), overflow: "hidden" }}
			>
				{photoUri ? (
					<Image
						testID="card-back-photo"
						source={{ uri: photoUri }}
						alt=""
						contentFit="cover"
						style={{ flex: 1 }}
					/>
				) : (
					<BuiltInDesign {...design} />
				)}
			</View>
		</View>
	);
}
