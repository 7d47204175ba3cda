import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScreenLayout } from "@/components/layout/ScreenLayout";
import { BlankCardsCallout } from "@/components/programme/BlankCardsCallout";
import { ProgrammeActions } from "@/components/programme/ProgrammeActions";
import { ProgrammeList } from "@/components/programme/ProgrammeList";
import { ProgrammeOverview } from "@/components/programme/ProgrammeOverview";
import { ButtonRow } from "@/components/ui/buttons/ButtonRow";
import { PressGuard } from "@/components/ui/PressGuard";
import { useAppState, useAppStore } from "@/contexts/store-context";
import { formatRoundedDuration } from "@/domain/durations";
import { joinDetails } from "@/domain/labels";
import { isBlankCard } from "@/domain/match-queries";
import { estimateMatchSec } from "@/domain/programme/estimate";
import type { ButtonAction } from "@/hooks/button-action";
import { useAddCardsMenu } from "@/hooks/programme/use-add-cards-menu";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useLayout } from "@/hooks/use-layout";
import type { Match } from "@/models/match";
import { startMatch } from "@/store/play/lifecycle-actions";

export function ProgrammeScreen({ match }: { match: Match }): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const navigation = useAppNavigation();
	const { isTwoColumn } = useLayout();
	const showAddCardsMenu = useAddCardsMenu(match);
	const caucusSec = useAppState((state) => state.settings.caucusSec);
	const duration = formatRoundedDuration(estimateMatchSec(match, caucusSec), t);
	const [firstTeam, secondTeam] = match.teams;

	const mainButton: ButtonAction =
		match.status === "draft"
			? { label: t("programme.start"), icon: "whistle", onPress: () => startMatch(store, match.id) }
			: { label: t("actions.done"), icon: "check", onPress: navigation.goBack };

	return (
		<ScreenLayout
			title={match.title}
			subtitle={joinDetails([
				t("programme.versus", { first: firstTeam.name, second: secondTeam.name }),
				match.cards.length > 0 && t("programme.estimate", { duration }),
			])}
			headerActions={<ProgrammeActions match={match} />}
			sidePanel={isTwoColumn && <ProgrammeOverview match={match} />}
			footer={
				<ButtonRow
					buttons={[
						{ label: t("addCards.title"), icon: "plus", onPress: showAddCardsMenu },
						{ ...mainButton, variant: "filled" },
					]}
				/>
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
