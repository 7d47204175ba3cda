import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CountdownBanner } from "@/components/timer/CountdownBanner";
import { PressGuard } from "@/components/ui/PressGuard";
import { useLayout } from "@/hooks/use-layout";
import { usePalette } from "@/hooks/use-palette";
import { SaveFailureCallout } from "./SaveFailureCallout";
import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader";

export interface ScreenFrameProps extends ScreenHeaderProps {
	/** The screen shows the active countdown itself, so it needs no banner that leads to it. */
	showsCountdown?: boolean;
	children: ReactNode;
}

/**
 * The background, safe areas, header and banners of every screen. It is a PressGuard, since a
 * screen always replaces another. `children` are a ScreenBody and, optionally, a ScreenFooter.
 */
export function ScreenFrame({
	showsCountdown,
	children,
	...headerProps
}: ScreenFrameProps): ReactNode {
	const palette = usePalette();
	// On iPadOS 26, the window controls would cover the Back button.
	const insets = useSafeAreaInsets({ cornerAdaptation: "vertical" });
	const { isTwoColumn } = useLayout();
	// The tab bar covers the bottom inset, and the rail covers the left one.
	const hasTabBar = headerProps.isTab && !isTwoColumn;
	const hasRail = headerProps.isTab && isTwoColumn;

	return (
		<PressGuard
			style={{
				flex: 1,
				backgroundColor: palette.background,
				paddingTop: insets.top,
				paddingRight: insets.right,
				paddingBottom: hasTabBar ? 0 : insets.bottom,
				paddingLeft: hasRail ? 0 : insets.left,
			}}
		>
			<ScreenHeader {...headerProps} />
			<SaveFailureCallout />
			{!showsCountdown && <CountdownBanner />}
			{children}
		</PressGuard>
	);
}
