import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui/buttons/IconButton";
import { Touchable } from "@/components/ui/buttons/Touchable";
import { PressGuard } from "@/components/ui/PressGuard";
import { Row } from "@/components/ui/Row";
import { DisplayText } from "@/components/ui/text/DisplayText";
import { formatMinutesSeconds } from "@/domain/durations";
import { usePalette } from "@/hooks/use-palette";
import { MAX_COUNT } from "@/models/limits";
import { CORNER, DISPLAY_SIZE, SPACING, STROKE } from "@/theme/tokens";
import { FieldMessage } from "./FieldMessage";

interface TurnChipsProps {
	durationsSec: number[];
	selectedIndex: number;
	onSelect: (turnIndex: number) => void;
	onRemove: (turnIndex: number) => void;
	onAdd: () => void;
}

/** One chip per duration, in playing order. */
export function TurnChips({
	durationsSec,
	selectedIndex,
	onSelect,
	onRemove,
	onAdd,
}: TurnChipsProps): ReactNode {
	const { t } = useTranslation();
	const palette = usePalette();
	const isFull = durationsSec.length >= MAX_COUNT.durationsPerCard;
	const turns = durationsSec.map((durationSec, turnIndex) => ({
		turnIndex,
		name: t("turnDurations.turn", { turnNumber: turnIndex + 1 }),
		text: formatMinutesSeconds(durationSec),
		isSelected: turnIndex === selectedIndex,
	}));

	return (
		// After a removal the next chip is under the finger.
		<PressGuard contentId={durationsSec.length} style={{ gap: SPACING.sm }}>
			<Row isWrapping style={{ gap: SPACING.xs }}>
				{turns.map(({ turnIndex, name, text, isSelected }) => (
					<Row
						key={name}
						style={{
							gap: 0,
							borderRadius: CORNER.md,
							backgroundColor: isSelected ? palette.primaryContainer : palette.raised,
							// A border would add to the height of the controls inside.
							outlineWidth: isSelected ? STROKE.selection : 0,
							outlineOffset: -STROKE.selection,
							outlineStyle: "solid",
							outlineColor: palette.primary,
						}}
					>
						<Touchable
							role="radio"
							aria-checked={isSelected}
							aria-label={t("actions.choose", { name, value: text })}
							onPress={() => onSelect(turnIndex)}
							style={{ paddingLeft: SPACING.md }}
						>
							<DisplayText fontSize={DISPLAY_SIZE.sm}>{text}</DisplayText>
						</Touchable>
						<IconButton
							icon="close"
							label={t("actions.remove", { name })}
							colour={palette.mutedText}
							onPress={() => onRemove(turnIndex)}
						/>
					</Row>
				))}
				{!isFull && (
					<IconButton icon="plus" label={t("turnDurations.add")} isFilled onPress={onAdd} />
				)}
			</Row>
			{isFull && (
				<FieldMessage hint={t("turnDurations.limit", { maximum: MAX_COUNT.durationsPerCard })} />
			)}
		</PressGuard>
	);
}
