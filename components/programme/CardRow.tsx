import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppIcon } from "@/components/ui/AppIcon";
import { ListRow } from "@/components/ui/lists/ListRow";
import { DisplayText } from "@/components/ui/text/DisplayText";
import { formatMinutesSeconds } from "@/domain/durations";
import { formatCardDuration, formatCardTheme, formatPlayers, joinDetails } from "@/domain/labels";
import { isBlankCard } from "@/domain/match-queries";
import { hasEqualDurations, listTurns } from "@/domain/timer/turns";
import { useLayout } from "@/hooks/use-layout";
import { usePalette } from "@/hooks/use-palette";
import type { CardContent } from "@/models/card";
import { CARD_COLOURS } from "@/theme/palettes";
import { CORNER, DISPLAY_SIZE, ICON_SIZE, SPACING } from "@/theme/tokens";

interface CardRowProps extends Omit<ComponentProps<typeof ListRow>, "title"> {
	card: CardContent;
	/** Read by a screen reader before the nature. */
	cardNumber?: number;
}

function NatureBadge({ card, cardNumber }: Pick<CardRowProps, "card" | "cardNumber">): ReactNode {
	const { t } = useTranslation();
	const palette = usePalette();
	return (
		<View
			role="img"
			aria-label={joinDetails([cardNumber?.toString(), t(`card.nature.${card.nature}`)])}
			style={{ padding: SPACING.sm, borderRadius: CORNER.md, backgroundColor: palette.card }}
		>
			<AppIcon
				name={card.nature === "mixed" ? "account-group" : "compare-horizontal"}
				colour={CARD_COLOURS.ink}
				size={ICON_SIZE.sm}
			/>
		</View>
	);
}

/** A card as one row of a list. A `status` takes the place of its duration. */
export function CardRow({ card, cardNumber, ...rowProps }: CardRowProps): ReactNode {
	const { t } = useTranslation();
	const { isNarrow } = useLayout();
	const hasTrailingDuration = !isNarrow && rowProps.status === undefined;
	const shortDuration = hasEqualDurations(card.durationsSec)
		? formatCardDuration(card, t)
		: t("programme.durationAndMore", {
				duration: formatMinutesSeconds(card.durationsSec[0] ?? 0),
				count: listTurns(card).length - 1,
			});

	return (
		<ListRow
			title={formatCardTheme(card, t)}
			details={joinDetails([
				card.categoryName ?? (!isBlankCard(card) && t("card.free")),
				formatPlayers(card, t),
				!hasTrailingDuration && shortDuration,
			])}
			note={card.note}
			isMuted={isBlankCard(card)}
			leading={<NatureBadge card={card} cardNumber={cardNumber} />}
			trailing={
				hasTrailingDuration && <DisplayText fontSize={DISPLAY_SIZE.sm}>{shortDuration}</DisplayText>
			}
			{...rowProps}
		/>
	);
}
