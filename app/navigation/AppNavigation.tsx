import {
	DarkTheme,
	DefaultTheme,
	type InitialState,
	NavigationContainer,
} from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTheme } from "react-native-paper";
import { useAppState, useAppStore } from "@/contexts/store-context";
import { useKeepAwake } from "@/hooks/use-keep-awake";
import type { AppState } from "@/store/app-store";
import { selectActiveCountdown, selectTimedMatch } from "@/store/timer/active-countdown";
import { RootStack } from "./RootStack";

/** An app that was killed during a countdown opens on that countdown. */
function getInitialState(state: AppState): InitialState | undefined {
	const match = selectTimedMatch(state);
	if (match)
		return { routes: [{ name: "Tabs" }, { name: "Match", params: { matchId: match.id } }] };
	return state.quickRun ? { routes: [{ name: "Tabs" }, { name: "Timer" }] } : undefined;
}

const RESTORE_STATE: InitialState = { routes: [{ name: "Tabs" }, { name: "Restore" }] };

export function AppNavigation({ opensRestore }: { opensRestore: boolean }): ReactNode {
	const store = useAppStore();
	const [initialState] = useState(() =>
		opensRestore ? RESTORE_STATE : getInitialState(store.getState()),
	);
	useKeepAwake(useAppState((state) => selectActiveCountdown(state) !== null));

	const paperTheme = useTheme();
	const baseTheme = paperTheme.dark ? DarkTheme : DefaultTheme;
	const navigationTheme = {
		...baseTheme,
		colors: { ...baseTheme.colors, background: paperTheme.colors.background },
	};

	return (
		<NavigationContainer theme={navigationTheme} initialState={initialState}>
			<RootStack />
		</NavigationContainer>
	);
}
