import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/text/AppText";
import { FittedText } from "@/components/ui/text/FittedText";
import { useLayout } from "@/hooks/use-layout";
import { DISPLAY_SIZE } from "@/theme/tokens";

/** One line and the caption. Without it, the dial leaves a short screen's theme at its smallest size. */
const BASE_HEIGHT = 48;

interface ThemeHeadingProps {
	/** Empty on a timer without a theme. */
	themeText: string;
	details: string;
}

export function ThemeHeading({ themeText, details }: ThemeHeadingProps): ReactNode {
	const { isTablet, isShort } = useLayout();
	const phoneVariant = isShort ? "bodyMedium" : "bodyLarge";
	const caption = (
		<AppText variant={isTablet ? "titleLarge" : phoneVariant} isMuted isCentred>
			{details}
		</AppText>
	);

	if (themeText === "" && details === "") return null;
	if (themeText === "")
		return <View style={{ flexGrow: 1, justifyContent: "center" }}>{caption}</View>;
	return (
		<FittedText
			text={themeText}
			maxFontSize={isTablet ? DISPLAY_SIZE.xxl : DISPLAY_SIZE.lg}
			baseHeight={BASE_HEIGHT}
			isCentred
			caption={caption}
		/>
	);
}
