import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";

/** The routes declared in app/navigation/routes.ts. */
type Routes = Pick<ReactNavigation.RootParamList, keyof ReactNavigation.RootParamList>;

export function useAppNavigation(): NativeStackNavigationProp<Routes> {
	return useNavigation<NativeStackNavigationProp<Routes>>();
}
