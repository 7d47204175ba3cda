import { useTranslation } from "react-i18next";
import { useSheets } from "@/contexts/sheet-context";
import { useAppStore } from "@/contexts/store-context";
import type { Match } from "@/models/match";
import {
	buildMatchText,
	exportMatch,
	type MatchExportKind,
} from "@/store/import-export/export-actions";

/** Returns a function that exports `match`. When that fails, it shows the text version to select and copy. */
export function useMatchExport(match: Match): (kind: MatchExportKind) => void {
	const { t } = useTranslation();
	const store = useAppStore();
	const { showDialog } = useSheets();

	const runExport = async (kind: MatchExportKind): Promise<void> => {
		if ((await exportMatch(store, match, kind, t)) !== "failed") return;
		showDialog({
			title: t("export.failed"),
			body: t("export.copyHint"),
			copyableText: buildMatchText(store, match, kind, t),
			actions: [
				{ label: t("actions.tryAgain"), variant: "filled", onPress: () => runExport(kind) },
			],
		});
	};

	return runExport;
}
