import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { AppIcon } from "@/components/ui/AppIcon";
import { DisplayText } from "@/components/ui/DisplayText";
import { ListRow } from "@/components/ui/ListRow";
import { useStartDrag } from "@/components/ui/SortableList";
import {
	formatCardDetails,
	formatCardDuration,
	formatCardResult,
	formatCardTheme,
	joinDetails,
} from "@/domain/labels";
import { isBlankCard, isEditable, isInPlay } from "@/domain/match-queries";
import { useCardMenus } from "@/hooks/programme/use-card-menus";
import { useLayout } from "@/hooks/use-layout";
import { usePalette } from "@/hooks/use-palette";
import type { Card } from "@/models/card";
import type { Match } from "@/models/match";
import { CONTROL_HEIGHT, DISPLAY_SIZE, ICON_SIZE } from "@/theme/tokens";

interface ProgrammeCardRowProps {
	match: Match;
	card: Card;
	cardNumber: number;
}

export function ProgrammeCardRow({ match, card, cardNumber }: ProgrammeCardRowProps): ReactNode {
	const { t } = useTranslation();
	const palette = usePalette();
	const { isNarrow } = useLayout();
	const startDrag = useStartDrag();
	const { stepItems, showCardMenu } = useCardMenus(match, card);
	const rowContent = {
		title: formatCardTheme(card, t),
		details: joinDetails([formatCardDetails(card, t), isNarrow && formatCardDuration(card, t)]),
		note: card.note,
		leading: (
			<DisplayText fontSize={DISPLAY_SIZE.sm} isMuted style={{ minWidth: ICON_SIZE.sm }}>
				{cardNumber}
			</DisplayText>
		),
	};

	if (!isEditable(match, card)) {
		return (
			<ListRow
				{...rowContent}
				isMuted
				status={isInPlay(match, card) ? t("programme.inPlay") : formatCardResult(match, card, t)}
			/>
		);
	}
	return (
		<View style={{ backgroundColor: palette.background }}>
			<ListRow
				{...rowContent}
				isMuted={isBlankCard(card)}
				trailing={
					!isNarrow && (
						<DisplayText fontSize={DISPLAY_SIZE.sm}>{formatCardDuration(card, t)}</DisplayText>
					)
				}
				onPress={showCardMenu}
				onLongPress={startDrag}
				accessibility={{
					accessibilityActions: stepItems.map(({ label }) => ({ name: label, label })),
					onAccessibilityAction: ({ nativeEvent }) =>
						stepItems.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
				}}
				action={
					// A screen reader uses the row's accessibility actions instead.
					<Pressable
						testID="drag-handle"
						aria-hidden
						focusable={false}
						onPressIn={startDrag}
						style={{
							width: CONTROL_HEIGHT.regular,
							alignSelf: "stretch",
							alignItems: "center",
							justifyContent: "center",
						}}
					>
						<AppIcon name="drag-vertical" colour={palette.mutedText} />
					</Pressable>
				}
			/>
		</View>
	);
}
