import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CARD_ASPECT_RATIO, CardBackView } from "@/components/programme/card-backs/CardBackView";
import { FittedBox } from "@/components/ui/FittedBox";
import { Panel } from "@/components/ui/Panel";
import { AppText } from "@/components/ui/text/AppText";
import { useLanguage } from "@/contexts/language-context";
import { formatLongDate } from "@/domain/dates";
import { joinDetails } from "@/domain/labels";
import { useLayout } from "@/hooks/use-layout";
import type { Match } from "@/models/match";
import { TeamRosters } from "./TeamRosters";

/** The match that a programme belongs to, for the side panel. */
export function ProgrammeOverview({ match }: { match: Match }): ReactNode {
	const { t } = useTranslation();
	const language = useLanguage();
	const { isTablet } = useLayout();
	return (
		<Panel style={{ flexGrow: 1 }}>
			<View>
				<AppText variant="headlineMedium">{formatLongDate(match.date, language)}</AppText>
				<AppText isMuted>
					{joinDetails([t("card.count", { count: match.cards.length }), match.venue])}
				</AppText>
				<TeamRosters match={match} />
			</View>
			{isTablet && (
				<FittedBox aspectRatio={CARD_ASPECT_RATIO}>
					{(height) => (
						<CardBackView cardBackId={match.cardBackId} width={height * CARD_ASPECT_RATIO} />
					)}
				</FittedBox>
			)}
		</Panel>
	);
}
