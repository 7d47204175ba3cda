import type { AppStore, ExportKind } from "@/store/app-store";
import { showNotice } from "@/store/notices";

export type ExportOutcome = "shared" | "failed" | "busy";

/** Runs one export at a time: on Android, concurrent prints hang and concurrent shares throw. */
export async function runExport(
	store: AppStore,
	kind: ExportKind,
	shareFile: () => Promise<void>,
): Promise<ExportOutcome> {
	if (store.getState().activeExport) return "busy";
	store.setState({ activeExport: kind });
	try {
		await shareFile();
		return "shared";
	} catch {
		return "failed";
	} finally {
		store.setState({ activeExport: null });
	}
}

/** Like `runExport`, and reports a failure in a notice. */
export async function runDataExport(
	store: AppStore,
	kind: ExportKind,
	shareFile: () => Promise<void>,
): Promise<void> {
	if ((await runExport(store, kind, shareFile)) === "failed")
		showNotice(store, { messages: [{ key: "export.failed" }] });
}
