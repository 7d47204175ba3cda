import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ChoiceChip } from "@/components/form/ChoiceChip";
import { AppIcon } from "@/components/ui/AppIcon";
import { Touchable } from "@/components/ui/buttons/Touchable";
import { AppText } from "@/components/ui/text/AppText";
import type { FoulValues } from "@/hooks/play/use-foul-form";
import { usePalette } from "@/hooks/use-palette";
import { type FoulType, MAJOR_FOUL_TYPES, MINOR_FOUL_TYPES } from "@/models/foul";
import { CONTROL_HEIGHT, CORNER, SPACING } from "@/theme/tokens";
import { TYPE_SCALE } from "@/theme/type-scale";
import { ChoiceGrid } from "./ChoiceGrid";

interface FoulTypePickerProps {
	values: FoulValues;
	hasMajorSwitch: boolean;
	columnCount: number;
	isLarge: boolean;
	onChange: (changes: Partial<FoulValues>) => void;
}

function MajorSwitch({ values: { isMajor }, isLarge, onChange }: FoulTypePickerProps): ReactNode {
	const { t } = useTranslation();
	const palette = usePalette();
	return (
		<Touchable
			role="switch"
			aria-checked={isMajor}
			aria-label={t("foul.major")}
			accessibilityHint={t("foul.majorHint")}
			onPress={() => onChange({ isMajor: !isMajor })}
			style={{ flexGrow: 1, gap: SPACING.xs, borderRadius: CORNER.md }}
		>
			<AppIcon
				name={isMajor ? "checkbox-marked" : "checkbox-blank-outline"}
				colour={palette.warning}
			/>
			<AppText
				variant={isLarge ? "titleMedium" : "labelMedium"}
				colour={palette.warning}
				style={{ flexShrink: 1 }}
			>
				{t("foul.major")}
			</AppText>
		</Touchable>
	);
}

export function FoulTypePicker(props: FoulTypePickerProps): ReactNode {
	const { values, hasMajorSwitch, columnCount, isLarge, onChange } = props;
	const { t } = useTranslation();
	const palette = usePalette();

	function renderChoice(type: FoulType): ReactElement {
		return (
			<ChoiceChip
				key={type}
				label={t(`foulTypes.${type}`)}
				isSelected={type === values.type}
				onPress={() => onChange({ type, isMajor: MAJOR_FOUL_TYPES.includes(type) })}
				style={isLarge ? { minHeight: CONTROL_HEIGHT.main } : { paddingHorizontal: SPACING.xs }}
				labelStyle={isLarge && TYPE_SCALE.titleLarge}
			/>
		);
	}

	const minorCells = MINOR_FOUL_TYPES.map(renderChoice);
	return (
		<View
			role="radiogroup"
			aria-label={t("foul.type")}
			style={{ flexGrow: isLarge ? 1 : 0, gap: SPACING.xs }}
		>
			<ChoiceGrid
				columnCount={columnCount}
				cells={
					hasMajorSwitch ? [...minorCells, <MajorSwitch key="major" {...props} />] : minorCells
				}
			/>
			<AppText
				variant={isLarge ? "titleMedium" : "labelMedium"}
				colour={palette.warning}
				style={{ marginTop: SPACING.xs }}
			>
				{t("foul.serious")}
			</AppText>
			<ChoiceGrid columnCount={columnCount} cells={MAJOR_FOUL_TYPES.map(renderChoice)} />
		</View>
	);
}
