import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Callout } from "@/components/ui/Callout";
import { useAppState, useAppStore } from "@/contexts/store-context";
import { useIsScreenVisible } from "@/hooks/use-is-screen-visible";
import { usePageStyle } from "@/hooks/use-page-style";
import { saveChanges } from "@/store/persistence";
import { SPACING } from "@/theme/tokens";

export function SaveFailureCallout(): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const pageStyle = usePageStyle();
	const isVisible = useIsScreenVisible();
	const hasSaveFailed = useAppState((state) => state.hasSaveFailed);

	if (!hasSaveFailed || !isVisible) return null;
	return (
		<View style={[pageStyle, { paddingBottom: SPACING.sm }]}>
			<Callout
				severity="error"
				message={t("storage.saveFailed")}
				action={{ label: t("actions.tryAgain"), onPress: () => saveChanges(store) }}
			/>
		</View>
	);
}
