import { useTranslation } from "react-i18next";
import { useAppStore } from "@/contexts/store-context";
import { findPlayingTeam } from "@/domain/play/play";
import type { ButtonAction } from "@/hooks/button-action";
import { useExclusiveCountdown } from "@/hooks/timer/use-exclusive-countdown";
import type { Match } from "@/models/match";
import { startNextTurn } from "@/store/play/play-actions";

export function useNextTurnAction(match: Match): ButtonAction {
	const { t } = useTranslation();
	const store = useAppStore();
	const runExclusively = useExclusiveCountdown();
	return {
		label: t("play.startTeam", { team: findPlayingTeam(match)?.name }),
		icon: "play",
		onPress: () => runExclusively(() => startNextTurn(store, match.id)),
	};
}
