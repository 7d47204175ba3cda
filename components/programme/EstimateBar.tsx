import type { ReactNode } from "react";
import { View } from "react-native";
import { Row } from "@/components/ui/Row";
import type { PeriodEstimate } from "@/domain/programme/estimate";
import { usePalette } from "@/hooks/use-palette";
import { SPACING } from "@/theme/tokens";

interface EstimateBarProps {
	estimate: PeriodEstimate;
	/** The length that fills the bar. A longer estimate fills it too, in the warning colour. */
	fullSec: number;
}

/** One segment per card, as wide as its running time. The text above the bar gives the figures. */
export function EstimateBar({ estimate, fullSec }: EstimateBarProps): ReactNode {
	const palette = usePalette();
	const remainingSec = fullSec - estimate.roundedSec;
	return (
		<Row
			aria-hidden
			style={{
				height: SPACING.sm,
				gap: SPACING.hair,
				alignItems: "stretch",
				borderRadius: SPACING.xs,
				overflow: "hidden",
				backgroundColor: palette.raisedHigh,
			}}
		>
			{estimate.cards.map(({ cardId, estimatedSec }) => (
				<View
					key={cardId}
					style={{
						flex: estimatedSec,
						backgroundColor: remainingSec < 0 ? palette.warning : palette.primary,
					}}
				/>
			))}
			{remainingSec > 0 && <View style={{ flex: remainingSec }} />}
		</Row>
	);
}
