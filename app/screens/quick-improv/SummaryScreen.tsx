import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MainPaneLayout } from "@/components/layout/MainPaneLayout";
import { FinishedDial } from "@/components/quick-improv/FinishedDial";
import { RunHeading } from "@/components/quick-improv/RunHeading";
import { RunTurnIndicator } from "@/components/quick-improv/RunTurnIndicator";
import { ActionButton } from "@/components/ui/buttons/ActionButton";
import { ButtonRow } from "@/components/ui/buttons/ButtonRow";
import { useAppState, useAppStore } from "@/contexts/store-context";
import { formatRunTurn } from "@/domain/quick-improv/run-labels";
import { useNextQuickTurnAction } from "@/hooks/quick-improv/use-quick-run-actions";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import type { FinishedRun } from "@/store/app-store";
import { clearSceneDraft } from "@/store/quick-improv/quick-draw-actions";

export function SummaryScreen({ finishedRun }: { finishedRun: FinishedRun }): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const navigation = useAppNavigation();
	const { run, isSaving } = finishedRun;
	const nextTurnAction = useNextQuickTurnAction(run);
	const hasSaveFailed = useAppState((state) => state.hasSaveFailed);
	const saveOutcome = t(hasSaveFailed ? "summary.notSaved" : "summary.title");

	function drawAgain(): void {
		clearSceneDraft(store);
		navigation.popTo("QuickImprov");
	}

	return (
		<MainPaneLayout
			title={isSaving ? t("timer.title") : saveOutcome}
			subtitle={formatRunTurn(run, t)}
			showsCountdown
			heading={<RunHeading run={run} />}
			footer={
				<>
					{nextTurnAction && <ActionButton variant="filled" {...nextTurnAction} />}
					<ButtonRow
						buttons={[
							{
								label: t("tabs.Home"),
								icon: "home-variant",
								onPress: () => navigation.popTo("Tabs", { screen: "Home" }),
							},
							{
								label: t("summary.again"),
								icon: "dice-multiple",
								variant: nextTurnAction ? "neutral" : "filled",
								onPress: drawAgain,
							},
						]}
					/>
				</>
			}
		>
			<FinishedDial finishedRun={finishedRun} />
			<RunTurnIndicator run={run} />
		</MainPaneLayout>
	);
}
