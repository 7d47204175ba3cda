import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CardSurface } from "@/components/programme/card/CardSurface";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { Row } from "@/components/ui/Row";
import { useAppStore } from "@/contexts/store-context";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { updateQuickOptions } from "@/store/quick-improv/quick-draw-actions";
import { CARD_COLOURS } from "@/theme/palettes";
import { SPACING } from "@/theme/tokens";

export function EmptyCategoryCard({ categoryId }: { categoryId: string | null }): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const navigation = useAppNavigation();
	return (
		<CardSurface>
			<View
				style={{ flexGrow: 1, justifyContent: "center", gap: SPACING.md, paddingTop: SPACING.lg }}
			>
				<AppText role="heading" variant="headlineLarge" colour={CARD_COLOURS.ink} isCentred>
					{t("quick.emptyCategory")}
				</AppText>
				<Row isWrapping style={{ justifyContent: "center" }}>
					<ActionButton
						variant="cardText"
						icon="plus"
						label={t("themes.add")}
						onPress={() => navigation.navigate("ThemeEditor", { categoryId })}
					/>
					<ActionButton
						variant="cardText"
						icon="shuffle-variant"
						label={t("quick.useRandom")}
						onPress={() => updateQuickOptions(store, { categoryId: null })}
					/>
				</Row>
			</View>
		</CardSurface>
	);
}
