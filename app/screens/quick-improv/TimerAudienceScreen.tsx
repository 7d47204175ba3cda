import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AudienceLayout } from "@/components/layout/audience/AudienceLayout";
import { CountdownSlide } from "@/components/timer/CountdownSlide";
import { LastWarningPalette } from "@/components/timer/LastWarningPalette";
import { PaletteContext } from "@/contexts/palette-context";
import { useAppState } from "@/contexts/store-context";
import {
	formatRunTurn,
	formatSessionOutcome,
	formatTurnDetails,
} from "@/domain/quick-improv/run-labels";
import { createPausedCountdown, getTotalMs, isRunning } from "@/domain/timer/countdown";
import { useOverrunDigits } from "@/hooks/quick-improv/use-overrun-digits";
import { usePendingRunActions } from "@/hooks/quick-improv/use-pending-run-actions";
import {
	useNextQuickTurnAction,
	useQuickRunActions,
} from "@/hooks/quick-improv/use-quick-run-actions";
import { useQuickScene } from "@/hooks/quick-improv/use-quick-scene";
import { usePalette } from "@/hooks/use-palette";
import type { QuickRun, QuickScene } from "@/models/session";
import type { FinishedRun, PendingRun } from "@/store/app-store";
import { DARK_PALETTE } from "@/theme/palettes";

/** A pending run has no id, and does not survive a restart. */
const PENDING_SUBJECT_ID = "pending-run";

function listSlideDetails(turn: QuickScene & { turnIndex: number }, t: TFunction): string[] {
	return [formatRunTurn(turn, t), formatTurnDetails(turn, turn.turnIndex, t)];
}

function RunView({ run }: { run: QuickRun }): ReactNode {
	const { t } = useTranslation();
	const actions = useQuickRunActions(run);
	return (
		<LastWarningPalette countdown={run.countdown}>
			<AudienceLayout subjectId={run.id} actions={actions}>
				<CountdownSlide
					themeText={run.themeText}
					countdown={run.countdown}
					details={listSlideDetails(run, t)}
				/>
			</AudienceLayout>
		</LastWarningPalette>
	);
}

function FinishedRunView({ finishedRun }: { finishedRun: FinishedRun }): ReactNode {
	const { t } = useTranslation();
	const { run, session } = finishedRun;
	const overrunDigits = useOverrunDigits(finishedRun);
	const palette = usePalette();
	const primary = useNextQuickTurnAction(run);
	const totalSec = getTotalMs(run.countdown) / 1000;
	return (
		<AudienceLayout subjectId={run.id} actions={{ primary }}>
			<CountdownSlide
				themeText={run.themeText}
				countdown={createPausedCountdown(totalSec, totalSec - session.actualSec)}
				details={listSlideDetails(run, t)}
				digits={overrunDigits}
				caption={formatSessionOutcome(session, t)}
				colour={session.completed ? palette.error : undefined}
			/>
		</AudienceLayout>
	);
}

function PendingRunView({ pendingRun }: { pendingRun: PendingRun }): ReactNode {
	const { t } = useTranslation();
	const { countdown, continuedRun } = pendingRun;
	const actions = usePendingRunActions(pendingRun);
	const drawnScene = useQuickScene();
	const scene = continuedRun ?? drawnScene;
	const turnIndex = continuedRun ? continuedRun.turnIndex + 1 : 0;
	return (
		<AudienceLayout subjectId={PENDING_SUBJECT_ID} actions={actions}>
			{scene && (
				<CountdownSlide
					themeText={scene.themeText}
					countdown={countdown}
					details={listSlideDetails({ ...scene, turnIndex }, t)}
					caption={isRunning(countdown) ? t("autoAdvance.getReady") : undefined}
				/>
			)}
		</AudienceLayout>
	);
}

export function TimerAudienceScreen(): ReactNode {
	const run = useAppState((state) => state.quickRun);
	const pendingRun = useAppState((state) => state.pendingRun);
	const finishedRun = useAppState((state) => state.finishedRun);
	return (
		<PaletteContext value={DARK_PALETTE}>
			{run && <RunView run={run} />}
			{!run && pendingRun && <PendingRunView pendingRun={pendingRun} />}
			{!run && !pendingRun && finishedRun && <FinishedRunView finishedRun={finishedRun} />}
		</PaletteContext>
	);
}
