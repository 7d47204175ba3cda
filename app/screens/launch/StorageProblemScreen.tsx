import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LaunchMessage } from "@/components/launch/LaunchMessage";
import { ProblemList } from "@/components/launch/ProblemList";
import { ShareCorruptDataButton } from "@/components/launch/ShareCorruptDataButton";
import { ActionButton } from "@/components/ui/buttons/ActionButton";
import type { StorageProblem } from "@/services/repository";

interface StorageProblemScreenProps {
	problems: StorageProblem[];
	onRetry: () => void;
	onContinue: () => void;
	onRestore: () => void;
}

export function StorageProblemScreen({
	problems,
	onRetry,
	onContinue,
	onRestore,
}: StorageProblemScreenProps): ReactNode {
	const { t } = useTranslation();
	const corruptDocuments = problems.filter((problem) => problem.kind === "corrupt");
	const hasCorruptData = corruptDocuments.length > 0;
	const hasUnreadData = corruptDocuments.length < problems.length;
	const canRetry = problems.some(({ kind }) => kind === "unreadable");

	return (
		<LaunchMessage
			icon="database-alert-outline"
			title={t(hasUnreadData ? "storage.unreadTitle" : "storage.corruptTitle")}
			body={t(hasUnreadData ? "storage.unreadBody" : "storage.corruptBody")}
			details={
				<>
					<ProblemList problems={problems} />
					{hasCorruptData && <ShareCorruptDataButton documents={corruptDocuments} />}
				</>
			}
		>
			{hasCorruptData && (
				<ActionButton icon="backup-restore" label={t("backup.restoreTitle")} onPress={onRestore} />
			)}
			<ActionButton
				variant={canRetry ? "neutral" : "filled"}
				label={t(hasUnreadData ? "storage.startEmpty" : "storage.continue")}
				onPress={onContinue}
			/>
			{canRetry && (
				<ActionButton
					variant="filled"
					icon="refresh"
					label={t("actions.tryAgain")}
					onPress={onRetry}
				/>
			)}
		</LaunchMessage>
	);
}
