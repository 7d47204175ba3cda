import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { ColourMark } from "@/components/ui/ColourMark";
import { Row } from "@/components/ui/Row";
import { useSheets } from "@/contexts/sheet-context";
import { useAppStore } from "@/contexts/store-context";
import { getStartingTeam, isBlankCard } from "@/domain/match-queries";
import { usePlayCard } from "@/hooks/play/use-play-card";
import { useCardMenus } from "@/hooks/programme/use-card-menus";
import type { Card } from "@/models/card";
import type { Match } from "@/models/match";
import { discardCard, swapStartingTeam } from "@/store/play/play-actions";
import { SPACING } from "@/theme/tokens";

function StartingTeamRow({ match }: { match: Match }): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const team = getStartingTeam(match);
	return (
		<Row style={{ gap: SPACING.xs, marginTop: -SPACING.sm }}>
			<ColourMark shape="dot" colour={team.colour} />
			<AppText variant="titleSmall" style={{ flex: 1 }}>
				{t("board.starts", { team: team.name })}
			</AppText>
			<ActionButton
				variant="text"
				icon="swap-horizontal"
				label={t("board.swap")}
				onPress={() => swapStartingTeam(store, match.id)}
			/>
		</Row>
	);
}

export function RevealedCardActions({ match, card }: { match: Match; card: Card }): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const { showMenu } = useSheets();
	const { periodItems } = useCardMenus(match, card);
	const playCard = usePlayCard(match);

	return (
		<>
			{card.nature === "compared" && <StartingTeamRow match={match} />}
			<ButtonRow
				buttons={[
					{ label: t("board.discard"), onPress: () => discardCard(store, match.id) },
					{
						label: t("board.move"),
						isDisabled: periodItems.length === 0,
						onPress: () => showMenu({ title: t("board.moveTitle"), items: periodItems }),
					},
					{
						label: t(isBlankCard(card) ? "board.setTheme" : "board.play"),
						icon: isBlankCard(card) ? "pencil" : "play",
						variant: "filled",
						onPress: () => playCard(card),
					},
				]}
			/>
		</>
	);
}
