import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Callout } from "@/components/ui/Callout";
import { useAppStore } from "@/contexts/store-context";
import { isBlank, isUnplayed } from "@/domain/match/queries";
import { usePageStyle } from "@/hooks/use-page-style";
import { usePressGuard } from "@/hooks/use-press-guard";
import type { Match } from "@/models/match";
import { fillBlankCardsWithStarterThemes } from "@/store/programme-actions";

export function BlankCardsCallout({ match }: { match: Match }): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const pageStyle = usePageStyle();
	const blankCount = match.cards.filter((card) => isBlank(card) && isUnplayed(card)).length;
	usePressGuard(blankCount === 0);

	if (blankCount === 0) return null;
	return (
		<View style={pageStyle}>
			<Callout
				severity="warning"
				message={t("programme.tooFewThemes", { count: blankCount })}
				action={{
					label: t("themes.addStarter"),
					onPress: () => fillBlankCardsWithStarterThemes(store, match.id),
				}}
			/>
		</View>
	);
}
