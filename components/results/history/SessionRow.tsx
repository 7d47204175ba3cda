import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import ReanimatedSwipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { AppIcon } from "@/components/ui/AppIcon";
import { IconButton } from "@/components/ui/buttons/IconButton";
import { ListRow } from "@/components/ui/lists/ListRow";
import { AppText } from "@/components/ui/text/AppText";
import { DetailLine } from "@/components/ui/text/DetailLine";
import { DisplayText } from "@/components/ui/text/DisplayText";
import { useLanguage } from "@/contexts/language-context";
import { useAppStore } from "@/contexts/store-context";
import { formatTimeOfDay } from "@/domain/dates";
import { formatMinutesSeconds } from "@/domain/durations";
import { joinDetails } from "@/domain/labels";
import { formatNameList, formatSuggestions } from "@/domain/quick-improv/run-labels";
import { usePalette } from "@/hooks/use-palette";
import type { SessionRecord } from "@/models/session";
import { deleteSession } from "@/store/results/session-actions";
import { DISPLAY_SIZE, STROKE } from "@/theme/tokens";

const DELETE_PANEL_WIDTH = 160;

function DeletePanel(): ReactNode {
	const palette = usePalette();
	return (
		<View
			style={{
				width: DELETE_PANEL_WIDTH,
				// Where a row ends on a fraction of a pixel, the panel would tint the divider.
				marginVertical: STROKE.hairline,
				alignItems: "center",
				justifyContent: "center",
				backgroundColor: palette.error,
			}}
		>
			<AppIcon name="delete-outline" colour={palette.onError} />
		</View>
	);
}

export function SessionRow({ session }: { session: SessionRecord }): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const language = useLanguage();
	const palette = usePalette();
	const title = session.themeText || t("quick.noTheme");
	const suggestions = formatSuggestions(session.suggestions);

	function deleteRow(): void {
		deleteSession(store, session);
	}

	return (
		<ReanimatedSwipeable
			renderRightActions={() => <DeletePanel />}
			overshootRight={false}
			onSwipeableWillOpen={deleteRow}
			childrenContainerStyle={{ backgroundColor: palette.background }}
		>
			<ListRow
				title={title}
				details={joinDetails([
					formatTimeOfDay(session.startedAt, language),
					t(`card.nature.${session.nature}`),
					session.categoryName,
				])}
				note={formatNameList(session.playerNames ?? [], t)}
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
			>
				{suggestions !== "" && <DetailLine text={suggestions} />}
			</ListRow>
		</ReanimatedSwipeable>
	);
}
