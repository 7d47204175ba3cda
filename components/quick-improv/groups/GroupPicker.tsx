import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SelectButton } from "@/components/form/SelectButton";
import { Callout } from "@/components/ui/Callout";
import { useAppState, useAppStore } from "@/contexts/store-context";
import { updateQuickOptions } from "@/store/quick-improv/quick-draw-actions";

/** The menu of groups, with a warning while the number of players prevents a draw of names. */
export function GroupPicker({ groupId }: { groupId: string }): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const groups = useAppState((state) => state.playerGroups);
	const isUnlimited = useAppState((state) => state.quickOptions.players === 0);
	const options = groups.map(({ id, name, playerNames }) => ({
		value: id,
		label: name,
		details: t("groups.peopleCount", { count: playerNames.length }),
	}));

	return (
		<>
			<SelectButton<string | null>
				label={t("groups.title")}
				options={[...options, { value: null, label: t("groups.none") }]}
				value={groupId}
				onChange={(value) => updateQuickOptions(store, { groupId: value })}
			/>
			{isUnlimited && (
				<Callout
					severity="warning"
					message={t("groups.unlimited")}
					action={{
						label: t("groups.usePairs"),
						onPress: () => updateQuickOptions(store, { players: 2 }),
					}}
				/>
			)}
		</>
	);
}
