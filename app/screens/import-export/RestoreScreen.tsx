import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { BackupContents } from "@/components/import-export/backup/BackupContents";
import { PendingTaskScreen } from "@/components/layout/PendingTaskScreen";
import { ScreenLayout } from "@/components/layout/ScreenLayout";
import { ActionButton } from "@/components/ui/buttons/ActionButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { useAppState, useAppStore } from "@/contexts/store-context";
import { useResultAction } from "@/hooks/import-export/use-result-action";
import { useAnnouncement } from "@/hooks/use-announcement";
import { type Message, translateMessage } from "@/i18n/message";
import {
	pickBackup,
	type RestoreResult,
	type RestoreSummary,
	restoreBackup,
} from "@/store/import-export/restore-actions";

type RestoreStep =
	| { name: "source"; error?: Message }
	| { name: "progress" }
	| { name: "preview" | "result"; summary: RestoreSummary };

export function RestoreScreen(): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const [step, setStep] = useState<RestoreStep>({ name: "source" });
	const resultStatus = useAppState((state) => (state.hasSaveFailed ? "unsaved" : "restored"));
	const resultAction = useResultAction();
	const title = t("backup.restoreTitle");
	useAnnouncement(step.name === "source" && step.error ? translateMessage(step.error, t) : null);

	async function advanceTo(
		name: "preview" | "result",
		task: Promise<RestoreResult | null>,
	): Promise<void> {
		setStep({ name: "progress" });
		const result = await task;
		setStep(
			result && "backup" in result
				? { name, summary: result }
				: { name: "source", error: result?.error },
		);
	}

	if (step.name === "progress")
		return <PendingTaskScreen title={title} message={t("backup.inProgress")} />;
	if (step.name === "source") {
		return (
			<ScreenLayout
				title={title}
				footer={
					<ActionButton
						variant="filled"
						icon="file-outline"
						label={t("import.chooseFile")}
						onPress={() => advanceTo("preview", pickBackup(store))}
					/>
				}
			>
				{step.error ? (
					<EmptyState
						icon="file-alert-outline"
						isError
						title={t("backup.refusedTitle")}
						body={translateMessage(step.error, t)}
					/>
				) : (
					<EmptyState
						icon="backup-restore"
						title={t("backup.sourceTitle")}
						body={t("backup.sourceBody")}
					/>
				)}
			</ScreenLayout>
		);
	}
	return (
		<ScreenLayout
			title={title}
			footer={
				step.name === "preview" ? (
					<ActionButton
						variant="filled"
						icon="backup-restore"
						label={t("backup.restore")}
						onPress={() => advanceTo("result", restoreBackup(store, step.summary.backup))}
					/>
				) : (
					<ActionButton variant="filled" {...resultAction} />
				)
			}
		>
			<BackupContents
				summary={step.summary}
				status={step.name === "preview" ? "preview" : resultStatus}
			/>
		</ScreenLayout>
	);
}
