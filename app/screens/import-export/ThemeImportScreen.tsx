import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ImportPreviewStep } from "@/components/import-export/import/ImportPreviewStep";
import { ImportResultStep } from "@/components/import-export/import/ImportResultStep";
import { ImportSourceStep } from "@/components/import-export/import/ImportSourceStep";
import { PendingTaskScreen } from "@/components/layout/PendingTaskScreen";
import { useThemeImport } from "@/hooks/import-export/use-theme-import";
import { useDiscardConfirmation } from "@/hooks/use-discard-confirmation";

export function ThemeImportScreen(): ReactNode {
	const { t } = useTranslation();
	const [pastedText, setPastedText] = useState("");
	const { step, previewText, previewFile, confirmImport, returnToSource } = useThemeImport();
	useDiscardConfirmation(pastedText !== "" && step.name !== "result");

	switch (step.name) {
		case "source":
			return (
				<ImportSourceStep
					text={pastedText}
					error={step.error}
					onChangeText={setPastedText}
					onPickFile={previewFile}
					onSubmit={() => previewText(pastedText)}
				/>
			);
		case "progress":
			return <PendingTaskScreen title={t("import.title")} message={t("import.inProgress")} />;
		case "preview":
			return (
				<ImportPreviewStep
					preview={step.preview}
					onChangeOptions={(options) => previewText(step.preview.text, options)}
					onCancel={returnToSource}
					onConfirm={() => confirmImport(step.preview)}
				/>
			);
		case "result":
			return <ImportResultStep plan={step.plan} onUndone={returnToSource} />;
	}
}
