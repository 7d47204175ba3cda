import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CARD_ASPECT_RATIO, CardBackView } from "@/components/programme/card-backs/CardBackView";
import { Touchable } from "@/components/ui/buttons/Touchable";
import { EmptyState } from "@/components/ui/EmptyState";
import { FittedBox } from "@/components/ui/FittedBox";
import { AppText } from "@/components/ui/text/AppText";
import { useAppStore } from "@/contexts/store-context";
import { joinDetails } from "@/domain/labels";
import { listDeckCards } from "@/domain/match-queries";
import { useCardBackPhoto } from "@/hooks/programme/use-card-back-photo";
import type { Match } from "@/models/match";
import { revealCard } from "@/store/play/play-actions";
import { SPACING } from "@/theme/tokens";
import { SwipeableCard } from "./SwipeableCard";

/** The tilt of the cards under the top one, lowest first. */
const LOWER_CARD_TILTS = ["-6deg", "7deg"];
// Both leave room for the corners of the tilted cards.
const DECK_ASPECT_RATIO = 0.78;
const CARD_SCALE = 0.92;

export function Deck({ match }: { match: Match }): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const { isMissing } = useCardBackPhoto(match.cardBackId);
	const cardCount = listDeckCards(match).length;
	const revealTopCard = (): void => revealCard(store, match.id);

	if (cardCount === 0)
		return (
			<EmptyState
				icon="cards-outline"
				title={t("board.emptyDeckTitle")}
				body={t("board.emptyDeckBody")}
			/>
		);
	return (
		<View style={{ flexGrow: 1, gap: SPACING.sm }}>
			<FittedBox aspectRatio={DECK_ASPECT_RATIO}>
				{(height) => {
					const cardBack = {
						cardBackId: match.cardBackId,
						width: height * CARD_SCALE * CARD_ASPECT_RATIO,
					};
					return (
						<>
							{LOWER_CARD_TILTS.slice(0, cardCount - 1).map((rotate) => (
								<View key={rotate} style={{ position: "absolute", transform: [{ rotate }] }}>
									<CardBackView {...cardBack} isCovered />
								</View>
							))}
							<SwipeableCard onSwipe={revealTopCard}>
								<Touchable aria-label={t("board.topCard")} onPress={revealTopCard}>
									<CardBackView {...cardBack} />
								</Touchable>
							</SwipeableCard>
						</>
					);
				}}
			</FittedBox>
			<AppText variant="bodyMedium" isMuted isCentred>
				{joinDetails([
					t("board.cardsLeft", { count: cardCount }),
					isMissing && t("cardBacks.missing"),
				])}
			</AppText>
		</View>
	);
}
