import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { AppIcon } from "@/components/ui/AppIcon";
import { Touchable } from "@/components/ui/buttons/Touchable";
import { Row } from "@/components/ui/Row";
import { AppText } from "@/components/ui/text/AppText";
import type { ButtonAction } from "@/hooks/button-action";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useFocusedAppState } from "@/hooks/use-focused-app-state";
import { useLayout } from "@/hooks/use-layout";
import { usePalette } from "@/hooks/use-palette";
import { selectSessionCount } from "@/store/results/session-actions";
import { CORNER, ICON_SIZE, SPACING } from "@/theme/tokens";

const MIN_TILE_WIDTH = 88;

function AreaTile({
	label,
	details,
	icon,
	onPress,
}: ButtonAction & { details: string }): ReactNode {
	const palette = usePalette();
	const { fontScale } = useWindowDimensions();
	const { isNarrow, isLandscape } = useLayout();
	return (
		<Touchable
			aria-label={label}
			accessibilityHint={details}
			onPress={onPress}
			style={{
				flexGrow: 1,
				justifyContent: isLandscape ? "center" : "flex-start",
				flexBasis: MIN_TILE_WIDTH * fontScale,
				borderRadius: CORNER.lg,
				backgroundColor: palette.raised,
				flexDirection: "column",
				alignItems: "flex-start",
				gap: 0,
				paddingVertical: SPACING.md,
				paddingHorizontal: isNarrow ? SPACING.sm : SPACING.md,
			}}
		>
			<AppIcon name={icon} colour={palette.primary} size={ICON_SIZE.lg} />
			<AppText variant={isNarrow ? "labelLarge" : "titleMedium"} style={{ marginTop: SPACING.sm }}>
				{label}
			</AppText>
			<AppText variant="bodyMedium" isMuted>
				{details}
			</AppText>
		</Touchable>
	);
}

export function AreaTiles(): ReactNode {
	const { t } = useTranslation();
	const navigation = useAppNavigation();
	const { isTablet, isTwoColumn, isLandscape } = useLayout();
	const matches = Object.values(useFocusedAppState((state) => state.matchesById));
	const sessionCount = useFocusedAppState(selectSessionCount);
	const soundOn = useFocusedAppState((state) => state.settings.soundOn);
	const inProgressCount = matches.filter((match) => match.status === "in_progress").length;
	// Beside a phone's card, the tiles take the spare height. On a tablet, the match does.
	const isFlexible = !isTablet && isTwoColumn && isLandscape;

	return (
		<Row
			isWrapping
			style={{ flexGrow: isFlexible ? 1 : 0, alignContent: "stretch", alignItems: "stretch" }}
		>
			<AreaTile
				icon="whistle"
				label={t("home.match")}
				details={
					inProgressCount > 0
						? t("home.inProgressCount", { count: inProgressCount })
						: t("matches.count", { count: matches.length })
				}
				onPress={() => navigation.navigate("Tabs", { screen: "Matches" })}
			/>
			<AreaTile
				icon="history"
				label={t("tabs.History")}
				details={t("history.sessionCount", { count: sessionCount })}
				onPress={() => navigation.navigate("Tabs", { screen: "History" })}
			/>
			<AreaTile
				icon="cog"
				label={t("settings.title")}
				details={t(soundOn ? "home.soundOn" : "home.soundOff")}
				onPress={() => navigation.navigate("Settings")}
			/>
		</Row>
	);
}
