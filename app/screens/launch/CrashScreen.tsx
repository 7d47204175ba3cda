import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SafeAreaView } from "react-native-safe-area-context";
import { ActionButton } from "@/components/ui/ActionButton";
import { EmptyState } from "@/components/ui/EmptyState";

export function CrashScreen({ onRestart }: { onRestart: () => void }): ReactNode {
	const { t } = useTranslation();
	return (
		<SafeAreaView style={{ flex: 1 }}>
			<EmptyState icon="alert-circle-outline" title={t("crash.title")} body={t("crash.body")}>
				<ActionButton
					variant="filled"
					icon="restart"
					label={t("crash.restart")}
					onPress={onRestart}
				/>
			</EmptyState>
		</SafeAreaView>
	);
}
