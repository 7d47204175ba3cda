import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui/buttons/IconButton";
import { useSheets } from "@/contexts/sheet-context";
import { useAppState } from "@/contexts/store-context";
import { listEarlierTeams } from "@/domain/programme/match-list";
import { joinTexts } from "@/i18n/isolate-text";
import type { TeamInput } from "@/models/team";

interface EarlierTeamsButtonProps {
	teamNumber: number;
	colour: string;
	onSelect: (team: TeamInput) => void;
}

/** Renders nothing until a match exists. */
export function EarlierTeamsButton({
	teamNumber,
	colour,
	onSelect,
}: EarlierTeamsButtonProps): ReactNode {
	const { t } = useTranslation();
	const { showMenu } = useSheets();
	const matchesById = useAppState((state) => state.matchesById);
	const title = t("setup.earlierTeams");

	function showEarlierTeams(): void {
		const items = listEarlierTeams(matchesById).map((team) => ({
			label: team.name,
			details: joinTexts(team.players, ", "),
			colour: team.colour,
			onPress: () => onSelect(team),
		}));
		showMenu({ title, items });
	}

	if (Object.keys(matchesById).length === 0) return null;
	return (
		<IconButton
			icon="history"
			label={t("actions.choose", { name: t("setup.team", { teamNumber }), value: title })}
			colour={colour}
			onPress={showEarlierTeams}
		/>
	);
}
