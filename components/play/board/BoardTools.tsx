import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TileRow } from "@/components/ui/buttons/TileRow";
import { useBoardMatch } from "@/contexts/board-match-context";
import { listRemainingCards } from "@/domain/play/lifecycle";
import type { ButtonAction } from "@/hooks/button-action";
import { useBoardTools } from "@/hooks/play/use-board-tools";
import { useFoulAction } from "@/hooks/play/use-foul-action";
import { usePlayNextAction } from "@/hooks/play/use-play-next-action";
import { useCardEditor } from "@/hooks/programme/use-card-editor";
import { useAppNavigation } from "@/hooks/use-app-navigation";

/** The board's tiles. The audience view omits Add card and Play next, which display face-down cards. */
export function BoardTools(): ReactNode {
	const { t } = useTranslation();
	const navigation = useAppNavigation();
	const match = useBoardMatch();
	const matchId = match.id;
	const foulAction = useFoulAction(matchId);
	const tools = useBoardTools(match, () => navigation.navigate("PuckToss", { matchId }));
	const playNextAction = usePlayNextAction(match);
	const { openNewCard } = useCardEditor(match);

	const addCardAction: ButtonAction | null =
		listRemainingCards(match).length === 0
			? { label: t("board.addCard"), icon: "plus", onPress: () => openNewCard(match.currentPeriod) }
			: null;
	const actions = [foulAction, ...tools, addCardAction, playNextAction];
	return <TileRow actions={actions.filter((action) => action !== null)} />;
}
