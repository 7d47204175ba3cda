import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CountdownBanner } from "@/components/timer/CountdownBanner";
import { useLayout } from "@/hooks/use-layout";
import { usePageStyle } from "@/hooks/use-page-style";
import { usePalette } from "@/hooks/use-palette";
import { SPACING, STROKE } from "@/theme/tokens";
import { NoticeSnackbar, type SnackbarMode } from "./NoticeSnackbar";
import { SaveFailureCallout } from "./SaveFailureCallout";
import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader";
import { SidePanel } from "./SidePanel";

export interface ScreenLayoutProps extends ScreenHeaderProps {
	children: ReactNode;
	/** The main actions, pinned at the bottom: of the side panel if there is one, else of the screen. */
	footer?: ReactNode;
	/** The footer of a stage spans its body. That of a list or form is a divided bar, one column wide. */
	isStage?: boolean;
	/** A column to the right of the body. */
	sidePanel?: ReactNode;
	hasWideSidePanel?: boolean;
	/** Actions pinned under the body, beside the footer of the side panel. */
	bodyFooter?: ReactNode;
	/** Set by a screen that shows the active countdown itself. */
	hidesCountdownBanner?: boolean;
	snackbarMode?: SnackbarMode;
}

/** The frame of every screen: safe areas, header, banners, snackbar and pinned actions. */
export function ScreenLayout({
	children,
	footer,
	isStage,
	sidePanel,
	hasWideSidePanel,
	bodyFooter,
	hidesCountdownBanner,
	snackbarMode,
	...headerProps
}: ScreenLayoutProps): ReactNode {
	const palette = usePalette();
	const insets = useSafeAreaInsets();
	const { gutter, isTwoColumn, isShort } = useLayout();
	const footerPageStyle = usePageStyle(!isStage);
	const footerStyle = {
		gap: SPACING.sm,
		paddingTop: SPACING.sm,
		paddingBottom: isShort ? SPACING.sm : gutter,
	};
	// The tab bar covers the bottom inset, and the rail covers the left one.
	const hasTabBar = headerProps.isTab && !isTwoColumn;
	const hasRail = headerProps.isTab && isTwoColumn;

	return (
		<View
			style={{
				flex: 1,
				paddingTop: insets.top,
				paddingRight: insets.right,
				paddingBottom: hasTabBar ? 0 : insets.bottom,
				paddingLeft: hasRail ? 0 : insets.left,
			}}
		>
			<ScreenHeader {...headerProps} />
			<SaveFailureCallout />
			{!hidesCountdownBanner && <CountdownBanner />}
			<View style={{ flex: 1, flexDirection: "row" }}>
				<View style={{ flex: 1 }}>
					<View style={{ flex: 1 }}>
						{children}
						<NoticeSnackbar mode={snackbarMode} />
					</View>
					{bodyFooter && (
						<View style={[footerStyle, { paddingHorizontal: gutter }]}>{bodyFooter}</View>
					)}
				</View>
				{sidePanel && (
					<SidePanel isWide={hasWideSidePanel} footer={<View style={footerStyle}>{footer}</View>}>
						{sidePanel}
					</SidePanel>
				)}
			</View>
			{footer && !sidePanel && (
				<View style={!isStage && { borderTopWidth: STROKE.hairline, borderColor: palette.divider }}>
					<View style={[footerPageStyle, footerStyle]}>{footer}</View>
				</View>
			)}
		</View>
	);
}
