import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/components/ui/text/AppText";
import { formatCurrentPeriod } from "@/domain/labels";
import { calculateResult } from "@/domain/results/scores";
import { usePalette } from "@/hooks/use-palette";
import type { Match } from "@/models/match";
import { SPACING } from "@/theme/tokens";

function formatStatus(match: Match, t: TFunction): string {
	if (match.status === "in_progress") return formatCurrentPeriod(match, t);
	if (match.status === "draft") return t("card.count", { count: match.cards.length });
	return t(calculateResult(match).isDraw ? "match.draw" : "matches.finalScore");
}

/** The card count of a draft, the period of a match in progress, or the outcome of a finished one. */
export function MatchStatusBadge({ match }: { match: Match }): ReactNode {
	const { t } = useTranslation();
	const palette = usePalette();
	const isInProgress = match.status === "in_progress";
	return (
		<AppText
			variant="labelSmall"
			colour={isInProgress ? palette.onPrimaryContainer : palette.mutedText}
			style={{
				paddingVertical: SPACING.hair,
				paddingHorizontal: SPACING.sm,
				borderRadius: SPACING.xs,
				backgroundColor: isInProgress ? palette.primaryContainer : palette.raisedHigh,
			}}
		>
			{formatStatus(match, t)}
		</AppText>
	);
}
