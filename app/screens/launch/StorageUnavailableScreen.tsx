import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LaunchMessage } from "@/components/launch/LaunchMessage";
import { ActionButton } from "@/components/ui/buttons/ActionButton";

export function StorageUnavailableScreen({ onRetry }: { onRetry: () => void }): ReactNode {
	const { t } = useTranslation();
	return (
		<LaunchMessage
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
		</LaunchMessage>
	);
}
