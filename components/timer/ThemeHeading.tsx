import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/text/AppText";
import { FittedText } from "@/components/ui/text/FittedText";
import { useLayout } from "@/hooks/use-layout";
import { DISPLAY_SIZE } from "@/theme/tokens";

interface ThemeHeadingProps {
	/** Empty on a timer without a theme, which leaves the space to the dial. */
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

	if (themeText === "") return <View>{caption}</View>;
	return (
		<FittedText
			text={themeText}
			maxFontSize={isTablet ? DISPLAY_SIZE.xxl : DISPLAY_SIZE.lg}
			isCentred
			caption={caption}
		/>
	);
}
