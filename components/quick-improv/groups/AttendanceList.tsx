import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ActionButton } from "@/components/ui/buttons/ActionButton";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { useAppStore } from "@/contexts/store-context";
import { listPresentNames } from "@/domain/quick-improv/player-groups";
import { calculateActivity } from "@/domain/quick-improv/rotation";
import { useTodaySessions } from "@/hooks/quick-improv/use-today-sessions";
import { useLayout } from "@/hooks/use-layout";
import type { PlayerGroup } from "@/models/player-group";
import { setPresence } from "@/store/quick-improv/group-actions";
import { SPACING } from "@/theme/tokens";
import { AttendanceTile } from "./AttendanceTile";

/** One tile per player of `group`. On a tablet, the tiles fill the free height. */
export function AttendanceList({ group }: { group: PlayerGroup }): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const { isTablet, isNarrow } = useLayout();
	const sessions = useTodaySessions(group.id);
	const presentNames = listPresentNames(group);
	const isEveryonePresent = presentNames.length === group.playerNames.length;

	return (
		<>
			<SectionHeader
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
			<View
				style={{
					flexGrow: isTablet ? 1 : 0,
					flexDirection: "row",
					flexWrap: "wrap",
					alignContent: "stretch",
					// Offsets the padding of the cells at the edges.
					margin: -SPACING.xs,
				}}
			>
				{group.playerNames.map((name) => (
					<View key={name} style={{ width: isNarrow ? "100%" : "50%", padding: SPACING.xs }}>
						<AttendanceTile
							name={name}
							isPresent={presentNames.includes(name)}
							{...calculateActivity(sessions, name)}
							onChange={(isPresent) => setPresence(store, group.id, [name], isPresent)}
						/>
					</View>
				))}
			</View>
		</>
	);
}
