import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "@/components/ui/text/AppText";
import type { Outcome } from "@/domain/results/season/standings";
import { usePalette } from "@/hooks/use-palette";
import { ICON_SIZE, SPACING } from "@/theme/tokens";

interface OutcomeBadgeProps {
	outcome: Outcome;
	isLarge?: boolean;
}

/** The initial of a won, drawn or lost match. */
export function OutcomeBadge({ outcome, isLarge }: OutcomeBadgeProps): ReactNode {
	const { t } = useTranslation();
	const palette = usePalette();
	const side = isLarge ? ICON_SIZE.lg : ICON_SIZE.sm;
	const colours = {
		won: { fill: palette.primaryContainer, text: palette.onPrimaryContainer },
		drawn: { fill: palette.raisedHigh, text: palette.text },
		lost: { fill: palette.raised, text: palette.mutedText },
	}[outcome];

	return (
		<View
			style={{
				minWidth: side,
				minHeight: side,
				justifyContent: "center",
				borderRadius: isLarge ? SPACING.sm : SPACING.xs,
				backgroundColor: colours.fill,
			}}
		>
			<AppText
				variant={isLarge ? "titleSmall" : "labelSmall"}
				colour={colours.text}
				isCentred
				aria-label={t(`season.outcome.${outcome}`)}
			>
				{t(`season.column.${outcome}.shortLabel`)}
			</AppText>
		</View>
	);
}
