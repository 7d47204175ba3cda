import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/ui/lists/ListRow";
import {
	formatCardDuration,
	formatCardResult,
	formatCardTheme,
	joinDetails,
} from "@/domain/labels";
import { findTeam } from "@/domain/match-queries";
import { usePalette } from "@/hooks/use-palette";
import type { Card } from "@/models/card";
import type { Match } from "@/models/match";

interface CardResultRowProps {
	match: Match;
	card: Card;
	onPress?: () => void;
}

export function CardResultRow({ match, card, onPress }: CardResultRowProps): ReactNode {
	const { t } = useTranslation();
	const palette = usePalette();
	return (
		<ListRow
			title={formatCardTheme(card, t)}
			details={joinDetails([
				t(`card.nature.${card.nature}`),
				card.categoryName,
				formatCardDuration(card, t),
			])}
			status={formatCardResult(match, card, t)}
			stripeColour={findTeam(match, card.winnerTeamId)?.colour ?? palette.divider}
			isMuted={card.state !== "played"}
			onPress={onPress}
		/>
	);
}
