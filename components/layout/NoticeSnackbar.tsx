import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Snackbar, useTheme } from "react-native-paper";
import { AppText } from "@/components/ui/AppText";
import { useBlockPresses } from "@/contexts/press-guard-context";
import { useAppState, useAppStore } from "@/contexts/store-context";
import { useAnnouncement } from "@/hooks/use-announcement";
import { usePressGuard } from "@/hooks/use-press-guard";
import { translateMessage } from "@/i18n/message";
import { dismissNotice } from "@/store/notices";
import { CONTROL_HEIGHT, CORNER, MAX_WIDTH, SPACING } from "@/theme/tokens";

/**
 * "inline" takes space in the layout instead of covering the end of the screen's body.
 * "withoutUndo" hides the notices with Undo, which in a form would read as Cancel.
 */
export type SnackbarMode = "inline" | "withoutUndo";

export function NoticeSnackbar({ mode }: { mode?: SnackbarMode }): ReactNode {
	const isInline = mode === "inline";
	const { t } = useTranslation();
	const store = useAppStore();
	const { inverseOnSurface } = useTheme().colors;
	const blockPresses = useBlockPresses();
	const isFocused = useIsFocused();
	const notice = useAppState(({ notices: [firstNotice] }) => {
		const isHidden = !isFocused || (mode === "withoutUndo" && firstNotice?.undo !== undefined);
		return isHidden ? undefined : firstNotice;
	});
	const text = notice?.messages.map((message) => translateMessage(message, t)).join("\n") ?? null;
	useAnnouncement(text);
	// The controls above an inline snackbar grow into its space when it closes.
	usePressGuard(isInline && notice?.id);

	function undoAction(): void {
		blockPresses();
		notice?.undo?.();
	}

	if (!notice) return null;
	return (
		<Snackbar
			key={notice.id}
			testID="snackbar"
			visible
			// The text is announced above; a live region would have TalkBack say it twice.
			accessibilityLiveRegion="none"
			// The store times the notice, so that changing screens does not restart it.
			duration={Number.POSITIVE_INFINITY}
			onDismiss={() => dismissNotice(store, notice.id)}
			action={
				notice.undo && {
					label: t("actions.undo"),
					onPress: undoAction,
					contentStyle: { minHeight: CONTROL_HEIGHT.regular },
				}
			}
			wrapperStyle={{
				position: isInline ? "relative" : "absolute",
				alignSelf: "center",
				maxWidth: MAX_WIDTH.sheet,
				paddingBottom: 0,
				paddingHorizontal: SPACING.sm,
			}}
			style={{ borderRadius: CORNER.md }}
		>
			<AppText colour={inverseOnSurface}>{text}</AppText>
		</Snackbar>
	);
}
