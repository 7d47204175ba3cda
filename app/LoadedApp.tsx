import { type ReactNode, useLayoutEffect, useState } from "react";
import { useStore } from "zustand";
import { SheetProvider } from "@/components/layout/sheets/SheetProvider";
import { useServices } from "@/contexts/services-context";
import { StoreContext } from "@/contexts/store-context";
import type { StoredData } from "@/models/stored-data";
import { createAppStore } from "@/store/app-store";
import { startStore } from "@/store/start-store";
import { AppearanceProvider } from "./AppearanceProvider";
import { AppNavigation } from "./navigation/AppNavigation";

interface LoadedAppProps {
	data: StoredData;
	/** Starts on the Restore screen. */
	opensRestore: boolean;
}

export function LoadedApp({ data, opensRestore }: LoadedAppProps): ReactNode {
	const services = useServices();
	const [store] = useState(() => createAppStore(data, services));
	const settings = useStore(store, (state) => state.settings);

	useLayoutEffect(() => startStore(store), [store]);

	return (
		<StoreContext value={store}>
			<AppearanceProvider settings={settings}>
				<SheetProvider>
					<AppNavigation opensRestore={opensRestore} />
				</SheetProvider>
			</AppearanceProvider>
		</StoreContext>
	);
}
