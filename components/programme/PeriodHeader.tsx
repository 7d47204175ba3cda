import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "@/components/ui/buttons/IconButton";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { useAppState } from "@/contexts/store-context";
import { formatCardTotals, formatPeriodName } from "@/domain/labels";
import { isOvertime } from "@/domain/match-queries";
import {
	estimatePeriod,
	listPeriodEstimatesSec,
	type PeriodEstimate,
} from "@/domain/programme/estimate";
import { listOpenPeriods } from "@/domain/programme/programme";
import { useCardEditor } from "@/hooks/programme/use-card-editor";
import { usePalette } from "@/hooks/use-palette";
import type { Match } from "@/models/match";
import { CONTROL_HEIGHT, SPACING, STROKE } from "@/theme/tokens";
import { EstimateBar } from "./EstimateBar";

/** Returns "about 27 of 30 min", or "4 cards · about 27 min" when `limitSec` is null. */
function formatEstimate(
	{ cards, roundedSec }: PeriodEstimate,
	limitSec: number | null,
	t: TFunction,
): string {
	if (limitSec === null || cards.length === 0) return formatCardTotals(cards.length, roundedSec, t);
	return t("programme.estimateOf", { minutes: roundedSec / 60, limitMinutes: limitSec / 60 });
}

export function PeriodHeader({ match, period }: { match: Match; period: number }): ReactNode {
	const { t } = useTranslation();
	const palette = usePalette();
	const { openNewCard } = useCardEditor(match);
	const caucusSec = useAppState((state) => state.settings.caucusSec);
	const title = formatPeriodName(match, period, t);
	const estimate = estimatePeriod(match, period, caucusSec);
	const limitSec = isOvertime(match, period) ? null : match.periodDurationSec;
	const isOpen = listOpenPeriods(match).includes(period);

	return (
		<View
			style={{
				paddingTop: period === 1 ? 0 : SPACING.sm,
				paddingBottom: SPACING.sm,
				borderBottomWidth: STROKE.hairline,
				borderColor: palette.divider,
			}}
		>
			<View
				style={{
					minHeight: CONTROL_HEIGHT.regular,
					justifyContent: "center",
					marginRight: isOpen ? -SPACING.md : 0,
				}}
			>
				<SectionHeader
					title={title}
					details={formatEstimate(estimate, limitSec, t)}
					action={
						isOpen && (
							<IconButton
								icon="plus"
								label={t("programme.addTo", { period: title })}
								colour={palette.primary}
								onPress={() => openNewCard(period)}
							/>
						)
					}
				/>
			</View>
			<EstimateBar
				estimate={estimate}
				fullSec={limitSec ?? Math.max(...listPeriodEstimatesSec(match, caucusSec))}
			/>
		</View>
	);
}
