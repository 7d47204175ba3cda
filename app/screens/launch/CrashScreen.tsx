import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LaunchMessage } from "@/components/launch/LaunchMessage";

export function CrashScreen({ onRestart }: { onRestart: () => void }): ReactNode {
	const { t } = useTranslation();
	return (
		<LaunchMessage
			icon="alert-circle-outline"
			title={t("crash.title")}
			body={t("crash.body")}
			mainAction={{ icon: "restart", label: t("crash.restart"), onPress: onRestart }}
		/>
	);
}
