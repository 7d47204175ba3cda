import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SafeAreaView } from "react-native-safe-area-context";
import { ActionButton } from "@/components/ui/ActionButton";
import { EmptyState } from "@/components/ui/EmptyState";

export function StorageUnavailableScreen({ onRetry }: { onRetry: () => void }): ReactNode {
	const { t } = useTranslation();
	return (
		<SafeAreaView style={{ flex: 1 }}>
			<EmptyState
				icon="database-alert-outline"
				title={t("storage.unavailableTitle")}
				body={t("storage.unavailableBody")}
			>
				<ActionButton
					variant="filled"
					icon="refresh"
					label={t("actions.tryAgain")}
					onPress={onRetry}
				/>
			</EmptyState>
		</SafeAreaView>
	);
}
