import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ServicesContext } from "@/contexts/services-context";
import type { Services } from "@/services/services";
import { AppLoader } from "./AppLoader";
import { ErrorBoundary } from "./ErrorBoundary";

export function App({ services }: { services: Services }): ReactNode {
	return (
		<GestureHandlerRootView>
			<SafeAreaProvider>
				<KeyboardProvider>
					<ServicesContext value={services}>
						<ErrorBoundary>
							<AppLoader />
						</ErrorBoundary>
					</ServicesContext>
				</KeyboardProvider>
			</SafeAreaProvider>
		</GestureHandlerRootView>
	);
}
