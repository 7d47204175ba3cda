import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import type { Services } from "@/services/services";
import { AppLoader } from "./AppLoader";
import { ErrorBoundary } from "./ErrorBoundary";

export function App({ services }: { services: Services }): ReactNode {
	return (
		<GestureHandlerRootView>
			<SafeAreaProvider>
				<ErrorBoundary appHost={services.appHost}>
					<AppLoader services={services} />
				</ErrorBoundary>
			</SafeAreaProvider>
		</GestureHandlerRootView>
	);
}
