import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MainPaneLayout } from "@/components/layout/MainPaneLayout";
import { FinishedDial } from "@/components/timer/FinishedDial";
import { ImprovisationHeading } from "@/components/timer/ImprovisationHeading";
import { ActionButton } from "@/components/ui/ActionButton";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { useAppStore } from "@/contexts/store-context";
import { listTurns } from "@/domain/timer/turns";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import type { FinishedRun } from "@/store/app-store";
import { drawQuickTheme } from "@/store/quick-improv/quick-draw-actions";
import { startQuickRun } from "@/store/quick-improv/quick-run-actions";

export function SummaryScreen({
	finishedRun: { session, run },
}: {
	finishedRun: FinishedRun;
}): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const navigation = useAppNavigation();

	function drawAgain(): void {
		drawQuickTheme(store);
		navigation.popTo("QuickImprov");
	}

	return (
		<MainPaneLayout
			title={t("summary.title")}
			subtitle={t(`card.natureTitle.${session.nature}`)}
			showsCountdown
			above={<ImprovisationHeading improvisation={session} />}
			footer={
				<>
					{run.turnIndex + 1 < listTurns(run).length && (
						<ActionButton
							variant="tonal"
							icon="play"
							label={t("summary.secondTeam")}
							onPress={() => startQuickRun(store, run, run.turnIndex + 1)}
						/>
					)}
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
								variant: "filled",
								onPress: drawAgain,
							},
						]}
					/>
				</>
			}
		>
			<FinishedDial session={session} />
		</MainPaneLayout>
	);
}
