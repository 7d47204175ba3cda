import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import type { StackRoutes } from "@/hooks/use-app-navigation";
import { CardEditorScreen } from "../screens/match/CardEditorScreen";
import { MatchRulesScreen } from "../screens/match/MatchRulesScreen";
import { MatchScreen } from "../screens/match/MatchScreen";
import { MatchSetupScreen } from "../screens/match/MatchSetupScreen";
import { ProgrammeScreen } from "../screens/match/ProgrammeScreen";
import { FoulScreen } from "../screens/play/FoulScreen";
import { MatchAudienceScreen } from "../screens/play/MatchAudienceScreen";
import { MatchLogScreen } from "../screens/play/MatchLogScreen";
import { PuckTossScreen } from "../screens/play/PuckTossScreen";
import { QuickImprovScreen } from "../screens/quick/QuickImprovScreen";
import { TimerAudienceScreen } from "../screens/quick/TimerAudienceScreen";
import { TimerScreen } from "../screens/quick/TimerScreen";
import { MatchSettingsScreen } from "../screens/settings/MatchSettingsScreen";
import { RestoreScreen } from "../screens/settings/RestoreScreen";
import { SettingsScreen } from "../screens/settings/SettingsScreen";
import { CategoryEditorScreen } from "../screens/themes/CategoryEditorScreen";
import { ThemeEditorScreen } from "../screens/themes/ThemeEditorScreen";
import { ThemeImportScreen } from "../screens/themes/ThemeImportScreen";
import { MainTabs } from "./MainTabs";
import { withMatch } from "./with-match";

const Stack = createNativeStackNavigator<StackRoutes>();

const MatchRoute = withMatch(MatchScreen);
const ProgrammeRoute = withMatch(ProgrammeScreen);
const CardEditorRoute = withMatch<StackRoutes["CardEditor"]>(CardEditorScreen);
const PuckTossRoute = withMatch(PuckTossScreen);
const FoulRoute = withMatch<StackRoutes["Foul"]>(FoulScreen);
const MatchLogRoute = withMatch(MatchLogScreen);
const MatchRulesRoute = withMatch(MatchRulesScreen);
const MatchAudienceRoute = withMatch(MatchAudienceScreen);

export function RootStack(): ReactNode {
	return (
		// iOS 26 goes back on a swipe from anywhere, which would compete with card swipes.
		<Stack.Navigator
			screenOptions={{ title: "Kazoo", headerShown: false, fullScreenGestureEnabled: false }}
		>
			<Stack.Screen name="Tabs" component={MainTabs} />
			<Stack.Screen name="QuickImprov" component={QuickImprovScreen} />
			<Stack.Screen name="Timer" component={TimerScreen} />
			<Stack.Screen name="TimerAudience" component={TimerAudienceScreen} />
			<Stack.Screen name="ThemeEditor" component={ThemeEditorScreen} />
			<Stack.Screen name="CategoryEditor" component={CategoryEditorScreen} />
			<Stack.Screen name="ThemeImport" component={ThemeImportScreen} />
			<Stack.Screen name="Settings" component={SettingsScreen} />
			<Stack.Screen name="MatchSettings" component={MatchSettingsScreen} />
			<Stack.Screen name="Restore" component={RestoreScreen} />
			<Stack.Screen name="MatchSetup" component={MatchSetupScreen} />
			<Stack.Screen name="Match" component={MatchRoute} />
			<Stack.Screen name="Programme" component={ProgrammeRoute} />
			<Stack.Screen name="CardEditor" component={CardEditorRoute} />
			<Stack.Screen name="PuckToss" component={PuckTossRoute} />
			<Stack.Screen name="Foul" component={FoulRoute} />
			<Stack.Screen name="MatchLog" component={MatchLogRoute} />
			<Stack.Screen name="MatchRules" component={MatchRulesRoute} />
			<Stack.Screen name="MatchAudience" component={MatchAudienceRoute} />
		</Stack.Navigator>
	);
}
