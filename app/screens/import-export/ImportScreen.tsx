import { CommonActions } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "@/app/navigation/routes";
import { ImportPreviewStep } from "@/components/import-export/import/ImportPreviewStep";
import { ImportResultStep } from "@/components/import-export/import/ImportResultStep";
import { ImportSourceStep } from "@/components/import-export/import/ImportSourceStep";
import { PendingTaskScreen } from "@/components/layout/PendingTaskScreen";
import { useAppStore } from "@/contexts/store-context";
import type { ImportedCard } from "@/domain/import-export/import/parse-card-list";
import type { ThemeImportPlan } from "@/domain/import-export/import/plan-theme-import";
import { type PreviewStep, useImportPreview } from "@/hooks/import-export/use-import-preview";
import { type CardTarget, importCards, importThemes } from "@/store/import-export/import-actions";
import { waitForNextFrame } from "@/store/wait-for-next-frame";

export function ImportScreen({ route, navigation }: ScreenProps<"Import">): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const target = route.params;
	const title = t(`import.${target.kind}.title`);
	const [pastedText, setPastedText] = useState("");
	const [appliedPlan, setAppliedPlan] = useState<ThemeImportPlan | null>(null);
	const { step, setStep, previewText, previewFile, changeOptions } = useImportPreview(target);

	function addCards(cardTarget: CardTarget, cards: ImportedCard[]): void {
		const matchId = importCards(store, cardTarget, cards);
		if ("matchId" in cardTarget) navigation.goBack();
		else openNewMatch(matchId);
	}

	function openNewMatch(matchId: string): void {
		// The new match takes the place of this screen and of the setup under it.
		navigation.dispatch((state) => {
			const routes = [...state.routes.slice(0, -2), { name: "Match", params: { matchId } }];
			return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
		});
	}

	async function confirmImport(previewStep: PreviewStep): Promise<void> {
		const { preview } = previewStep;
		// Waits for the progress step to be drawn. The preview prevents navigation until it unmounts.
		setStep({ name: "progress" });
		await waitForNextFrame();
		if (preview.kind === "themes") {
			const plan = await importThemes(store, preview.list);
			setAppliedPlan(plan);
			setStep(plan ? { name: "source" } : previewStep);
		} else if (preview.kind === "cards" && target.kind === "cards") {
			addCards(target, preview.list.cards);
		} else if (preview.kind === "roster" && target.kind === "roster") {
			const importedRoster = { ...preview.list.roster, teamIndex: target.teamIndex };
			navigation.popTo("MatchSetup", { importedRoster }, { merge: true });
		}
	}

	if (appliedPlan) {
		return <ImportResultStep plan={appliedPlan} onUndone={() => setAppliedPlan(null)} />;
	}
	switch (step.name) {
		case "source":
			return (
				<ImportSourceStep
					kind={target.kind}
					text={pastedText}
					error={step.error}
					onChangeText={setPastedText}
					onPickFile={previewFile}
					onSubmit={() => previewText(pastedText)}
					onStartEmpty={"setup" in target ? () => addCards(target, []) : undefined}
				/>
			);
		case "progress":
			return <PendingTaskScreen title={title} message={t("import.inProgress")} />;
		case "preview":
			return (
				<ImportPreviewStep
					step={step}
					onChangeOptions={(options) => changeOptions(step, options)}
					onBack={() => setStep({ name: "source" })}
					onConfirm={() => confirmImport(step)}
				/>
			);
	}
}
