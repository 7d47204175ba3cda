import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PressGuard } from "@/components/ui/PressGuard";
import { useAppState, useAppStore } from "@/contexts/store-context";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useIsScreenVisible } from "@/hooks/use-is-screen-visible";
import { useMeasuredSize } from "@/hooks/use-measured-size";
import { translateMessage } from "@/i18n/message";
import type { Notice } from "@/store/app-store";
import { dismissNotice } from "@/store/notices";
import { SPACING } from "@/theme/tokens";
import { Snackbar } from "./Snackbar";

/**
 * "overlay" covers the bottom of the screen's body, and "inline" takes that space from it.
 * "withoutUndo" is inline, and omits the notices with Undo, which in a form would read as Cancel.
 */
export type NoticeMode = "overlay" | "inline" | "withoutUndo";

/** Shows the first notice. The store times it, so that changing screens does not restart it. */
export function NoticeSnackbar({ mode }: { mode: NoticeMode }): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const isVisible = useIsScreenVisible();
	const [snackbarSize, measureSnackbar] = useMeasuredSize();
	const notice = useAppState(({ notices: [firstNotice] }) => {
		const isHidden = !isVisible || (mode === "withoutUndo" && firstNotice?.undo !== undefined);
		return isHidden ? undefined : firstNotice;
	});
	const text = notice?.messages.map((message) => translateMessage(message, t)).join("\n") ?? null;
	useAnnouncement(text);

	function undoAndDismiss({ id, undo }: Notice): void {
		undo?.();
		dismissNotice(store, id);
	}

	return (
		<>
			{notice && text && (
				<Snackbar
					key={notice.id}
					text={text}
					isOverlay={mode === "overlay"}
					onUndo={notice.undo && (() => undoAndDismiss(notice))}
					onLayout={measureSnackbar}
				/>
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
