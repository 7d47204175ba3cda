import { useState } from "react";
import { useAppStore } from "@/contexts/store-context";
import type { ThemeListOptions } from "@/domain/import-export/import/parse-theme-list";
import type { ThemeImportPlan } from "@/domain/import-export/import/plan-theme-import";
import { getByteLength } from "@/domain/text";
import type { Message } from "@/i18n/message";
import { MAX_BYTES } from "@/models/limits";
import { pickTextFile } from "@/store/import-export/file-actions";
import {
	type ImportPreview,
	importThemes,
	previewThemeImport,
} from "@/store/import-export/import-actions";

type ImportStep =
	| { name: "source"; error?: Message }
	| { name: "progress" }
	| { name: "preview"; preview: ImportPreview }
	| { name: "result"; plan: ThemeImportPlan };

interface ThemeImport {
	step: ImportStep;
	previewText: (text: string, options?: ThemeListOptions) => Promise<void>;
	previewFile: () => Promise<void>;
	confirmImport: (preview: ImportPreview) => Promise<void>;
	returnToSource: () => void;
}

/** The steps of an import: source, preview, result, with a progress step between each. */
export function useThemeImport(): ThemeImport {
	const store = useAppStore();
	const [step, setStep] = useState<ImportStep>({ name: "source" });

	function showError(key: Message["key"]): void {
		setStep({ name: "source", error: { key, values: { megabytes: MAX_BYTES.themeFile / 1e6 } } });
	}

	async function previewText(text: string, options: ThemeListOptions = {}): Promise<void> {
		if (text.trim() === "") return showError("import.error.empty");
		if (getByteLength(text) > MAX_BYTES.themeFile) return showError("import.error.too_large");

		setStep({ name: "progress" });
		const preview = await previewThemeImport(store, text, options);
		if (preview.list.error) showError(`import.error.${preview.list.error}`);
		else setStep({ name: "preview", preview });
	}

	async function previewFile(): Promise<void> {
		setStep({ name: "progress" });
		const file = await pickTextFile(store, MAX_BYTES.themeFile);
		if (!file) setStep({ name: "source" });
		else if ("error" in file) showError(`import.error.${file.error}`);
		else await previewText(file.text);
	}

	async function confirmImport(preview: ImportPreview): Promise<void> {
		setStep({ name: "progress" });
		const plan = await importThemes(store, preview.list);
		setStep(plan ? { name: "result", plan } : { name: "preview", preview });
	}

	return {
		step,
		previewText,
		previewFile,
		confirmImport,
		returnToSource: () => setStep({ name: "source" }),
	};
}
