import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabRoutes = {
	Home: undefined;
	Matches: undefined;
	Themes: undefined;
	History: undefined;
};

export type StackRoutes = {
	Tabs: NavigatorScreenParams<TabRoutes> | undefined;
	QuickImprov: undefined;
	Timer: undefined;
	TimerAudience: undefined;
	ThemeEditor: { themeId?: string; categoryId?: string | null; text?: string };
	CategoryEditor: { categoryId?: string };
	ThemeImport: undefined;
	Settings: undefined;
	MatchSettings: undefined;
	Restore: undefined;
	MatchSetup: { matchId?: string };
	/** The programme of a draft, the board of a match in progress, or the recap of a finished one. */
	Match: { matchId: string };
	Programme: { matchId: string };
	CardEditor: { matchId: string; period: number; cardId?: string };
	PuckToss: { matchId: string };
	Foul: { matchId: string; foulId?: string };
	MatchLog: { matchId: string };
	MatchRules: { matchId: string };
	MatchAudience: { matchId: string };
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
