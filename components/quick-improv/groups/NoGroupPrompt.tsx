import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/components/ui/buttons/ActionButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { useAppState, useAppStore } from "@/contexts/store-context";
import type { ButtonAction } from "@/hooks/button-action";
import { updateQuickOptions } from "@/store/quick-improv/quick-draw-actions";

/** Offers each saved group, and a new one, while none is chosen. */
export function NoGroupPrompt({ newAction }: { newAction: ButtonAction }): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const groups = useAppState((state) => state.playerGroups);
	const hasGroups = groups.length > 0;

	return (
		<EmptyState
			icon="account-multiple-outline"
			title={t("groups.emptyTitle")}
			body={t(hasGroups ? "groups.noneHint" : "groups.emptyBody")}
		>
			{groups.map(({ id, name }) => (
				<ActionButton
					key={id}
					variant="tonal"
					label={name}
					onPress={() => updateQuickOptions(store, { groupId: id })}
				/>
			))}
			<ActionButton variant={hasGroups ? "text" : "filled"} {...newAction} />
		</EmptyState>
	);
}
