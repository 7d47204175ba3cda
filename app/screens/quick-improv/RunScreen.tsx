import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MainPaneLayout } from "@/components/layout/MainPaneLayout";
import { RunHeading } from "@/components/quick-improv/RunHeading";
import { RunTurnIndicator } from "@/components/quick-improv/RunTurnIndicator";
import { CountdownControls } from "@/components/timer/CountdownControls";
import { CountdownDial } from "@/components/timer/CountdownDial";
import { LastWarningPalette } from "@/components/timer/LastWarningPalette";
import { MuteButton } from "@/components/timer/MuteButton";
import { IconButton } from "@/components/ui/buttons/IconButton";
import { formatRunTurn } from "@/domain/quick-improv/run-labels";
import { useQuickRunActions } from "@/hooks/quick-improv/use-quick-run-actions";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import type { QuickRun } from "@/models/session";

export function RunScreen({ run }: { run: QuickRun }): ReactNode {
	const { t } = useTranslation();
	const navigation = useAppNavigation();
	const actions = useQuickRunActions(run);

	return (
		<LastWarningPalette countdown={run.countdown}>
			<MainPaneLayout
				title={t("timer.title")}
				subtitle={formatRunTurn(run, t)}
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
				heading={<RunHeading run={run} />}
				footer={<CountdownControls {...actions} />}
			>
				<CountdownDial countdown={run.countdown} />
				<RunTurnIndicator run={run} />
			</MainPaneLayout>
		</LastWarningPalette>
	);
}
