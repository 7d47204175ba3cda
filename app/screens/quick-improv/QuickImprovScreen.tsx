import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MainPaneLayout } from "@/components/layout/MainPaneLayout";
import { ScreenLayout } from "@/components/layout/ScreenLayout";
import { RefereeCard } from "@/components/programme/card/RefereeCard";
import { EmptyBankPrompt } from "@/components/quick-improv/EmptyBankPrompt";
import { EmptyCategoryCard } from "@/components/quick-improv/EmptyCategoryCard";
import { QuickOptionFields } from "@/components/quick-improv/QuickOptionFields";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { useAppState, useAppStore } from "@/contexts/store-context";
import { useQuickDraw } from "@/hooks/quick-improv/use-quick-draw";
import { useExclusiveCountdown } from "@/hooks/timer/use-exclusive-countdown";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { drawQuickTheme } from "@/store/quick-improv/quick-draw-actions";
import { startQuickRun } from "@/store/quick-improv/quick-run-actions";

export function QuickImprovScreen(): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const navigation = useAppNavigation();
	const runExclusively = useExclusiveCountdown();
	const hasThemes = useAppState((state) => state.themes.length > 0);
	const { options, improvisation } = useQuickDraw();

	function startTimer(): void {
		if (!improvisation) return;
		startQuickRun(store, improvisation, 0);
		navigation.navigate("Timer");
	}

	if (!hasThemes) {
		return (
			<ScreenLayout title={t("quick.title")}>
				<EmptyBankPrompt />
			</ScreenLayout>
		);
	}
	return (
		<MainPaneLayout
			title={t("quick.title")}
			below={<QuickOptionFields options={options} />}
			footer={
				<ButtonRow
					buttons={[
						{
							label: t("quick.redraw"),
							icon: "dice-multiple",
							isDisabled: !improvisation,
							onPress: () => drawQuickTheme(store),
						},
						{
							label: t("quick.start"),
							icon: "play",
							variant: "filled",
							isDisabled: !improvisation,
							onPress: () => runExclusively(startTimer),
						},
					]}
				/>
			}
		>
			{improvisation ? (
				<RefereeCard card={improvisation} />
			) : (
				<EmptyCategoryCard categoryId={options.categoryId} />
			)}
		</MainPaneLayout>
	);
}
