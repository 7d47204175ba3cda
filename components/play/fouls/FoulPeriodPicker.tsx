import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceChip } from "@/components/form/ChoiceChip";
import { Row } from "@/components/ui/Row";
import { formatPeriodName } from "@/domain/labels";
import { listStartedPeriods } from "@/domain/match-queries";
import type { Match } from "@/models/match";
import { SPACING } from "@/theme/tokens";

interface FoulPeriodPickerProps {
	match: Match;
	period: number;
	onChange: (period: number) => void;
}

export function FoulPeriodPicker({ match, period, onChange }: FoulPeriodPickerProps): ReactNode {
	const { t } = useTranslation();
	return (
		<Row
			role="radiogroup"
			aria-label={t("match.periodLabel")}
			isWrapping
			style={{ gap: SPACING.xs }}
		>
			{listStartedPeriods(match).map((option) => (
				<ChoiceChip
					key={option}
					label={formatPeriodName(match, option, t)}
					isSelected={option === period}
					onPress={() => onChange(option)}
				/>
			))}
		</Row>
	);
}
