import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AudienceLayout } from "@/components/layout/audience/AudienceLayout";
import { CountdownSlide } from "@/components/timer/CountdownSlide";
import { LastWarningPalette } from "@/components/timer/LastWarningPalette";
import { PaletteContext } from "@/contexts/palette-context";
import { useAppState } from "@/contexts/store-context";
import { joinDetails } from "@/domain/labels";
import { formatRunTurn, formatSessionOutcome } from "@/domain/quick-improv/run-labels";
import { createPausedCountdown, getTotalMs } from "@/domain/timer/countdown";
import {
	useNextQuickTurnAction,
	useQuickRunActions,
} from "@/hooks/quick-improv/use-quick-run-actions";
import { usePalette } from "@/hooks/use-palette";
import type { QuickRun } from "@/models/session";
import type { FinishedRun } from "@/store/app-store";
import { DARK_PALETTE } from "@/theme/palettes";

function RunView({ run }: { run: QuickRun }): ReactNode {
	const { t } = useTranslation();
	const actions = useQuickRunActions(run);
	return (
		<LastWarningPalette countdown={run.countdown}>
			<AudienceLayout subjectId={run.id} actions={actions}>
				<CountdownSlide
					themeText={run.themeText}
					countdown={run.countdown}
					details={joinDetails([formatRunTurn(run, t), run.categoryName])}
				/>
			</AudienceLayout>
		</LastWarningPalette>
	);
}

function FinishedRunView({
	finishedRun: { run, session },
}: {
	finishedRun: FinishedRun;
}): ReactNode {
	const { t } = useTranslation();
	const palette = usePalette();
	const primary = useNextQuickTurnAction(run);
	const totalSec = getTotalMs(run.countdown) / 1000;
	return (
		<AudienceLayout subjectId={run.id} actions={{ primary }}>
			<CountdownSlide
				themeText={run.themeText}
				countdown={createPausedCountdown(totalSec, totalSec - session.actualSec)}
				details={joinDetails([formatRunTurn(run, t), run.categoryName])}
				caption={formatSessionOutcome(session, t)}
				colour={session.completed ? palette.error : undefined}
			/>
		</AudienceLayout>
	);
}

export function TimerAudienceScreen(): ReactNode {
	const run = useAppState((state) => state.quickRun);
	const finishedRun = useAppState((state) => state.finishedRun);
	return (
		<PaletteContext value={DARK_PALETTE}>
			{run ? <RunView run={run} /> : finishedRun && <FinishedRunView finishedRun={finishedRun} />}
		</PaletteContext>
	);
}
