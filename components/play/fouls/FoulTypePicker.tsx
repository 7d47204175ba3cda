import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ChoiceChip } from "@/components/form/ChoiceChip";
import { FieldMessage } from "@/components/form/FieldMessage";
import { Row } from "@/components/ui/Row";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { useLayout } from "@/hooks/use-layout";
import { FOUL_TYPES, type FoulType } from "@/models/foul";
import { CONTROL_HEIGHT, SPACING } from "@/theme/tokens";

interface FoulTypePickerProps {
	type: FoulType | undefined;
	error?: string;
	onChange: (type: FoulType) => void;
}

export function FoulTypePicker({ type, error, onChange }: FoulTypePickerProps): ReactNode {
	const { t } = useTranslation();
	const { isTablet, isLandscape } = useLayout();
	return (
		<View style={{ gap: SPACING.xs }}>
			<SectionHeader title={t("foul.type")} />
			<Row
				role="radiogroup"
				aria-label={t("foul.type")}
				isWrapping
				style={{ alignItems: "stretch", gap: isTablet ? SPACING.sm : SPACING.xs }}
			>
				{FOUL_TYPES.map((foulType) => (
					<ChoiceChip
						key={foulType}
						label={t(`foulTypes.${foulType}`)}
						isSelected={foulType === type}
						onPress={() => onChange(foulType)}
						style={
							isTablet && { flexBasis: isLandscape ? "30%" : "45%", minHeight: CONTROL_HEIGHT.tile }
						}
					/>
				))}
			</Row>
			<FieldMessage error={error} />
		</View>
	);
}
