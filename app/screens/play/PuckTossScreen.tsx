import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useReducedMotion } from "react-native-reanimated";
import { MainPaneLayout } from "@/components/layout/MainPaneLayout";
import { Puck, SPIN_DURATION_MS } from "@/components/play/Puck";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { FittedText } from "@/components/ui/FittedText";
import { useAppStore } from "@/contexts/store-context";
import { getOpponent, getStartingTeam } from "@/domain/match-queries";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import type { Match } from "@/models/match";
import { signalEvent } from "@/store/feedback";
import { tossPuck } from "@/store/play/play-actions";
import { DISPLAY_SIZE } from "@/theme/tokens";

/** The result is stored when the puck is tossed; this screen only delays showing it. */
export function PuckTossScreen({ match }: { match: Match }): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const navigation = useAppNavigation();
	const spinDurationMs = useReducedMotion() ? 0 : SPIN_DURATION_MS;
	const [toss, setToss] = useState({ tossNumber: 1, hasLanded: false });
	const winner = getStartingTeam(match);
	const result = toss.hasLanded ? t("board.starts", { team: winner.name }) : null;
	useAnnouncement(result);

	useEffect(() => {
		if (toss.hasLanded) return;
		const timeoutId = setTimeout(() => {
			setToss({ ...toss, hasLanded: true });
			signalEvent(store, "puck", "match");
		}, spinDurationMs);
		return () => clearTimeout(timeoutId);
	}, [toss, spinDurationMs, store]);

	function tossAgain(): void {
		tossPuck(store, match.id);
		setToss({ tossNumber: toss.tossNumber + 1, hasLanded: false });
	}

	return (
		<MainPaneLayout
			title={t("puck.title")}
			subtitle={match.title}
			below={
				<FittedText text={result ?? t("puck.question")} maxFontSize={DISPLAY_SIZE.xl} isCentred />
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
			<Puck tossNumber={toss.tossNumber} winner={winner} loser={getOpponent(match, winner.id)} />
		</MainPaneLayout>
	);
}
