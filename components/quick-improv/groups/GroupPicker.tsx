import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SelectButton } from "@/components/form/SelectButton";
import { AppIcon } from "@/components/ui/AppIcon";
import { ListRow } from "@/components/ui/lists/ListRow";
import { AppText } from "@/components/ui/text/AppText";
import { useAppState, useAppStore } from "@/contexts/store-context";
import { usePalette } from "@/hooks/use-palette";
import { selectQuickGroup } from "@/store/quick-improv/lineup-actions";
import { updateQuickOptions } from "@/store/quick-improv/quick-draw-actions";

/** A menu once a group is chosen, and until then the list of groups. */
export function GroupPicker(): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const groups = useAppState((state) => state.playerGroups);
	const groupId = useAppState(selectQuickGroup)?.id ?? null;
	const palette = usePalette();
	const options = groups.map(({ id, name, playerNames }) => ({
		value: id,
		label: name,
		details: t("groups.peopleCount", { count: playerNames.length }),
	}));
	const chooseGroup = (value: string | null): void => updateQuickOptions(store, { groupId: value });

	if (groupId === null) {
		return (
			<View>
				<AppText isMuted>{t("groups.noneHint")}</AppText>
				{options.map(({ value, label, details }) => (
					<ListRow
						key={value}
						title={label}
						details={details}
						trailing={<AppIcon name="chevron-right" colour={palette.mutedText} />}
						onPress={() => chooseGroup(value)}
					/>
				))}
			</View>
		);
	}
	return (
		<SelectButton<string | null>
			label={t("groups.title")}
			options={[...options, { value: null, label: t("groups.none") }]}
			value={groupId}
			onChange={chooseGroup}
		/>
	);
}
