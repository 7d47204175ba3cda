import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Row } from "@/components/ui/Row";
import { formatFoulTotal } from "@/domain/play/foul-labels";
import { useLayout } from "@/hooks/use-layout";
import type { MatchRules } from "@/models/match-rules";
import { CORNER, SPACING, STROKE } from "@/theme/tokens";

const DOT_SIZE = { phone: 10, tablet: 16 };

interface FoulMeterProps {
	foulTotal: number;
	rules: MatchRules;
	colour: string;
}

/** The foul total, after one dot per foul towards the opponent's next point. */
export function FoulMeter({ foulTotal, rules, colour }: FoulMeterProps): ReactNode {
	const { t } = useTranslation();
	const { isTablet } = useLayout();
	const { foulThreshold } = rules;
	const dotNumbers = Array.from({ length: foulThreshold }, (_value, index) => index + 1);
	const size = isTablet ? DOT_SIZE.tablet : DOT_SIZE.phone;
	return (
		<Row isWrapping style={{ gap: SPACING.xs, justifyContent: "center" }}>
			{dotNumbers.map((dotNumber) => (
				<View
					key={dotNumber}
					style={[
						{
							width: size,
							height: size,
							borderRadius: CORNER.md,
							borderWidth: STROKE.selection,
							borderColor: colour,
						},
						dotNumber <= foulTotal % foulThreshold && { backgroundColor: colour },
					]}
				/>
			))}
			<AppText
				variant={isTablet ? "headlineSmall" : "bodyMedium"}
				colour={colour}
				style={{ marginLeft: SPACING.xs }}
			>
				{formatFoulTotal(rules, foulTotal, t)}
			</AppText>
		</Row>
	);
}
