import type { BottomTabNavigationOptions } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppIcon } from "@/components/ui/AppIcon";
import { AppText } from "@/components/ui/text/AppText";
import { useCappedTextSize } from "@/hooks/use-capped-text-size";
import { useLayout } from "@/hooks/use-layout";
import { usePalette } from "@/hooks/use-palette";
import type { IconName } from "@/theme/font-assets";
import { CORNER, SPACING } from "@/theme/tokens";
import type { TabRoutes } from "./routes";

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
	Home: "home-variant",
	Matches: "whistle",
	Themes: "cards",
	History: "history",
};

const INDICATOR_SIZE = { width: 56, height: 32 };
/** Four labels must share a phone's width without being cut. */
const MAX_LABEL_SIZE = 17;

/** Returns the function that themes one tab: of a bottom bar with one column, of a rail with two. */
export function useTabBarOptions(): (name: keyof TabRoutes) => BottomTabNavigationOptions {
	const { t } = useTranslation();
	const palette = usePalette();
	const insets = useSafeAreaInsets({ cornerAdaptation: "vertical" });
	const { isTwoColumn, isTablet } = useLayout();
	const labelStyle = {
		...useCappedTextSize("labelSmall", MAX_LABEL_SIZE),
		marginTop: SPACING.hair,
	};
	const surfaceStyle = { backgroundColor: palette.raised, borderColor: palette.raised };

	const barOptions: BottomTabNavigationOptions = {
		tabBarStyle: {
			...surfaceStyle,
			height: INDICATOR_SIZE.height + labelStyle.lineHeight + SPACING.xl + insets.bottom,
			paddingTop: SPACING.xs,
		},
	};
	const railOptions: BottomTabNavigationOptions = {
		tabBarPosition: "left",
		tabBarVariant: "material",
		tabBarStyle: {
			...surfaceStyle,
			paddingStart: insets.left + SPACING.xs,
			paddingEnd: SPACING.xs,
			paddingTop: insets.top + SPACING.sm,
		},
		tabBarItemStyle: { marginVertical: isTablet ? SPACING.sm : 0 },
	};

	return (name) => ({
		...(isTwoColumn ? railOptions : barOptions),
		tabBarActiveBackgroundColor: "transparent",
		tabBarAccessibilityLabel: t(`tabs.${name}`),
		tabBarLabelPosition: "below-icon",
		tabBarLabel: ({ focused }) => (
			<AppText
				variant={focused ? "labelSmall" : "bodySmall"}
				isMuted={!focused}
				allowFontScaling={false}
				style={labelStyle}
			>
				{t(`tabs.${name}`)}
			</AppText>
		),
		tabBarIconStyle: INDICATOR_SIZE,
		tabBarIcon: ({ focused }) => (
			<View
				style={[
					{ ...INDICATOR_SIZE, alignItems: "center", justifyContent: "center" },
					focused && { borderRadius: CORNER.lg, backgroundColor: palette.primaryContainer },
				]}
			>
				<AppIcon
					name={TAB_ICONS[name]}
					colour={focused ? palette.onPrimaryContainer : palette.mutedText}
				/>
			</View>
		),
	});
}
