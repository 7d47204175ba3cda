import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native-paper";
import { usePalette } from "@/hooks/use-palette";

interface AppTextProps extends Omit<TextProps<never>, "ref"> {
	isMuted?: boolean;
	isCentred?: boolean;
	colour?: string;
}

export function AppText({
	variant = "bodyLarge",
	isMuted,
	isCentred,
	colour,
	style,
	...textProps
}: AppTextProps): ReactNode {
	const palette = usePalette();
	const color = colour ?? (isMuted ? palette.mutedText : palette.text);
	return (
		<Text
			{...textProps}
			variant={variant}
			style={[{ color, maxWidth: "100%" }, isCentred && { textAlign: "center" }, style]}
		/>
	);
}
