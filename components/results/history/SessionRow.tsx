import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "@/components/ui/buttons/IconButton";
import { ListRow } from "@/components/ui/lists/ListRow";
import { AppText } from "@/components/ui/text/AppText";
import { DisplayText } from "@/components/ui/text/DisplayText";
import { useLanguage } from "@/contexts/language-context";
import { useAppStore } from "@/contexts/store-context";
import { formatTimeOfDay } from "@/domain/dates";
import { formatMinutesSeconds } from "@/domain/durations";
import { joinDetails } from "@/domain/labels";
import { formatWorkshopDetails } from "@/domain/quick-improv/run-labels";
import { usePalette } from "@/hooks/use-palette";
import type { SessionRecord } from "@/models/session";
import { deleteSession } from "@/store/results/session-actions";
import { DISPLAY_SIZE } from "@/theme/tokens";
import { SwipeToDelete } from "./SwipeToDelete";

export function SessionRow({ session }: { session: SessionRecord }): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const language = useLanguage();
	const palette = usePalette();
	const title = session.themeText || t("quick.noTheme");

	function deleteRow(): void {
		deleteSession(store, session);
	}

	return (
		<SwipeToDelete onDelete={deleteRow}>
			<ListRow
				title={title}
				details={joinDetails([
					formatTimeOfDay(session.startedAt, language),
					t(`card.nature.${session.nature}`),
					session.categoryName,
				])}
				note={formatWorkshopDetails(session, t)}
				trailing={
					<View style={{ alignItems: "flex-end" }}>
						<DisplayText fontSize={DISPLAY_SIZE.sm} isMuted={!session.completed}>
							{formatMinutesSeconds(session.actualSec)}
						</DisplayText>
						<AppText variant="bodySmall" isMuted>
							{t("history.ofPlanned", { duration: formatMinutesSeconds(session.plannedSec) })}
						</AppText>
					</View>
				}
				action={
					<IconButton
						icon="delete-outline"
						label={t("history.delete", { theme: title })}
						colour={palette.outline}
						onPress={deleteRow}
					/>
				}
				accessibility={{
					accessibilityActions: [{ name: "delete", label: t("actions.delete") }],
					onAccessibilityAction: deleteRow,
				}}
			/>
		</SwipeToDelete>
	);
}
