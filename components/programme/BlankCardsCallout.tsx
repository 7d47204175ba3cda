import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Callout } from "@/components/ui/Callout";
import { useAppState, useAppStore } from "@/contexts/store-context";
import { isBlankCard, isUnplayedCard } from "@/domain/match-queries";
import { hasUnusedTheme } from "@/domain/programme/generation/theme-pool";
import { usePageStyle } from "@/hooks/use-page-style";
import type { Match } from "@/models/match";
import { fillBlankCards } from "@/store/programme/programme-actions";
import { addStarterThemes } from "@/store/themes/theme-actions";

export function BlankCardsCallout({ match }: { match: Match }): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const themes = useAppState((state) => state.themes);
	const pageStyle = usePageStyle();
	const blankCount = match.cards.filter((card) => isBlankCard(card) && isUnplayedCard(card)).length;

	if (blankCount === 0) return null;
	const canDraw = hasUnusedTheme(match, themes);

	function fillCards(): void {
		if (!canDraw) addStarterThemes(store);
		fillBlankCards(store, match.id);
	}

	return (
		<View style={pageStyle}>
			<Callout
				severity="warning"
				message={t("programme.tooFewThemes", { count: blankCount })}
				action={{
					label: t(canDraw ? "programme.drawThemes" : "themes.addStarter"),
					onPress: fillCards,
				}}
			/>
		</View>
	);
}
