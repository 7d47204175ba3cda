import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AudienceLayout } from "@/components/layout/AudienceLayout";
import { CountdownDial } from "@/components/timer/CountdownDial";
import { FinishedDial } from "@/components/timer/FinishedDial";
import { ImprovisationHeading } from "@/components/timer/ImprovisationHeading";
import { useAppState, useAppStore } from "@/contexts/store-context";
import { usePauseAction } from "@/hooks/timer/use-pause-action";
import { controlQuickRun } from "@/store/quick-improv/quick-run-actions";

export function TimerAudienceScreen(): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const run = useAppState((state) => state.quickRun);
	const session = useAppState((state) => state.finishedRun?.session);
	const pauseAction = usePauseAction(run?.countdown, (command) => controlQuickRun(store, command));
	const improvisation = run ?? session;

	if (!improvisation) return null;
	return (
		<AudienceLayout
			title={t(`card.natureTitle.${improvisation.nature}`)}
			nextAction={run && pauseAction}
			improvisation={<ImprovisationHeading improvisation={improvisation} isForAudience />}
			clock={
				run ? (
					<CountdownDial countdown={run.countdown} />
				) : (
					session && <FinishedDial session={session} />
				)
			}
		/>
	);
}
