import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { MainPaneLayout } from "@/components/layout/MainPaneLayout";
import { CountdownControls } from "@/components/timer/CountdownControls";
import { CountdownDial } from "@/components/timer/CountdownDial";
import { ImprovisationHeading } from "@/components/timer/ImprovisationHeading";
import { MuteButton } from "@/components/timer/MuteButton";
import { IconButton } from "@/components/ui/IconButton";
import { useAppState, useAppStore } from "@/contexts/store-context";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import {
	controlQuickRun,
	dismissFinishedRun,
	finishQuickRun,
} from "@/store/quick-improv/quick-run-actions";
import { SummaryScreen } from "./SummaryScreen";

export function TimerScreen(): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const navigation = useAppNavigation();
	const run = useAppState((state) => state.quickRun);
	const finishedRun = useAppState((state) => state.finishedRun);
	useEffect(() => () => dismissFinishedRun(store), [store]);

	if (!run) return finishedRun && <SummaryScreen finishedRun={finishedRun} />;
	return (
		<MainPaneLayout
			title={t("timer.title")}
			subtitle={
				run.nature === "compared"
					? t("timer.turn", { turn: run.turnIndex + 1 })
					: t("card.natureTitle.mixed")
			}
			headerActions={
				<>
					<IconButton
						icon="fullscreen"
						label={t("audience.open")}
						onPress={() => navigation.navigate("TimerAudience")}
					/>
					<MuteButton />
				</>
			}
			showsCountdown
			above={<ImprovisationHeading improvisation={run} />}
			footer={
				<CountdownControls
					countdown={run.countdown}
					onCommand={(command) => controlQuickRun(store, command)}
					endAction={{ label: t("timer.stop"), icon: "stop", onPress: () => finishQuickRun(store) }}
				/>
			}
		>
			<CountdownDial countdown={run.countdown} />
		</MainPaneLayout>
	);
}
