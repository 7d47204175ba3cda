import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AudienceButton } from "@/components/play/audience/AudienceButton";
import { usePeriodSheetItem } from "@/components/play/period/use-period-sheet-item";
import { MuteButton } from "@/components/timer/MuteButton";
import { IconButton } from "@/components/ui/buttons/IconButton";
import { MenuButton } from "@/components/ui/buttons/MenuButton";
import { findMatchCountdown } from "@/domain/play/play";
import { useBoardLinks } from "@/hooks/play/use-board-links";
import { useBoardMenu } from "@/hooks/play/use-board-menu";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useLayout } from "@/hooks/use-layout";
import type { Match } from "@/models/match";

/** The header buttons of the board, the caucus, the turns and the vote. */
export function MatchHeaderActions({ match }: { match: Match }): ReactNode {
	const { t } = useTranslation();
	const navigation = useAppNavigation();
	const { isNarrow } = useLayout();
	const menu = useBoardMenu(match, [usePeriodSheetItem(match), ...useBoardLinks(match)]);
	const params = { matchId: match.id };

	return (
		<>
			<AudienceButton matchId={match.id} />
			{findMatchCountdown(match) && <MuteButton />}
			{!match.phase && !isNarrow && (
				<IconButton
					icon="format-list-bulleted"
					label={t("log.title")}
					onPress={() => navigation.navigate("MatchLog", params)}
				/>
			)}
			<MenuButton {...menu} />
		</>
	);
}
