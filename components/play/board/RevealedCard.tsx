import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RefereeCard } from "@/components/programme/card/RefereeCard";
import { IconButton } from "@/components/ui/buttons/IconButton";
import { useSheets } from "@/contexts/sheet-context";
import { formatCardDetails, formatCardTheme, joinDetails } from "@/domain/labels";
import { usePlayCard } from "@/hooks/play/use-play-card";
import { useCardEditor } from "@/hooks/programme/use-card-editor";
import { useAnnouncement } from "@/hooks/use-announcement";
import type { Card } from "@/models/card";
import type { Match } from "@/models/match";
import { CARD_COLOURS } from "@/theme/palettes";
import { FlipIn } from "./FlipIn";
import { SwipeableCard } from "./SwipeableCard";

export function RevealedCard({ match, card }: { match: Match; card: Card }): ReactNode {
	const { t } = useTranslation();
	const { showDialog } = useSheets();
	const { openCard } = useCardEditor(match);
	const playCard = usePlayCard(match);
	useAnnouncement(joinDetails([formatCardTheme(card, t), formatCardDetails(card, t)]));

	function showNote(): void {
		showDialog({
			title: t("card.note"),
			body: card.note,
			actions: [],
			dismissLabel: t("actions.done"),
		});
	}

	return (
		<SwipeableCard onSwipe={() => playCard(card)} style={{ flexGrow: 1 }}>
			<FlipIn>
				<RefereeCard
					card={card}
					swipeAction={{ label: t("board.play"), onPress: () => playCard(card) }}
					actions={
						<>
							{card.note !== "" && (
								<IconButton
									icon="note-text"
									label={t("card.note")}
									colour={CARD_COLOURS.accent}
									onPress={showNote}
								/>
							)}
							<IconButton
								icon="pencil-outline"
								label={t("programme.editCard")}
								colour={CARD_COLOURS.ink}
								onPress={() => openCard(card)}
							/>
						</>
					}
				/>
			</FlipIn>
		</SwipeableCard>
	);
}
