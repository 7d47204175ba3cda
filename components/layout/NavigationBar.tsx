import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type ViewStyle } from "react-native";
import { AppIcon } from "@/components/ui/AppIcon";
import { AppText } from "@/components/ui/AppText";
import { TAB_ROLE } from "@/components/ui/control-roles";
import { Touchable } from "@/components/ui/Touchable";
import { useLayout } from "@/hooks/use-layout";
import { usePalette } from "@/hooks/use-palette";
import type { IconName } from "@/theme/font-assets";
import { CORNER, SPACING } from "@/theme/tokens";

const TABS: { name: "Home" | "Matches" | "Themes" | "History"; icon: IconName }[] = [
	{ name: "Home", icon: "home-variant" },
	{ name: "Matches", icon: "whistle" },
	{ name: "Themes", icon: "cards" },
	{ name: "History", icon: "history" },
];

/** Four labels must share a phone's width without breaking inside a word. */
const MAX_LABEL_SCALE = 1.3;

/** The main areas: a bottom bar with one column, a rail with two. */
export function NavigationBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
	const { t } = useTranslation();
	const palette = usePalette();
	const { isTwoColumn: isRail, isTablet } = useLayout();
	const barStyle: ViewStyle = isRail
		? {
				paddingLeft: insets.left + SPACING.xs,
				paddingRight: SPACING.xs,
				justifyContent: "center",
				gap: isTablet ? SPACING.lg : 0,
			}
		: {
				flexDirection: "row",
				paddingBottom: insets.bottom,
				paddingLeft: insets.left,
				paddingRight: insets.right,
			};

	return (
		<View role="tablist" style={[barStyle, { backgroundColor: palette.raised }]}>
			{TABS.map(({ name, icon }) => {
				const isSelected = state.routes[state.index]?.name === name;
				return (
					<Touchable
						key={name}
						role={TAB_ROLE}
						aria-label={t(`tabs.${name}`)}
						aria-selected={isSelected}
						onPress={() => navigation.navigate(name)}
						style={{
							flex: isRail ? undefined : 1,
							borderRadius: CORNER.lg,
							flexDirection: "column",
							gap: SPACING.hair,
							paddingVertical: SPACING.sm,
							paddingHorizontal: isRail ? SPACING.sm : 0,
						}}
					>
						<View
							style={{
								paddingHorizontal: SPACING.lg,
								paddingVertical: SPACING.xs,
								borderRadius: CORNER.lg,
								backgroundColor: isSelected ? palette.primaryContainer : palette.raised,
							}}
						>
							<AppIcon
								name={icon}
								colour={isSelected ? palette.onPrimaryContainer : palette.mutedText}
							/>
						</View>
						<AppText
							variant={isSelected ? "labelSmall" : "bodySmall"}
							isMuted={!isSelected}
							maxFontSizeMultiplier={MAX_LABEL_SCALE}
						>
							{t(`tabs.${name}`)}
						</AppText>
					</Touchable>
				);
			})}
		</View>
	);
}
