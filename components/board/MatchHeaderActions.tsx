import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MuteAction } from "@/components/timer/MuteAction";
import { IconAction } from "@/components/ui/IconAction";
import { MenuAction } from "@/components/ui/MenuAction";
import { findMatchCountdown } from "@/domain/match/play";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useBoardMenuItems } from "@/hooks/use-board-menu-items";
import { useLayout } from "@/hooks/use-layout";
import type { Match } from "@/models/match";

/** The header buttons of the board, the caucus and the turns. */
export function MatchHeaderActions({ match }: { match: Match }): ReactNode {
	const { t } = useTranslation();
	const navigation = useAppNavigation();
	const { isNarrow } = useLayout();
	const menuItems = useBoardMenuItems(match);
	const params = { matchId: match.id };

	return (
		<>
			<IconAction
				icon="fullscreen"
				label={t("audience.open")}
				onPress={() => navigation.navigate("MatchAudience", params)}
			/>
			{findMatchCountdown(match) && <MuteAction />}
			{!match.phase && !isNarrow && (
				<IconAction
					icon="format-list-bulleted"
					label={t("log.title")}
					onPress={() => navigation.navigate("MatchLog", params)}
				/>
			)}
			<MenuAction title={match.title} items={menuItems} />
		</>
	);
}
