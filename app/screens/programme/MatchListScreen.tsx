import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ScreenLayout } from "@/components/layout/ScreenLayout";
import { MatchList } from "@/components/programme/match-list/MatchList";
import { NewMatchButton } from "@/components/programme/NewMatchButton";
import { IconButton } from "@/components/ui/buttons/IconButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { listMatches } from "@/domain/programme/match-list";
import { useMatchFilePicker } from "@/hooks/import-export/use-match-file-picker";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useFocusedAppState } from "@/hooks/use-focused-app-state";
import { useLayout } from "@/hooks/use-layout";
import { SPACING } from "@/theme/tokens";

export function MatchListScreen(): ReactNode {
	const { t } = useTranslation();
	const navigation = useAppNavigation();
	const pickMatchFile = useMatchFilePicker();
	const matches = listMatches(useFocusedAppState((state) => state.matchesById));
	const { isShort, isLandscape } = useLayout();
	// On a landscape phone, a footer would leave room for one match.
	const hasButtonInHeader = isShort && isLandscape;
	const newMatchButton = <NewMatchButton variant="filled" />;

	return (
		<ScreenLayout
			isTab
			title={t("tabs.Matches")}
			headerActions={
				<>
					<IconButton
						icon="folder-open-outline"
						label={t("matchFile.open")}
						onPress={pickMatchFile}
					/>
					<IconButton
						icon="tune-variant"
						label={t("matchSettings.title")}
						onPress={() => navigation.navigate("MatchSettings")}
					/>
					{hasButtonInHeader && (
						<View style={{ marginVertical: SPACING.xs, marginHorizontal: SPACING.md }}>
							{newMatchButton}
						</View>
					)}
				</>
			}
			footer={!hasButtonInHeader && newMatchButton}
		>
			{matches.length === 0 ? (
				<EmptyState icon="whistle" title={t("matches.emptyTitle")} body={t("matches.emptyBody")} />
			) : (
				<MatchList matches={matches} />
			)}
		</ScreenLayout>
	);
}
