import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ImportedRoster } from "@/domain/import-export/import/parse-roster";
import type { PlayerOrder } from "@/domain/results/season/player-totals";
import type { Season } from "@/domain/results/season/seasons";
import type { Theme } from "@/models/theme";
import type { ImportTarget } from "@/store/import-export/import-actions";
import type { MatchFileResult } from "@/store/import-export/match-file-actions";

export type TabRoutes = {
	Home: undefined;
	Matches: undefined;
	Themes: undefined;
	History: undefined;
};

export type StackRoutes = {
	Tabs: NavigatorScreenParams<TabRoutes> | undefined;
	QuickImprov: undefined;
	DrawOptions: undefined;
	Group: undefined;
	GroupEditor: { groupId?: string };
	Timer: undefined;
	TimerAudience: undefined;
	ThemeEditor: { themeId?: string; categoryId?: string | null; text?: string };
	CategoryEditor: { categoryId?: string };
	Import: ImportTarget;
	Settings: undefined;
	MatchSettings: undefined;
	Restore: undefined;
	SendMatch: { matchId: string };
	OpenMatch: { result: MatchFileResult };
	/** The import of a roster returns here with `importedRoster`. */
	MatchSetup: { matchId?: string; importedRoster?: ImportedRoster & { teamIndex: 0 | 1 } };
	/** The programme of a draft, the board of a match in progress, or the recap of a finished one. */
	Match: { matchId: string };
	Programme: { matchId: string };
	/** ThemePicker returns here with `selection`, a new object even when the theme is the same. */
	CardEditor: { matchId: string; period: number; cardId?: string; selection?: { theme: Theme } };
	ThemePicker: { matchId: string; period: number; cardId?: string; categoryId?: string };
	PuckToss: { matchId: string };
	Foul: { matchId: string; foulId?: string };
	MatchLog: { matchId: string };
	MatchRules: { matchId: string };
	MatchAudience: { matchId: string };
	SeasonTeam: { season: Season; teamKey: string };
	SeasonPlayers: { season: Season; order: PlayerOrder };
};

export type ScreenProps<RouteName extends keyof StackRoutes> = NativeStackScreenProps<
	StackRoutes,
	RouteName
>;

// Types `useAppNavigation`, which cannot import from app/.
declare global {
	namespace ReactNavigation {
		interface RootParamList extends StackRoutes {}
	}
}
