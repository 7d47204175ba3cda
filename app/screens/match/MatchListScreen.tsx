import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScreenLayout } from "@/components/layout/ScreenLayout";
import { MatchList } from "@/components/match/MatchList";
import { ActionButton } from "@/components/ui/ActionButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconAction } from "@/components/ui/IconAction";
import { listMatches } from "@/domain/match/match-list";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useFocusedAppState } from "@/hooks/use-focused-app-state";

export function MatchListScreen(): ReactNode {
	const { t } = useTranslation();
	const navigation = useAppNavigation();
	const matches = listMatches(useFocusedAppState((state) => state.matchesById));

	return (
		<ScreenLayout
			isTab
			title={t("tabs.Matches")}
			headerActions={
				<IconAction
					icon="tune-variant"
					label={t("matchSettings.title")}
					onPress={() => navigation.navigate("MatchSettings")}
				/>
			}
			footer={
				<ActionButton
					variant="filled"
					icon="plus"
					label={t("matches.new")}
					onPress={() => navigation.navigate("MatchSetup", {})}
				/>
			}
		>
			{matches.length === 0 ? (
				<EmptyState icon="whistle" title={t("matches.emptyTitle")} body={t("matches.emptyBody")} />
			) : (
				<MatchList matches={matches} />
			)}
		</ScreenLayout>
	);
}
