import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MainPaneLayout } from "@/components/layout/MainPaneLayout";
import { ScreenLayout } from "@/components/layout/ScreenLayout";
import { EmptyPoolCard } from "@/components/quick-improv/card/EmptyPoolCard";
import { SceneCard } from "@/components/quick-improv/card/SceneCard";
import { EmptyBankPrompt } from "@/components/quick-improv/EmptyBankPrompt";
import { QuickHeaderActions } from "@/components/quick-improv/QuickHeaderActions";
import { QuickOptionFields } from "@/components/quick-improv/QuickOptionFields";
import { ButtonRow } from "@/components/ui/buttons/ButtonRow";
import { useAppState, useAppStore } from "@/contexts/store-context";
import { formatActiveOptions } from "@/domain/quick-improv/run-labels";
import { useQuickScene } from "@/hooks/quick-improv/use-quick-scene";
import { useSceneDraw } from "@/hooks/quick-improv/use-scene-draw";
import { useThemeScroll } from "@/hooks/quick-improv/use-theme-scroll";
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
	const activeOptions = useAppState((state) =>
		formatActiveOptions(state.quickOptions, state.categories, t),
	);
	const scene = useQuickScene();
	useSceneDraw();
	const scrollRef = useThemeScroll(scene?.themeText);

	function startTimer(): void {
		if (!scene) return;
		startQuickRun(store, scene, 0);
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
			subtitle={activeOptions || undefined}
			headerActions={<QuickHeaderActions />}
			scrollRef={scrollRef}
			below={<QuickOptionFields />}
			footer={
				<ButtonRow
					buttons={[
						{
							label: t("quick.redraw"),
							icon: "dice-multiple",
							isDisabled: !scene,
							onPress: () => drawQuickTheme(store),
						},
						{
							label: t("quick.start"),
							icon: "play",
							variant: "filled",
							isDisabled: !scene,
							onPress: () => runExclusively(startTimer),
						},
					]}
				/>
			}
		>
			{scene ? <SceneCard scene={scene} isEditable /> : <EmptyPoolCard />}
		</MainPaneLayout>
	);
}
