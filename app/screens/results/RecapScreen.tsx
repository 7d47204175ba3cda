import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScreenLayout } from "@/components/layout/ScreenLayout";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { AudienceButton } from "@/components/play/audience/AudienceButton";
import { MatchDetails } from "@/components/results/recap/MatchDetails";
import { PeriodRecap } from "@/components/results/recap/PeriodRecap";
import { ResultBanner } from "@/components/results/recap/ResultBanner";
import { StarList } from "@/components/results/recap/StarList";
import { LeadChart } from "@/components/results/scores/LeadChart";
import { PeriodTable } from "@/components/results/scores/PeriodTable";
import { ButtonRow } from "@/components/ui/buttons/ButtonRow";
import { MenuButton } from "@/components/ui/buttons/MenuButton";
import { Columns } from "@/components/ui/Columns";
import { useLanguage } from "@/contexts/language-context";
import { useAppState, useAppStore } from "@/contexts/store-context";
import { formatLongDate, formatShortDate } from "@/domain/dates";
import { listPeriods } from "@/domain/match-queries";
import { useMatchExport } from "@/hooks/import-export/use-match-export";
import { useMatchMenuItems } from "@/hooks/programme/use-match-menu-items";
import { useLayout } from "@/hooks/use-layout";
import type { Match } from "@/models/match";
import { reopenMatch } from "@/store/play/lifecycle-actions";

export function RecapScreen({ match }: { match: Match }): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const language = useLanguage();
	const { isTwoColumn, isShort, isNarrow } = useLayout();
	const exportMatch = useMatchExport(match);
	const activeExport = useAppState((state) => state.activeExport);
	const { setupItem, sendItem, duplicateItem, deleteItem } = useMatchMenuItems(match);
	// On a landscape phone, the chart would animate below the visible area.
	const isChartBesideResult = isTwoColumn && isShort;
	const leadChart = <LeadChart match={match} isAnimated />;

	return (
		<ScreenLayout
			title={match.title}
			subtitle={
				isNarrow ? formatShortDate(match.date, language) : formatLongDate(match.date, language)
			}
			headerActions={
				<>
					<AudienceButton matchId={match.id} />
					<MenuButton
						title={t("recap.title")}
						items={[
							{
								label: t("recap.reopen"),
								icon: "lock-open-variant-outline",
								onPress: () => reopenMatch(store, match.id),
							},
							sendItem,
							setupItem,
							duplicateItem,
							deleteItem,
						]}
					/>
				</>
			}
			footer={
				<ButtonRow
					buttons={[
						{
							label: t("recap.exportText"),
							icon: "text",
							isLoading: activeExport === "recapText",
							onPress: () => exportMatch("recapText"),
						},
						{
							label: t("recap.exportPdf"),
							icon: "file-pdf-box",
							variant: "filled",
							isLoading: activeExport === "recapPdf",
							onPress: () => exportMatch("recapPdf"),
						},
					]}
				/>
			}
		>
			<ScrollBody>
				<Columns
					first={
						<>
							<ResultBanner match={match} />
							{!isChartBesideResult && leadChart}
							<PeriodTable match={match} />
							<StarList match={match} />
							{isTwoColumn && <MatchDetails match={match} />}
						</>
					}
					second={
						<>
							{isChartBesideResult && leadChart}
							{listPeriods(match).map((period) => (
								<PeriodRecap key={period} match={match} period={period} />
							))}
						</>
					}
				/>
				{!isTwoColumn && <MatchDetails match={match} />}
			</ScrollBody>
		</ScreenLayout>
	);
}
