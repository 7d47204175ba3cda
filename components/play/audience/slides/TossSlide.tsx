import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AudienceFittedText } from "@/components/layout/audience/AudienceText";
import { Slide } from "@/components/layout/audience/Slide";
import { Puck } from "@/components/play/puck/Puck";
import { getOpponent, getStartingTeam } from "@/domain/match-queries";
import { usePuckResult } from "@/hooks/play/use-puck-result";
import type { Match } from "@/models/match";

export function TossSlide({ match, tossNumber }: { match: Match; tossNumber: number }): ReactNode {
	const { t } = useTranslation();
	const winner = getStartingTeam(match);
	const result = usePuckResult(tossNumber, winner);
	return (
		<Slide>
			<View style={{ flexGrow: 3 }}>
				<Puck tossNumber={tossNumber} winner={winner} loser={getOpponent(match, winner.id)} />
			</View>
			<AudienceFittedText text={result ?? t("puck.question")} maxSize="headline" />
		</Slide>
	);
}
