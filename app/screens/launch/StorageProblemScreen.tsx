import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SafeAreaView } from "react-native-safe-area-context";
import { ActionButton } from "@/components/ui/ActionButton";
import { Callout } from "@/components/ui/Callout";
import { EmptyState } from "@/components/ui/EmptyState";
import type { StorageProblem } from "@/services/repository";

interface StorageProblemScreenProps {
	problems: StorageProblem[];
	onRetry: () => void;
	onContinue: () => void;
}

export function StorageProblemScreen({
	problems,
	onRetry,
	onContinue,
}: StorageProblemScreenProps): ReactNode {
	const { t } = useTranslation();
	const canRetry = problems.some(({ kind }) => kind === "unreadable");
	const messages = new Set(
		problems.map(({ kind, collection }) =>
			t(`storage.problem.${kind}`, { collection: t(`storage.collection.${collection}`) }),
		),
	);

	return (
		<SafeAreaView style={{ flex: 1 }}>
			<EmptyState
				icon="database-alert-outline"
				title={t("storage.problemTitle")}
				body={t(canRetry ? "storage.unreadableBody" : "storage.corruptBody")}
			>
				{[...messages].map((message) => (
					<Callout key={message} severity="warning" message={message} />
				))}
				{canRetry ? (
					<>
						<ActionButton
							variant="filled"
							icon="refresh"
							label={t("actions.tryAgain")}
							onPress={onRetry}
						/>
						<ActionButton variant="text" label={t("storage.startEmpty")} onPress={onContinue} />
					</>
				) : (
					<ActionButton variant="filled" label={t("storage.continue")} onPress={onContinue} />
				)}
			</EmptyState>
		</SafeAreaView>
	);
}
