import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AudienceLayout } from "@/components/layout/AudienceLayout";
import { CountdownDial } from "@/components/timer/CountdownDial";
import { FinishedDial } from "@/components/timer/FinishedDial";
import { ImprovisationHeading } from "@/components/timer/ImprovisationHeading";
import { useAppState, useAppStore } from "@/contexts/store-context";
import { useCountdownActions } from "@/hooks/timer/use-countdown-actions";
import { controlQuickRun } from "@/store/quick-improv/quick-run-actions";

export function TimerAudienceScreen(): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const run = useAppState((state) => state.quickRun);
	const finishedRun = useAppState((state) => state.finishedRun);
	const { primary } = useCountdownActions(run?.countdown ?? null, (command) =>
		controlQuickRun(store, command),
	);
	const improvisation = run ?? finishedRun?.run;

	if (!improvisation) return null;
	return (
		<AudienceLayout
			title={t(`card.natureTitle.${improvisation.nature}`)}
			nextAction={run && primary}
			improvisation={<ImprovisationHeading improvisation={improvisation} isForAudience />}
			clock={
				run ? (
					<CountdownDial countdown={run.countdown} />
				) : (
					finishedRun && <FinishedDial finishedRun={finishedRun} />
				)
			}
		/>
	);
}
