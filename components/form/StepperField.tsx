import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui/buttons/IconButton";
import { Row } from "@/components/ui/Row";
import { DisplayText } from "@/components/ui/text/DisplayText";
import { useServices } from "@/contexts/services-context";
import type { NumberRange } from "@/models/limits";
import { DISPLAY_SIZE } from "@/theme/tokens";
import { FieldRow } from "./FieldRow";

const REPEAT_INTERVAL_MS = 80;

interface StepButtonProps {
	icon: "minus" | "plus";
	label: string;
	isDisabled: boolean;
	onPress: () => void;
}

/** Repeats its press while it is held. */
function StepButton(buttonProps: StepButtonProps): ReactNode {
	const [isHeld, setIsHeld] = useState(false);
	const repeatPress = useEffectEvent(() =>
		buttonProps.isDisabled ? setIsHeld(false) : buttonProps.onPress(),
	);

	useEffect(() => {
		if (!isHeld) return;
		const intervalId = setInterval(() => repeatPress(), REPEAT_INTERVAL_MS);
		return () => clearInterval(intervalId);
	}, [isHeld]);

	return (
		<IconButton
			{...buttonProps}
			isFilled
			onLongPress={() => setIsHeld(true)}
			onPressOut={() => setIsHeld(false)}
		/>
	);
}

interface StepperFieldProps {
	label: string;
	hint?: string;
	value: number;
	range: NumberRange;
	formatValue?: (value: number) => string;
	isCompact?: boolean;
	onChange: (value: number) => void;
}

export function StepperField({
	value,
	range,
	formatValue = String,
	onChange,
	...rowProps
}: StepperFieldProps): ReactNode {
	const { t } = useTranslation();
	const { haptics, appHost } = useServices();
	const name = rowProps.label;

	function changeValue(offset: number): void {
		const nextValue = Math.min(range.max, Math.max(range.min, value + offset));
		onChange(nextValue);
		haptics.triggerHaptic("selection");
		appHost.announceText(formatValue(nextValue));
	}

	return (
		<FieldRow {...rowProps}>
			<Row style={{ gap: 0 }}>
				<StepButton
					icon="minus"
					label={t("actions.decrease", { name })}
					isDisabled={value <= range.min}
					onPress={() => changeValue(-range.step)}
				/>
				<DisplayText fontSize={DISPLAY_SIZE.sm} isCentred style={{ flex: 1 }}>
					{formatValue(value)}
				</DisplayText>
				<StepButton
					icon="plus"
					label={t("actions.increase", { name })}
					isDisabled={value >= range.max}
					onPress={() => changeValue(range.step)}
				/>
			</Row>
		</FieldRow>
	);
}
