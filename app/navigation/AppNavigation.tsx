import {
	DarkTheme,
	DefaultTheme,
	type InitialState,
	NavigationContainer,
	useNavigationContainerRef,
} from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTheme } from "react-native-paper";
import { useAppState, useAppStore } from "@/contexts/store-context";
import { useKeepAwake } from "@/hooks/use-keep-awake";
import type { AppState } from "@/store/app-store";
import { selectActiveCountdown, selectTimedMatch } from "@/store/timer/active-countdown";
import { RootStack } from "./RootStack";
import type { StackRoutes } from "./routes";
import { useReceivedFiles } from "./use-received-files";

/** Returns the routes of the audience view that was open, else of the active countdown. */
function listRestoredRoutes(state: AppState): InitialState["routes"] {
	const { audienceSubjectId } = state.settings;
	const audienceMatch =
		audienceSubjectId === null ? undefined : state.matchesById[audienceSubjectId];
	const match = audienceMatch ?? selectTimedMatch(state);
	if (match) {
		const names = audienceMatch ? ["Match", "MatchAudience"] : ["Match"];
		return names.map((name) => ({ name, params: { matchId: match.id } }));
	}
	if (!state.quickRun) return [];
	const names = state.quickRun.id === audienceSubjectId ? ["Timer", "TimerAudience"] : ["Timer"];
	return names.map((name) => ({ name }));
}

function getInitialState(state: AppState): InitialState {
	return { routes: [{ name: "Tabs" }, ...listRestoredRoutes(state)] };
}

const RESTORE_STATE: InitialState = { routes: [{ name: "Tabs" }, { name: "Restore" }] };

export function AppNavigation({ opensRestore }: { opensRestore: boolean }): ReactNode {
	const store = useAppStore();
	const [initialState] = useState(() =>
		opensRestore ? RESTORE_STATE : getInitialState(store.getState()),
	);
	const navigationRef = useNavigationContainerRef<StackRoutes>();
	useReceivedFiles(navigationRef);
	useKeepAwake(useAppState((state) => selectActiveCountdown(state) !== null));

	const paperTheme = useTheme();
	const baseTheme = paperTheme.dark ? DarkTheme : DefaultTheme;
	const navigationTheme = {
		...baseTheme,
		colors: { ...baseTheme.colors, background: paperTheme.colors.background },
	};

	return (
		<NavigationContainer ref={navigationRef} theme={navigationTheme} initialState={initialState}>
			<RootStack />
		</NavigationContainer>
	);
}
