import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LaunchMessage } from "@/components/launch/LaunchMessage";
import { ActionButton } from "@/components/ui/buttons/ActionButton";

export function CrashScreen({ onRestart }: { onRestart: () => void }): ReactNode {
	const { t } = useTranslation();
	return (
		<LaunchMessage icon="alert-circle-outline" title={t("crash.title")} body={t("crash.body")}>
			<ActionButton
				variant="filled"
				icon="restart"
				label={t("crash.restart")}
				onPress={onRestart}
			/>
		</LaunchMessage>
	);
}
