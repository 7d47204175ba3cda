import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ChoiceChip } from "@/components/form/ChoiceChip";
import { HelperText } from "@/components/form/HelperText";
import { Row } from "@/components/ui/Row";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { FOUL_TYPES, type FoulType } from "@/models/foul";
import { SPACING } from "@/theme/tokens";

interface FoulTypePickerProps {
	type: FoulType | undefined;
	error?: string;
	onChange: (type: FoulType) => void;
}

export function FoulTypePicker({ type, error, onChange }: FoulTypePickerProps): ReactNode {
	const { t } = useTranslation();
	return (
		<View style={{ gap: SPACING.xs }}>
			<SectionHeader title={t("foul.type")} />
			<Row role="radiogroup" aria-label={t("foul.type")} isWrapping style={{ gap: SPACING.xs }}>
				{FOUL_TYPES.map((each) => (
					<ChoiceChip
						key={each}
						label={t(`foulTypes.${each}`)}
						isSelected={each === type}
						onPress={() => onChange(each)}
					/>
				))}
			</Row>
			<HelperText error={error} />
		</View>
	);
}
