import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScreenLayout } from "@/components/layout/ScreenLayout";
import { BlankCardsCallout } from "@/components/programme/BlankCardsCallout";
import { ProgrammeActions } from "@/components/programme/ProgrammeActions";
import { ProgrammeList } from "@/components/programme/ProgrammeList";
import { ProgrammeOverview } from "@/components/programme/ProgrammeOverview";
import { ActionButton } from "@/components/ui/ActionButton";
import { PressGuard } from "@/components/ui/PressGuard";
import { useAppStore } from "@/contexts/store-context";
import { formatRoundedDuration } from "@/domain/durations";
import { joinDetails } from "@/domain/labels";
import { isBlankCard } from "@/domain/match-queries";
import { calculatePlayingSec } from "@/domain/programme/programme";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useLayout } from "@/hooks/use-layout";
import type { Match } from "@/models/match";
import { startMatch } from "@/store/play/lifecycle-actions";

export function ProgrammeScreen({ match }: { match: Match }): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const navigation = useAppNavigation();
	const { isTwoColumn } = useLayout();
	const duration = formatRoundedDuration(calculatePlayingSec(match.cards), t);

	return (
		<ScreenLayout
			title={t("programme.title")}
			subtitle={joinDetails([
				t("card.count", { count: match.cards.length }),
				t("programme.playingTime", { duration }),
			])}
			headerActions={<ProgrammeActions match={match} />}
			sidePanel={isTwoColumn && <ProgrammeOverview match={match} />}
			footer={
				match.status === "draft" ? (
					<ActionButton
						variant="filled"
						icon="whistle"
						label={t("programme.start")}
						onPress={() => startMatch(store, match.id)}
					/>
				) : (
					<ActionButton
						variant="filled"
						icon="check"
						label={t("actions.done")}
						onPress={navigation.goBack}
					/>
				)
			}
		>
			<BlankCardsCallout match={match} />
			{/* The list moves up into the space of the callout once no card is blank. */}
			<PressGuard contentId={match.cards.some(isBlankCard)} style={{ flex: 1 }}>
				<ProgrammeList match={match} />
			</PressGuard>
		</ScreenLayout>
	);
}
