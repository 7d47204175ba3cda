import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TileRow } from "@/components/ui/buttons/TileRow";
import { listRemainingCards } from "@/domain/play/lifecycle";
import type { ButtonAction } from "@/hooks/button-action";
import { useFoulAction } from "@/hooks/play/use-foul-action";
import { usePlayNextAction } from "@/hooks/play/use-play-next-action";
import { useCardEditor } from "@/hooks/programme/use-card-editor";
import type { Match } from "@/models/match";

/** `tools`, with Foul and the actions that display face-down cards, which the audience view omits. */
export function BoardTools({ match, tools }: { match: Match; tools: ButtonAction[] }): ReactNode {
	const { t } = useTranslation();
	const foulAction = useFoulAction(match.id);
	const playNextAction = usePlayNextAction(match);
	const { openNewCard } = useCardEditor(match);

	const actions = [foulAction, ...tools];
	if (listRemainingCards(match).length === 0) {
		actions.push({
			label: t("board.addCard"),
			icon: "plus",
			onPress: () => openNewCard(match.currentPeriod),
		});
	}
	if (playNextAction) actions.push(playNextAction);
	return <TileRow actions={actions} />;
}
