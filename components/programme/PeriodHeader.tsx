import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui/IconButton";
import { ListHeader } from "@/components/ui/ListHeader";
import { formatCardTotals, formatPeriodName } from "@/domain/labels";
import { listPeriodCards } from "@/domain/match-queries";
import { listOpenPeriods } from "@/domain/programme/programme";
import { useCardEditor } from "@/hooks/programme/use-card-editor";
import { usePalette } from "@/hooks/use-palette";
import type { Match } from "@/models/match";

export function PeriodHeader({ match, period }: { match: Match; period: number }): ReactNode {
	const { t } = useTranslation();
	const palette = usePalette();
	const { openNewCard } = useCardEditor(match);
	const cards = listPeriodCards(match, period);
	const title = formatPeriodName(match, period, t);

	return (
		<ListHeader
			title={title}
			details={formatCardTotals(cards, t)}
			action={
				listOpenPeriods(match).includes(period) && (
					<IconButton
						icon="plus"
						label={t("programme.addTo", { period: title })}
						colour={palette.primary}
						onPress={() => openNewCard(period)}
					/>
				)
			}
		/>
	);
}
