import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { SegmentedControl } from "@/components/form/SegmentedControl";
import { ScreenLayout } from "@/components/layout/ScreenLayout";
import { SplitPanes } from "@/components/layout/SplitPanes";
import { MatchHistory } from "@/components/results/history/MatchHistory";
import { SessionHistory } from "@/components/results/history/SessionHistory";
import { SeasonPane } from "@/components/results/season/SeasonPane";
import { SeasonShareButton } from "@/components/results/season/SeasonShareButton";
import { ActionButton } from "@/components/ui/buttons/ActionButton";
import { Row } from "@/components/ui/Row";
import { useSheets } from "@/contexts/sheet-context";
import { useAppStore } from "@/contexts/store-context";
import { useSeasonState } from "@/hooks/results/use-season-state";
import { useFocusedAppState } from "@/hooks/use-focused-app-state";
import { useLayout } from "@/hooks/use-layout";
import { clearSessions, selectSessionCount } from "@/store/results/session-actions";
import { SPACING } from "@/theme/tokens";

const MAX_SWITCH_WIDTH = 320;

type PaneId = "sessions" | "matches" | "season";

export function HistoryScreen(): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const { showDialog } = useSheets();
	const { isTwoColumn } = useLayout();
	const { width } = useWindowDimensions();
	const sessionCount = useFocusedAppState(selectSessionCount);
	const seasonState = useSeasonState();
	const [paneId, setPaneId] = useState<PaneId>("sessions");
	const isSeason = paneId === "season";
	const showsSessions = isTwoColumn ? !isSeason : paneId === "sessions";

	const panes: { id: PaneId; widthShare: number; content: ReactNode }[] = [
		{ id: "sessions", widthShare: 1, content: <SessionHistory /> },
		{ id: "matches", widthShare: 1, content: <MatchHistory /> },
		{ id: "season", widthShare: 1, content: <SeasonPane seasonState={seasonState} /> },
	];
	// Two columns hold either both lists or the season, and the header switches between them.
	const twoColumnPanes = panes.filter(({ id }) => (id === "season") === isSeason);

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
				<Row style={{ paddingRight: isTwoColumn ? SPACING.md : 0 }}>
					{showsSessions && sessionCount > 0 && (
						<ActionButton
							variant="text"
							label={t(isTwoColumn ? "history.clearSessions" : "history.clear")}
							onPress={confirmClear}
						/>
					)}
					{isSeason && seasonState.matches.length > 0 && (
						<SeasonShareButton season={seasonState.season} />
					)}
					{isTwoColumn && (
						<View style={{ minWidth: Math.min(width / 3, MAX_SWITCH_WIDTH) }}>
							<SegmentedControl
								label={t("tabs.History")}
								options={["sessions", "season"]}
								value={isSeason ? "season" : "sessions"}
								formatOption={(id) =>
									t(id === "season" ? "history.pane.season" : "history.pane.lists")
								}
								onChange={setPaneId}
							/>
						</View>
					)}
				</Row>
			}
		>
			<SplitPanes
				label={t("tabs.History")}
				panes={isTwoColumn ? twoColumnPanes : panes}
				activePaneId={paneId}
				formatPaneId={(id) => t(`history.pane.${id}`)}
				onChange={setPaneId}
			/>
		</ScreenLayout>
	);
}
