import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Snackbar, useTheme } from "react-native-paper";
import { PressGuard } from "@/components/ui/PressGuard";
import { AppText } from "@/components/ui/text/AppText";
import { useAppState, useAppStore } from "@/contexts/store-context";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useIsScreenVisible } from "@/hooks/use-is-screen-visible";
import { useLayout } from "@/hooks/use-layout";
import { useMeasuredSize } from "@/hooks/use-measured-size";
import { translateMessage } from "@/i18n/message";
import { dismissNotice } from "@/store/notices";
import { CONTROL_HEIGHT, CORNER, MAX_WIDTH, SPACING } from "@/theme/tokens";

/**
 * "overlay" covers the bottom of the screen's body, and "inline" takes that space from it.
 * "withoutUndo" is inline, and omits the notices with Undo, which in a form would read as Cancel.
 */
export type NoticeMode = "overlay" | "inline" | "withoutUndo";

export function NoticeSnackbar({ mode }: { mode: NoticeMode }): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const { inverseOnSurface } = useTheme().colors;
	const { gutter } = useLayout();
	const isVisible = useIsScreenVisible();
	const [snackbarSize, measureSnackbar] = useMeasuredSize();
	const notice = useAppState(({ notices: [firstNotice] }) => {
		const isHidden = !isVisible || (mode === "withoutUndo" && firstNotice?.undo !== undefined);
		return isHidden ? undefined : firstNotice;
	});
	const text = notice?.messages.map((message) => translateMessage(message, t)).join("\n") ?? null;
	useAnnouncement(text);

	return (
		<>
			{notice && (
				<Snackbar
					key={notice.id}
					testID="snackbar"
					visible
					// The text is announced above; a live region would have TalkBack repeat it.
					accessibilityLiveRegion="none"
					// The store times the notice, so that changing screens does not restart it.
					duration={Number.POSITIVE_INFINITY}
					onDismiss={() => dismissNotice(store, notice.id)}
					onLayout={measureSnackbar}
					action={
						notice.undo && {
							label: t("actions.undo"),
							onPress: notice.undo,
							contentStyle: { minHeight: CONTROL_HEIGHT.regular },
						}
					}
					wrapperStyle={{
						position: mode === "overlay" ? "absolute" : "relative",
						alignSelf: "center",
						maxWidth: MAX_WIDTH.sheet,
						paddingBottom: 0,
						paddingHorizontal: gutter - SPACING.sm,
					}}
					style={{ margin: SPACING.sm, borderRadius: CORNER.md }}
				>
					<AppText colour={inverseOnSurface}>{text}</AppText>
				</Snackbar>
			)}
			{/* Undo replaces a control, and then a control replaces Undo, in this rectangle only. */}
			{snackbarSize && (
				<PressGuard
					contentId={notice?.undo && notice.id}
					style={[{ position: "absolute", bottom: SPACING.sm, alignSelf: "center" }, snackbarSize]}
				/>
			)}
		</>
	);
}
