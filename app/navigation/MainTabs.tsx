import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { NavigationBar } from "@/components/layout/NavigationBar";
import type { TabRoutes } from "@/hooks/use-app-navigation";
import { useLayout } from "@/hooks/use-layout";
import { HistoryTabScreen } from "../screens/history/HistoryTabScreen";
import { HomeScreen } from "../screens/home/HomeScreen";
import { MatchListScreen } from "../screens/match/MatchListScreen";
import { ThemesScreen } from "../screens/themes/ThemesScreen";

const Tabs = createBottomTabNavigator<TabRoutes>();

export function MainTabs(): ReactNode {
	const { isTwoColumn } = useLayout();
	return (
		<Tabs.Navigator
			tabBar={(props) => <NavigationBar {...props} />}
			screenOptions={{
				title: "Kazoo",
				headerShown: false,
				tabBarPosition: isTwoColumn ? "left" : "bottom",
			}}
		>
			<Tabs.Screen name="Home" component={HomeScreen} />
			<Tabs.Screen name="Matches" component={MatchListScreen} />
			<Tabs.Screen name="Themes" component={ThemesScreen} />
			<Tabs.Screen name="History" component={HistoryTabScreen} />
		</Tabs.Navigator>
	);
}
