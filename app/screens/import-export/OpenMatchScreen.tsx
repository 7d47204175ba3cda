import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "@/app/navigation/routes";
import { ReceivedMatchPreview } from "@/components/import-export/match-file/ReceivedMatchPreview";
import { ScreenLayout } from "@/components/layout/ScreenLayout";
import { ActionButton } from "@/components/ui/buttons/ActionButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { useMatchFilePicker } from "@/hooks/import-export/use-match-file-picker";
import { useAnnouncement } from "@/hooks/use-announcement";
import { MAX_BYTES } from "@/models/limits";

export function OpenMatchScreen({ navigation, route }: ScreenProps<"OpenMatch">): ReactNode {
	const { t } = useTranslation();
	const pickMatchFile = useMatchFilePicker();
	const { result } = route.params;
	const errorText =
		"error" in result
			? t(`matchFile.error.${result.error}`, { megabytes: MAX_BYTES.matchFile / 1e6 })
			: "";
	useAnnouncement(errorText || null);

	if ("file" in result) {
		return (
			<ReceivedMatchPreview
				file={result.file}
				onStored={(matchId) => navigation.replace("Match", { matchId })}
			/>
		);
	}
	return (
		<ScreenLayout
			title={t("matchFile.open")}
			footer={
				<ActionButton
					variant="filled"
					icon="file-outline"
					label={t("matchFile.chooseAnother")}
					onPress={pickMatchFile}
				/>
			}
		>
			<EmptyState
				icon="file-alert-outline"
				isError
				title={t("matchFile.refusedTitle")}
				body={errorText}
			/>
		</ScreenLayout>
	);
}
