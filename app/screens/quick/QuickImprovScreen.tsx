import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RefereeCard } from "@/components/card/RefereeCard";
import { ScreenLayout } from "@/components/layout/ScreenLayout";
import { StageLayout } from "@/components/layout/StageLayout";
import { EmptyBankPrompt } from "@/components/quick/EmptyBankPrompt";
import { EmptyCategoryCard } from "@/components/quick/EmptyCategoryCard";
import { QuickOptionFields } from "@/components/quick/QuickOptionFields";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { useAppState, useAppStore } from "@/contexts/store-context";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useExclusiveCountdown } from "@/hooks/use-exclusive-countdown";
import { useQuickDraw } from "@/hooks/use-quick-draw";
import { drawQuickTheme } from "@/store/quick-draw-actions";
import { startQuickRun } from "@/store/quick-run-actions";

export function QuickImprovScreen(): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const navigation = useAppNavigation();
	const runExclusively = useExclusiveCountdown();
	const hasThemes = useAppState((state) => state.themes.length > 0);
	const { options, improvisation } = useQuickDraw();

	function startTimer(): void {
		if (!improvisation) return;
		startQuickRun(store, improvisation, 1);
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
		<StageLayout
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
		</StageLayout>
	);
}
