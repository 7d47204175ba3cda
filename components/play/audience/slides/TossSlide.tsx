import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AudienceFittedText } from "@/components/layout/audience/AudienceText";
import { Slide } from "@/components/layout/audience/Slide";
import { Puck } from "@/components/play/puck/Puck";
import { getOpponent, getStartingTeam } from "@/domain/match-queries";
import { usePuckResult } from "@/hooks/play/use-puck-result";
import { useLayout } from "@/hooks/use-layout";
import type { Match } from "@/models/match";

export function TossSlide({ match, tossNumber }: { match: Match; tossNumber: number }): ReactNode {
	const { t } = useTranslation();
	const { isLandscape } = useLayout();
	const winner = getStartingTeam(match);
	const result = usePuckResult(tossNumber, winner);
	return (
		<Slide style={isLandscape && { flexDirection: "row" }}>
			<View style={{ flexGrow: isLandscape ? 1 : 3 }}>
				<Puck tossNumber={tossNumber} winner={winner} loser={getOpponent(match, winner.id)} />
			</View>
			<AudienceFittedText
				text={result ?? t("puck.question")}
				maxSize={isLandscape ? "hero" : "headline"}
			/>
		</Slide>
	);
}
