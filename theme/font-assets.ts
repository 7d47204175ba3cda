import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { Barlow_400Regular } from "@expo-google-fonts/barlow/400Regular";
import { Barlow_600SemiBold } from "@expo-google-fonts/barlow/600SemiBold";
import { BarlowCondensed_700Bold } from "@expo-google-fonts/barlow-condensed/700Bold";
import { FONT_FAMILY } from "./tokens";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const FONT_ASSETS = {
	...MaterialCommunityIcons.font,
	[FONT_FAMILY.regular]: Barlow_400Regular,
	[FONT_FAMILY.semibold]: Barlow_600SemiBold,
	[FONT_FAMILY.display]: BarlowCondensed_700Bold,
};
