import { useIsFocused } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { useTheme } from "react-native-paper";
import { ImportScreen } from "@/app/screens/import-export/ImportScreen";
import { OpenMatchScreen } from "@/app/screens/import-export/OpenMatchScreen";
import { RestoreScreen } from "@/app/screens/import-export/RestoreScreen";
import { SendMatchScreen } from "@/app/screens/import-export/SendMatchScreen";
import { FoulScreen } from "@/app/screens/play/FoulScreen";
import { MatchAudienceScreen } from "@/app/screens/play/MatchAudienceScreen";
import { MatchLogScreen } from "@/app/screens/play/MatchLogScreen";
import { MatchRulesScreen } from "@/app/screens/play/MatchRulesScreen";
import { MatchScreen } from "@/app/screens/play/MatchScreen";
import { PuckTossScreen } from "@/app/screens/play/PuckTossScreen";
import { CardEditorScreen } from "@/app/screens/programme/CardEditorScreen";
import { MatchSetupScreen } from "@/app/screens/programme/MatchSetupScreen";
import { ProgrammeScreen } from "@/app/screens/programme/ProgrammeScreen";
import { ThemePickerScreen } from "@/app/screens/programme/ThemePickerScreen";
import { DrawOptionsScreen } from "@/app/screens/quick-improv/DrawOptionsScreen";
import { GroupEditorScreen } from "@/app/screens/quick-improv/GroupEditorScreen";
import { GroupScreen } from "@/app/screens/quick-improv/GroupScreen";
import { QuickImprovScreen } from "@/app/screens/quick-improv/QuickImprovScreen";
import { TimerAudienceScreen } from "@/app/screens/quick-improv/TimerAudienceScreen";
import { TimerScreen } from "@/app/screens/quick-improv/TimerScreen";
import { SeasonPlayersScreen } from "@/app/screens/results/SeasonPlayersScreen";
import { SeasonTeamScreen } from "@/app/screens/results/SeasonTeamScreen";
import { MatchSettingsScreen } from "@/app/screens/settings/MatchSettingsScreen";
import { SettingsScreen } from "@/app/screens/settings/SettingsScreen";
import { CategoryEditorScreen } from "@/app/screens/themes/CategoryEditorScreen";
import { ThemeEditorScreen } from "@/app/screens/themes/ThemeEditorScreen";
import { PressGuard } from "@/components/ui/PressGuard";
import { MainTabs } from "./MainTabs";
import type { StackRoutes } from "./routes";
import { withMatch } from "./with-match";

const Stack = createNativeStackNavigator<StackRoutes>();

const MatchRoute = withMatch(MatchScreen);
const ProgrammeRoute = withMatch(ProgrammeScreen);
const CardEditorRoute = withMatch<StackRoutes["CardEditor"]>(CardEditorScreen);
const ThemePickerRoute = withMatch<StackRoutes["ThemePicker"]>(ThemePickerScreen);
const PuckTossRoute = withMatch(PuckTossScreen);
const FoulRoute = withMatch<StackRoutes["Foul"]>(FoulScreen);
const SendMatchRoute = withMatch(SendMatchScreen);
const MatchLogRoute = withMatch(MatchLogScreen);
const MatchRulesRoute = withMatch(MatchRulesScreen);
const MatchAudienceRoute = withMatch(MatchAudienceScreen);

/** On iOS, react-native-screens overrides a StatusBar component. */
const AUDIENCE_OPTIONS = { statusBarHidden: true };

/** A route replaces another when it opens, and again when the route above it closes. */
function GuardedRoute({ children }: { children: ReactNode }): ReactNode {
	return (
		<PressGuard contentId={useIsFocused()} style={{ flex: 1 }}>
			{children}
		</PressGuard>
	);
}

export function RootStack(): ReactNode {
	const statusBarStyle = useTheme().dark ? "light" : "dark";
	return (
		// iOS 26 goes back on a swipe from anywhere, which would compete with card swipes.
		<Stack.Navigator
			screenLayout={({ children }) => <GuardedRoute>{children}</GuardedRoute>}
			screenOptions={{
				title: "Kazoo",
				headerShown: false,
				fullScreenGestureEnabled: false,
				statusBarStyle,
			}}
		>
			<Stack.Screen name="Tabs" component={MainTabs} />
			<Stack.Screen name="QuickImprov" component={QuickImprovScreen} />
			<Stack.Screen name="DrawOptions" component={DrawOptionsScreen} />
			<Stack.Screen name="Group" component={GroupScreen} />
			<Stack.Screen name="GroupEditor" component={GroupEditorScreen} />
			<Stack.Screen name="Timer" component={TimerScreen} />
			<Stack.Screen
				name="TimerAudience"
				component={TimerAudienceScreen}
				options={AUDIENCE_OPTIONS}
			/>
			<Stack.Screen name="ThemeEditor" component={ThemeEditorScreen} />
			<Stack.Screen name="CategoryEditor" component={CategoryEditorScreen} />
			<Stack.Screen name="Import" component={ImportScreen} />
			<Stack.Screen name="Settings" component={SettingsScreen} />
			<Stack.Screen name="MatchSettings" component={MatchSettingsScreen} />
			<Stack.Screen name="Restore" component={RestoreScreen} />
			<Stack.Screen name="SendMatch" component={SendMatchRoute} />
			<Stack.Screen name="OpenMatch" component={OpenMatchScreen} />
			<Stack.Screen name="MatchSetup" component={MatchSetupScreen} />
			<Stack.Screen name="Match" component={MatchRoute} />
			<Stack.Screen name="Programme" component={ProgrammeRoute} />
			<Stack.Screen name="CardEditor" component={CardEditorRoute} />
			<Stack.Screen name="ThemePicker" component={ThemePickerRoute} />
			<Stack.Screen name="PuckToss" component={PuckTossRoute} />
			<Stack.Screen name="Foul" component={FoulRoute} />
			<Stack.Screen name="MatchLog" component={MatchLogRoute} />
			<Stack.Screen name="MatchRules" component={MatchRulesRoute} />
			<Stack.Screen
				name="MatchAudience"
				component={MatchAudienceRoute}
				options={AUDIENCE_OPTIONS}
			/>
			<Stack.Screen name="SeasonTeam" component={SeasonTeamScreen} />
			<Stack.Screen name="SeasonPlayers" component={SeasonPlayersScreen} />
		</Stack.Navigator>
	);
}
