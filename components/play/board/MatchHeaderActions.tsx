import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MuteButton } from "@/components/timer/MuteButton";
import { IconButton } from "@/components/ui/IconButton";
import { MenuButton } from "@/components/ui/MenuButton";
import { findMatchCountdown } from "@/domain/play/play";
import { useBoardMenu } from "@/hooks/play/use-board-menu";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useLayout } from "@/hooks/use-layout";
import type { Match } from "@/models/match";

/** The header buttons of the board, the caucus and the turns. */
export function MatchHeaderActions({ match }: { match: Match }): ReactNode {
	const { t } = useTranslation();
	const navigation = useAppNavigation();
	const { isNarrow } = useLayout();
	const menu = useBoardMenu(match);
	const params = { matchId: match.id };

	return (
		<>
			<IconButton
				icon="fullscreen"
				label={t("audience.open")}
				onPress={() => navigation.navigate("MatchAudience", params)}
			/>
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
