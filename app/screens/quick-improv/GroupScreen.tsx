import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MainPaneLayout } from "@/components/layout/MainPaneLayout";
import { ScreenLayout } from "@/components/layout/ScreenLayout";
import { SceneCard } from "@/components/quick-improv/card/SceneCard";
import { AttendanceList } from "@/components/quick-improv/groups/AttendanceList";
import { GroupPicker } from "@/components/quick-improv/groups/GroupPicker";
import { NoGroupPrompt } from "@/components/quick-improv/groups/NoGroupPrompt";
import { ButtonRow } from "@/components/ui/buttons/ButtonRow";
import { MenuButton } from "@/components/ui/buttons/MenuButton";
import { useAppState, useAppStore } from "@/contexts/store-context";
import { useQuickScene } from "@/hooks/quick-improv/use-quick-scene";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useLayout } from "@/hooks/use-layout";
import { MAX_COUNT } from "@/models/limits";
import { showNotice } from "@/store/notices";
import { deletePlayerGroup } from "@/store/quick-improv/group-actions";
import { selectQuickGroup } from "@/store/quick-improv/lineup-actions";

export function GroupScreen(): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const navigation = useAppNavigation();
	const { isTablet } = useLayout();
	const groupCount = useAppState((state) => state.playerGroups.length);
	const group = useAppState(selectQuickGroup);
	const scene = useQuickScene();

	function openNewGroup(): void {
		const maximum = MAX_COUNT.playerGroups;
		if (groupCount < maximum) navigation.navigate("GroupEditor", {});
		else showNotice(store, { messages: [{ key: "groups.limit", values: { maximum } }] });
	}

	const newAction = { label: t("groups.new"), icon: "plus", onPress: openNewGroup } as const;
	if (!group) {
		return (
			<ScreenLayout title={t("groups.title")}>
				<NoGroupPrompt newAction={newAction} />
			</ScreenLayout>
		);
	}
	return (
		<MainPaneLayout
			title={t("groups.title")}
			headerActions={
				<MenuButton
					title={group.name}
					items={[
						newAction,
						{
							label: t("groups.delete"),
							icon: "delete-outline",
							isDestructive: true,
							onPress: () => deletePlayerGroup(store, group.id),
						},
					]}
				/>
			}
			above={<GroupPicker groupId={group.id} />}
			below={isTablet && scene && <SceneCard scene={scene} />}
			footer={
				<ButtonRow
					buttons={[
						{
							label: t("groups.edit"),
							icon: "pencil-outline",
							onPress: () => navigation.navigate("GroupEditor", { groupId: group.id }),
						},
						{
							label: t("actions.done"),
							icon: "check",
							variant: "filled",
							onPress: navigation.goBack,
						},
					]}
				/>
			}
		>
			<AttendanceList group={group} />
		</MainPaneLayout>
	);
}
