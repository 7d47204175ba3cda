import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "@/components/ui/Row";
import { AppText } from "@/components/ui/text/AppText";
import { formatFoulTotal } from "@/domain/play/foul-labels";
import { useLayout } from "@/hooks/use-layout";
import type { MatchRules } from "@/models/match-rules";
import { SPACING } from "@/theme/tokens";
import { FoulDots } from "./FoulDots";

interface FoulMeterProps {
	foulTotal: number;
	rules: MatchRules;
	colour: string;
}

/** The foul total, after the dots that count up to a point for the opponent. */
export function FoulMeter({ foulTotal, rules, colour }: FoulMeterProps): ReactNode {
	const { t } = useTranslation();
	const { isTablet } = useLayout();
	return (
		<Row isWrapping style={{ rowGap: SPACING.hair, justifyContent: "center" }}>
			<FoulDots
				foulTotal={foulTotal}
				foulThreshold={rules.foulThreshold}
				colour={colour}
				size={isTablet ? SPACING.lg : undefined}
			/>
			<AppText variant={isTablet ? "headlineSmall" : "bodyMedium"} colour={colour}>
				{formatFoulTotal(rules, foulTotal, t)}
			</AppText>
		</Row>
	);
}
