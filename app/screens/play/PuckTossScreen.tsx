import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { MainPaneLayout } from "@/components/layout/MainPaneLayout";
import { PeriodStatus } from "@/components/play/period/PeriodStatus";
import { Puck } from "@/components/play/puck/Puck";
import { Scoreboard } from "@/components/results/scores/Scoreboard";
import { ButtonRow } from "@/components/ui/buttons/ButtonRow";
import { FittedText } from "@/components/ui/text/FittedText";
import { useAppStore } from "@/contexts/store-context";
import { getOpponent, getStartingTeam } from "@/domain/match-queries";
import { usePuckResult } from "@/hooks/play/use-puck-result";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useLayout } from "@/hooks/use-layout";
import type { Match } from "@/models/match";
import { tossPuck } from "@/store/play/play-actions";
import { DISPLAY_SIZE } from "@/theme/tokens";

/** The result is stored when the puck is tossed; this screen only delays showing it. */
export function PuckTossScreen({ match }: { match: Match }): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const navigation = useAppNavigation();
	const { isTablet } = useLayout();
	const [tossNumber, setTossNumber] = useState(1);
	const winner = getStartingTeam(match);
	const result = usePuckResult(tossNumber, winner);

	function tossAgain(): void {
		tossPuck(store, match.id);
		setTossNumber(tossNumber + 1);
	}

	return (
		<MainPaneLayout
			title={t("puck.title")}
			subtitle={<PeriodStatus match={match} />}
			above={isTablet && <Scoreboard match={match} />}
			below={
				<FittedText
					text={result ?? t("puck.question")}
					maxFontSize={isTablet ? DISPLAY_SIZE.xxl : DISPLAY_SIZE.xl}
					isCentred
				/>
			}
			footer={
				<ButtonRow
					buttons={[
						{ label: t("puck.again"), icon: "hockey-puck", onPress: tossAgain },
						{
							label: t("actions.done"),
							icon: "check",
							variant: "filled",
							onPress: navigation.goBack,
						},
					]}
				/>
			}
		>
			<Puck tossNumber={tossNumber} winner={winner} loser={getOpponent(match, winner.id)} />
		</MainPaneLayout>
	);
}
