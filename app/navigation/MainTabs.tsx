import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import type { TabRoutes } from "@/app/navigation/routes";
import { MatchListScreen } from "@/app/screens/programme/MatchListScreen";
import { HistoryScreen } from "@/app/screens/results/HistoryScreen";
import { NavigationBar } from "@/components/layout/NavigationBar";
import { useLayout } from "@/hooks/use-layout";
import { HomeScreen } from "../screens/home/HomeScreen";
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
			<Tabs.Screen name="History" component={HistoryScreen} />
		</Tabs.Navigator>
	);
}
