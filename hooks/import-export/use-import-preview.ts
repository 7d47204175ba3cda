import { useState } from "react";
import { useAppStore } from "@/contexts/store-context";
import type { GridError } from "@/domain/import-export/import/grid/grid";
import {
	type ImportFileError,
	readImportFile,
} from "@/domain/import-export/import/read-import-file";
import type { ImportSource, TableOptions } from "@/domain/import-export/import/table/read-table";
import { getByteLength } from "@/domain/text";
import { MAX_BYTES } from "@/models/limits";
import { type PickError, pickFile } from "@/store/import-export/file-actions";
import {
	type ImportPreview,
	type ImportTarget,
	previewImport,
} from "@/store/import-export/import-actions";

export type ImportError = "empty" | PickError | ImportFileError | GridError;

interface ImportInput {
	source: ImportSource;
	fileName?: string;
	options: TableOptions;
}

export interface PreviewStep {
	name: "preview";
	input: ImportInput;
	preview: ImportPreview;
	/** True while `preview` is that of the previous options. */
	isStale?: boolean;
}

type ImportStep = { name: "source"; error?: ImportError } | { name: "progress" } | PreviewStep;

interface ImportPreviewControls {
	step: ImportStep;
	setStep: (step: ImportStep) => void;
	previewText: (text: string) => Promise<void>;
	previewFile: () => Promise<void>;
	changeOptions: (previewStep: PreviewStep, options: TableOptions) => Promise<void>;
}

/** Takes an import from its source to its preview. */
export function useImportPreview(target: ImportTarget): ImportPreviewControls {
	const store = useAppStore();
	const [step, setStep] = useState<ImportStep>({ name: "source" });

	function showError(error: ImportError): void {
		setStep({ name: "source", error });
	}

	async function showPreview(input: ImportInput): Promise<void> {
		const preview = await previewImport(store, target, input.source, input.options);
		if (preview.list.error) showError(preview.list.error);
		else if (preview.list.table.rows.length === 0) showError("empty");
		else setStep({ name: "preview", input, preview });
	}

	async function previewText(text: string): Promise<void> {
		if (getByteLength(text) > MAX_BYTES.importFile) return showError("too_large");
		setStep({ name: "progress" });
		await showPreview({ source: text, options: {} });
	}

	async function previewFile(): Promise<void> {
		setStep({ name: "progress" });
		const file = await pickFile(store, MAX_BYTES.importFile);
		if (!file) return setStep({ name: "source" });
		if ("error" in file) return showError(file.error);
		const content = await readImportFile(file.bytes);
		if ("error" in content) return showError(content.error);
		await showPreview({ source: content.source, fileName: file.name, options: {} });
	}

	// The preview stays mounted, so that its grid keeps its scroll position.
	async function changeOptions(previewStep: PreviewStep, options: TableOptions): Promise<void> {
		setStep({ ...previewStep, isStale: true });
		await showPreview({ ...previewStep.input, options });
	}

	return { step, setStep, previewText, previewFile, changeOptions };
}
