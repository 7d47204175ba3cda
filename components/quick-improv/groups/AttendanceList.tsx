import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppIcon } from "@/components/ui/AppIcon";
import { ActionButton } from "@/components/ui/buttons/ActionButton";
import { ListHeader } from "@/components/ui/lists/ListHeader";
import { ListRow } from "@/components/ui/lists/ListRow";
import { Row } from "@/components/ui/Row";
import { useAppStore } from "@/contexts/store-context";
import { formatRoundedDuration } from "@/domain/durations";
import { joinDetails } from "@/domain/labels";
import { listPresentNames } from "@/domain/quick-improv/player-groups";
import { calculateActivity, type PlayerActivity } from "@/domain/quick-improv/rotation";
import { useTodaySessions } from "@/hooks/quick-improv/use-today-sessions";
import { useLayout } from "@/hooks/use-layout";
import { usePalette } from "@/hooks/use-palette";
import type { PlayerGroup } from "@/models/player-group";
import { setPresence } from "@/store/quick-improv/group-actions";

interface AttendanceRowProps extends PlayerActivity {
	groupId: string;
	name: string;
	isPresent: boolean;
}

function AttendanceRow({
	groupId,
	name,
	isPresent,
	sceneCount,
	playedSec,
}: AttendanceRowProps): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const palette = usePalette();
	return (
		<ListRow
			title={name}
			status={
				sceneCount === 0
					? t("groups.noScene")
					: joinDetails([
							t("groups.sceneCount", { count: sceneCount }),
							formatRoundedDuration(playedSec, t),
						])
			}
			isMuted={!isPresent}
			leading={
				<AppIcon
					name={isPresent ? "checkbox-marked" : "checkbox-blank-outline"}
					colour={isPresent ? palette.primary : palette.outline}
				/>
			}
			accessibility={{ role: "checkbox", "aria-checked": isPresent }}
			onPress={() => setPresence(store, groupId, [name], !isPresent)}
		/>
	);
}

/** One checkbox per player of `group`, with their scene count and played time today. */
export function AttendanceList({ group }: { group: PlayerGroup }): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const { isTwoColumn } = useLayout();
	const sessions = useTodaySessions(group.id);
	const presentNames = listPresentNames(group);
	const isEveryonePresent = presentNames.length === group.playerNames.length;

	return (
		<View>
			<ListHeader
				title={t("groups.presentCount", {
					count: presentNames.length,
					total: group.playerNames.length,
				})}
				action={
					<ActionButton
						variant="text"
						isAtRowEnd
						label={t(isEveryonePresent ? "groups.uncheckAll" : "groups.checkAll")}
						onPress={() => setPresence(store, group.id, group.playerNames, !isEveryonePresent)}
					/>
				}
			/>
			<Row isWrapping style={{ gap: 0, justifyContent: "space-between", alignItems: "flex-end" }}>
				{group.playerNames.map((name) => (
					<View key={name} style={{ width: isTwoColumn ? "48%" : "100%" }}>
						<AttendanceRow
							groupId={group.id}
							name={name}
							isPresent={presentNames.includes(name)}
							{...calculateActivity(sessions, name)}
						/>
					</View>
				))}
			</Row>
		</View>
	);
}
