import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MainPaneLayout } from "@/components/layout/MainPaneLayout";
import { SceneCard } from "@/components/quick-improv/card/SceneCard";
import { RunHeading } from "@/components/quick-improv/RunHeading";
import { RunTurnIndicator } from "@/components/quick-improv/RunTurnIndicator";
import { StartDelay } from "@/components/quick-improv/StartDelay";
import { CountdownControls } from "@/components/timer/CountdownControls";
import { CountdownDial } from "@/components/timer/CountdownDial";
import { formatRunTurn } from "@/domain/quick-improv/run-labels";
import { usePendingRunActions } from "@/hooks/quick-improv/use-pending-run-actions";
import { useQuickScene } from "@/hooks/quick-improv/use-quick-scene";
import type { PendingRun } from "@/store/app-store";

/** The delay before Keep going starts the next scene, or the next turn of the same scene. */
export function PendingRunScreen({ pendingRun }: { pendingRun: PendingRun }): ReactNode {
	const { t } = useTranslation();
	const { countdown, continuedRun } = pendingRun;
	const scene = useQuickScene();
	const controls = <CountdownControls {...usePendingRunActions(pendingRun)} />;

	if (continuedRun) {
		const nextRun = { ...continuedRun, turnIndex: continuedRun.turnIndex + 1 };
		return (
			<MainPaneLayout
				title={t("autoAdvance.nextTurn")}
				subtitle={formatRunTurn(nextRun, t)}
				showsCountdown
				heading={<RunHeading run={nextRun} />}
				footer={controls}
			>
				<CountdownDial
					countdown={countdown}
					hasWarnings={false}
					overline={t("autoAdvance.startsIn")}
				/>
				<RunTurnIndicator run={nextRun} />
			</MainPaneLayout>
		);
	}
	return (
		<MainPaneLayout
			title={t("autoAdvance.nextScene")}
			subtitle={t("autoAdvance.title")}
			showsCountdown
			above={<StartDelay countdown={countdown} />}
			footer={controls}
		>
			{scene && <SceneCard scene={scene} />}
		</MainPaneLayout>
	);
}
