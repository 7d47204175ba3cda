import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import { DisplayText } from "@/components/ui/DisplayText";
import { IconAction } from "@/components/ui/IconAction";
import { Row } from "@/components/ui/Row";
import { useAppStore } from "@/contexts/store-context";
import type { NumberRange } from "@/models/limits";
import { DISPLAY_SIZE } from "@/theme/tokens";
import { FieldRow } from "./FieldRow";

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
	const { haptics } = useAppStore().services;
	const name = rowProps.label;

	function changeValue(offset: number): void {
		const nextValue = Math.min(range.max, Math.max(range.min, value + offset));
		onChange(nextValue);
		haptics.triggerHaptic("selection");
		AccessibilityInfo.announceForAccessibility(formatValue(nextValue));
	}

	return (
		<FieldRow {...rowProps}>
			<Row style={{ gap: 0 }}>
				<IconAction
					icon="minus"
					label={t("actions.decrease", { name })}
					isFilled
					isDisabled={value <= range.min}
					onPress={() => changeValue(-range.step)}
				/>
				<DisplayText fontSize={DISPLAY_SIZE.sm} isCentred style={{ flex: 1 }}>
					{formatValue(value)}
				</DisplayText>
				<IconAction
					icon="plus"
					label={t("actions.increase", { name })}
					isFilled
					isDisabled={value >= range.max}
					onPress={() => changeValue(range.step)}
				/>
			</Row>
		</FieldRow>
	);
}
