import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppIcon } from "@/components/ui/AppIcon";
import { ActionButton } from "@/components/ui/buttons/ActionButton";
import { ButtonRow } from "@/components/ui/buttons/ButtonRow";
import { Touchable } from "@/components/ui/buttons/Touchable";
import { Panel } from "@/components/ui/Panel";
import { Row } from "@/components/ui/Row";
import { AppText } from "@/components/ui/text/AppText";
import { DisplayText } from "@/components/ui/text/DisplayText";
import { formatMinutesSeconds } from "@/domain/durations";
import { usePalette } from "@/hooks/use-palette";
import type { NumberRange } from "@/models/limits";
import { CORNER, DISPLAY_SIZE, ICON_SIZE, SPACING } from "@/theme/tokens";
import { StepperField } from "./StepperField";

interface DurationListFieldProps {
	valuesSec: number[];
	range: NumberRange;
	suggestedSec: number;
	addLabel: string;
	canAdd?: boolean;
	canRemove?: boolean;
	/** Names the limit while `canAdd` or `canRemove` is false. */
	limitHint: string;
	onChange: (valuesSec: number[]) => void;
}

/** A set of durations as removable chips, with a stepper that adds one. */
export function DurationListField({
	valuesSec,
	range,
	suggestedSec,
	addLabel,
	canAdd = true,
	canRemove = true,
	limitHint,
	onChange,
}: DurationListFieldProps): ReactNode {
	const { t } = useTranslation();
	const palette = usePalette();
	const [draftSec, setDraftSec] = useState<number | null>(null);
	const sortedValuesSec = [...valuesSec].sort((first, second) => first - second);

	function addDuration(valueSec: number): void {
		onChange([...new Set([...valuesSec, valueSec])]);
		setDraftSec(null);
	}

	return (
		<>
			<Row isWrapping>
				{sortedValuesSec.map((valueSec) => (
					<Touchable
						key={valueSec}
						aria-label={t("actions.remove", { name: formatMinutesSeconds(valueSec) })}
						onPress={
							canRemove
								? () => onChange(valuesSec.filter((otherSec) => otherSec !== valueSec))
								: undefined
						}
						style={{
							borderRadius: CORNER.md,
							backgroundColor: palette.raisedHigh,
							paddingHorizontal: SPACING.md,
						}}
					>
						<DisplayText fontSize={DISPLAY_SIZE.sm}>{formatMinutesSeconds(valueSec)}</DisplayText>
						{canRemove && <AppIcon name="close" colour={palette.mutedText} size={ICON_SIZE.sm} />}
					</Touchable>
				))}
				{canAdd && draftSec === null && (
					<ActionButton
						variant="text"
						icon="plus"
						label={addLabel}
						onPress={() => setDraftSec(suggestedSec)}
					/>
				)}
			</Row>
			{!(canAdd && canRemove) && (
				<AppText variant="bodyMedium" isMuted>
					{limitHint}
				</AppText>
			)}
			{draftSec !== null && (
				<Panel>
					<StepperField
						label={t("card.duration")}
						value={draftSec}
						range={range}
						formatValue={formatMinutesSeconds}
						isCompact
						onChange={setDraftSec}
					/>
					<ButtonRow
						buttons={[
							{ label: t("actions.cancel"), onPress: () => setDraftSec(null) },
							{ label: t("actions.add"), variant: "tonal", onPress: () => addDuration(draftSec) },
						]}
					/>
				</Panel>
			)}
		</>
	);
}
