import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { HomeScreen } from "@/app/screens/home/HomeScreen";
import { MatchListScreen } from "@/app/screens/programme/MatchListScreen";
import { HistoryScreen } from "@/app/screens/results/HistoryScreen";
import { ThemesScreen } from "@/app/screens/themes/ThemesScreen";
import type { TabRoutes } from "./routes";
import { useTabBarOptions } from "./use-tab-bar-options";

const Tabs = createBottomTabNavigator<TabRoutes>();

export function MainTabs(): ReactNode {
	const getTabBarOptions = useTabBarOptions();
	return (
		<Tabs.Navigator
			screenOptions={({ route }) => ({
				title: "Kazoo",
				headerShown: false,
				...getTabBarOptions(route.name),
			})}
		>
			<Tabs.Screen name="Home" component={HomeScreen} />
			<Tabs.Screen name="Matches" component={MatchListScreen} />
			<Tabs.Screen name="Themes" component={ThemesScreen} />
			<Tabs.Screen name="History" component={HistoryScreen} />
		</Tabs.Navigator>
	);
}
