import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactNode } from "react";
import { StyleSheet, Text } from "react-native";
import type { IconName } from "@/theme/font-assets";
import { ICON_SIZE } from "@/theme/tokens";

const styles = StyleSheet.create({
	glyph: { fontFamily: MaterialCommunityIcons.getFontFamily() },
});

interface AppIconProps {
	name: IconName;
	colour: string;
	size?: number;
}

/**
 * A decorative icon: the text beside it, or the label of its control, carries the meaning.
 * AppLoader has loaded the font, so the glyph needs none of the library's components that wait for it.
 */
export function AppIcon({ name, colour, size }: AppIconProps): ReactNode {
	return (
		<Text
			aria-hidden
			allowFontScaling={false}
			style={[styles.glyph, { color: colour, fontSize: size ?? ICON_SIZE.md }]}
		>
			{String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[name]))}
		</Text>
	);
}
