import type { ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import { usePalette } from "@/hooks/use-palette";
import { TYPE_SCALE } from "@/theme/type-scale";
import { bindSeparators } from "./bind-separators";

const styles = StyleSheet.create({
	...TYPE_SCALE,
	base: { maxWidth: "100%" },
	centred: { textAlign: "center" },
});

interface AppTextProps extends TextProps {
	variant?: keyof typeof TYPE_SCALE;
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
	children,
	...textProps
}: AppTextProps): ReactNode {
	const palette = usePalette();
	const color = colour ?? (isMuted ? palette.mutedText : palette.text);
	return (
		<Text
			{...textProps}
			style={[styles.base, styles[variant], isCentred && styles.centred, { color }, style]}
		>
			{typeof children === "string" ? bindSeparators(children) : children}
		</Text>
	);
}
