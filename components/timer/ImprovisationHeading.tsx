import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { FittedText } from "@/components/ui/FittedText";
import { formatPlayers, joinDetails } from "@/domain/labels";
import { useLayout } from "@/hooks/use-layout";
import type { Improvisation } from "@/models/card";
import { DISPLAY_SIZE } from "@/theme/tokens";

interface ImprovisationHeadingProps {
	improvisation: Pick<Improvisation, "themeText" | "categoryName" | "players"> &
		Partial<Pick<Improvisation, "playersLabel">>;
}

/** The theme being played, with its category and number of players. */
export function ImprovisationHeading({ improvisation }: ImprovisationHeadingProps): ReactNode {
	const { t } = useTranslation();
	const { isTablet } = useLayout();
	const { players: playerCount, playersLabel = "" } = improvisation;
	const players =
		playerCount === 0 && playersLabel === ""
			? t("card.unlimitedPlayers")
			: formatPlayers({ players: playerCount, playersLabel }, t);
	return (
		<FittedText
			text={improvisation.themeText}
			maxFontSize={isTablet ? DISPLAY_SIZE.xxl : DISPLAY_SIZE.lg}
			isCentred
			caption={
				<AppText variant={isTablet ? "titleLarge" : "bodyLarge"} isMuted isCentred>
					{joinDetails([improvisation.categoryName, players])}
				</AppText>
			}
		/>
	);
}
