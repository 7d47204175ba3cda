import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScreenLayout } from "@/components/layout/ScreenLayout";
import { SplitPanes } from "@/components/layout/SplitPanes";
import { MatchHistory } from "@/components/results/history/MatchHistory";
import { SessionHistory } from "@/components/results/history/SessionHistory";
import { ActionButton } from "@/components/ui/ActionButton";
import { useSheets } from "@/contexts/sheet-context";
import { useAppStore } from "@/contexts/store-context";
import { useFocusedAppState } from "@/hooks/use-focused-app-state";
import { useLayout } from "@/hooks/use-layout";
import { clearSessions, selectSessionCount } from "@/store/results/session-actions";

export function HistoryScreen(): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const { showDialog } = useSheets();
	const { isTwoColumn } = useLayout();
	const sessionCount = useFocusedAppState(selectSessionCount);
	const [paneId, setPaneId] = useState<"sessions" | "matches">("sessions");
	const canClear = sessionCount > 0 && (isTwoColumn || paneId === "sessions");

	function confirmClear(): void {
		showDialog({
			title: t("history.clearTitle"),
			body: t("history.clearBody", { count: sessionCount }),
			actions: [
				{ label: t("history.clear"), variant: "destructive", onPress: () => clearSessions(store) },
			],
		});
	}

	return (
		<ScreenLayout
			isTab
			title={t("tabs.History")}
			headerActions={
				canClear && (
					<ActionButton variant="text" label={t("history.clear")} onPress={confirmClear} />
				)
			}
		>
			<SplitPanes
				label={t("tabs.History")}
				panes={[
					{ id: "sessions", widthShare: 1, content: <SessionHistory /> },
					{ id: "matches", widthShare: 1, content: <MatchHistory /> },
				]}
				activePaneId={paneId}
				formatPaneId={(id) => t(`history.pane.${id}`)}
				onChange={setPaneId}
			/>
		</ScreenLayout>
	);
}
