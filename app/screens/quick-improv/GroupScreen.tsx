import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScreenLayout } from "@/components/layout/ScreenLayout";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { AttendanceList } from "@/components/quick-improv/groups/AttendanceList";
import { GroupPicker } from "@/components/quick-improv/groups/GroupPicker";
import { ActionButton } from "@/components/ui/buttons/ActionButton";
import { ButtonRow } from "@/components/ui/buttons/ButtonRow";
import { MenuButton } from "@/components/ui/buttons/MenuButton";
import { Callout } from "@/components/ui/Callout";
import { EmptyState } from "@/components/ui/EmptyState";
import { useAppState, useAppStore } from "@/contexts/store-context";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { MAX_COUNT } from "@/models/limits";
import { showNotice } from "@/store/notices";
import { deletePlayerGroup } from "@/store/quick-improv/group-actions";
import { selectQuickGroup } from "@/store/quick-improv/lineup-actions";
import { updateQuickOptions } from "@/store/quick-improv/quick-draw-actions";

export function GroupScreen(): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const navigation = useAppNavigation();
	const groupCount = useAppState((state) => state.playerGroups.length);
	const group = useAppState(selectQuickGroup);
	const isUnlimited = useAppState((state) => state.quickOptions.players === 0);

	function openNewGroup(): void {
		const maximum = MAX_COUNT.playerGroups;
		if (groupCount < maximum) navigation.navigate("GroupEditor", {});
		else showNotice(store, { messages: [{ key: "groups.limit", values: { maximum } }] });
	}

	const newAction = { label: t("groups.new"), icon: "plus", onPress: openNewGroup } as const;
	if (groupCount === 0) {
		return (
			<ScreenLayout title={t("groups.title")}>
				<EmptyState
					icon="account-multiple-outline"
					title={t("groups.emptyTitle")}
					body={t("groups.emptyBody")}
				>
					<ActionButton variant="filled" {...newAction} />
				</EmptyState>
			</ScreenLayout>
		);
	}
	return (
		<ScreenLayout
			title={t("groups.title")}
			headerActions={
				group && (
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
				)
			}
			footer={
				<ButtonRow
					buttons={[
						group
							? {
									label: t("groups.edit"),
									icon: "pencil-outline",
									onPress: () => navigation.navigate("GroupEditor", { groupId: group.id }),
								}
							: newAction,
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
			<ScrollBody>
				<GroupPicker />
				{group && isUnlimited && (
					<Callout
						severity="warning"
						message={t("groups.unlimited")}
						action={{
							label: t("groups.usePairs"),
							onPress: () => updateQuickOptions(store, { players: 2 }),
						}}
					/>
				)}
				{group && <AttendanceList group={group} />}
			</ScrollBody>
		</ScreenLayout>
	);
}
