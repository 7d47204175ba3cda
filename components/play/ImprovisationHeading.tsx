import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ThemeHeading } from "@/components/timer/ThemeHeading";
import { formatPlayers, joinDetails } from "@/domain/labels";
import type { Improvisation } from "@/models/card";

/** The theme being played, with its category and number of players. */
export function ImprovisationHeading({
	improvisation,
}: {
	improvisation: Improvisation;
}): ReactNode {
	const { t } = useTranslation();
	const { themeText, categoryName, players, playersLabel } = improvisation;
	const isUnlimited = players === 0 && playersLabel === "";
	const playersText = isUnlimited ? t("card.unlimitedPlayers") : formatPlayers(improvisation, t);
	return <ThemeHeading themeText={themeText} details={joinDetails([categoryName, playersText])} />;
}
