import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScreenLayout } from "@/components/layout/ScreenLayout";
import { ButtonRow } from "@/components/ui/buttons/ButtonRow";
import { EmptyState } from "@/components/ui/EmptyState";
import { useAppState, useAppStore } from "@/contexts/store-context";
import type { ThemeImportPlan } from "@/domain/import-export/import/plan-theme-import";
import { useResultAction } from "@/hooks/import-export/use-result-action";
import { useAnnouncement } from "@/hooks/use-announcement";
import { showNotice } from "@/store/notices";
import { undoBankChange } from "@/store/themes/bank-updates";
import { getMainChange } from "./describe-themes";

export function ImportResultStep({
	plan,
	onUndone,
}: {
	plan: ThemeImportPlan;
	onUndone: () => void;
}): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const resultAction = useResultAction();
	const isLatestChange = useAppState((state) => state.themes === plan.bank.themes);
	const hasSaveFailed = useAppState((state) => state.hasSaveFailed);
	const { change, count } = getMainChange(plan) ?? { change: "addedThemes", count: 0 };
	const title = hasSaveFailed
		? t("import.themes.notSaved")
		: t(`import.themes.result.${change}`, { count });
	const body = hasSaveFailed
		? t("import.themes.notSavedBody")
		: t("import.themes.bankSize", { count: plan.bank.themes.length });
	useAnnouncement(title);

	function undoImport(): void {
		undoBankChange(store);
		showNotice(store, { messages: [{ key: "import.undone" }] });
		onUndone();
	}

	return (
		<ScreenLayout
			title={t("import.themes.title")}
			footer={
				<ButtonRow
					buttons={[
						{
							label: t("import.undo"),
							icon: "undo",
							isDisabled: !isLatestChange,
							onPress: undoImport,
						},
						{ ...resultAction, variant: "filled" },
					]}
				/>
			}
		>
			<EmptyState
				icon={hasSaveFailed ? "content-save-alert-outline" : "check-bold"}
				isError={hasSaveFailed}
				title={title}
				body={body}
			/>
		</ScreenLayout>
	);
}
