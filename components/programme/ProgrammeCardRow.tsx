import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { AppIcon } from "@/components/ui/AppIcon";
import { useStartDrag } from "@/components/ui/lists/SortableList";
import { formatCardResult } from "@/domain/labels";
import { isEditable, isInPlay } from "@/domain/match-queries";
import { useCardMenus } from "@/hooks/programme/use-card-menus";
import { usePalette } from "@/hooks/use-palette";
import type { Card } from "@/models/card";
import type { Match } from "@/models/match";
import { CONTROL_HEIGHT, SPACING } from "@/theme/tokens";
import { CardRow } from "./CardRow";

interface ProgrammeCardRowProps {
	match: Match;
	card: Card;
	cardNumber: number;
}

export function ProgrammeCardRow({ match, card, cardNumber }: ProgrammeCardRowProps): ReactNode {
	const { t } = useTranslation();
	const palette = usePalette();
	const startDrag = useStartDrag();
	const { stepItems, showCardMenu } = useCardMenus(match, card);

	if (!isEditable(match, card)) {
		return (
			<CardRow
				card={card}
				cardNumber={cardNumber}
				isMuted
				status={isInPlay(match, card) ? t("programme.inPlay") : formatCardResult(match, card, t)}
			/>
		);
	}
	return (
		<View style={{ backgroundColor: palette.background }}>
			<CardRow
				card={card}
				cardNumber={cardNumber}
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
							marginRight: -SPACING.md,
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
