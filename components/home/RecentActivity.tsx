import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { Panel } from "@/components/ui/Panel";
import { TitledGroup } from "@/components/ui/TitledGroup";
import { findFeaturedMatch } from "@/domain/programme/match-list";
import { listSessions } from "@/domain/results/session-history";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useFocusedAppState } from "@/hooks/use-focused-app-state";
import { useLayout } from "@/hooks/use-layout";
import { RecentMatch } from "./RecentMatch";
import { RecentSession } from "./RecentSession";

function FirstMatchInvitation(): ReactNode {
	const { t } = useTranslation();
	const navigation = useAppNavigation();
	return (
		<TitledGroup title={t("home.firstMatchTitle")}>
			<Panel>
				<AppText isMuted>{t("home.firstMatchBody")}</AppText>
				<ActionButton
					variant="tonal"
					icon="plus"
					label={t("matches.new")}
					onPress={() => navigation.navigate("MatchSetup", {})}
				/>
			</Panel>
		</TitledGroup>
	);
}

/** The match in progress, else the later of the last match and the last session. A tablet shows both. */
export function RecentActivity(): ReactNode {
	const { isTablet } = useLayout();
	const matchesById = useFocusedAppState((state) => state.matchesById);
	const sessionsByMonth = useFocusedAppState((state) => state.sessionsByMonth);
	const match = findFeaturedMatch(matchesById);
	const [session] = listSessions(sessionsByMonth);

	if (!match) return session ? <RecentSession session={session} /> : <FirstMatchInvitation />;
	if (!session) return <RecentMatch match={match} />;

	const isSessionLater = match.finishedAt !== null && session.startedAt > match.finishedAt;
	return (
		<>
			{(isTablet || !isSessionLater) && <RecentMatch match={match} />}
			{(isTablet || isSessionLater) && <RecentSession session={session} />}
		</>
	);
}
