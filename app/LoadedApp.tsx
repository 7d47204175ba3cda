import { type ReactNode, useLayoutEffect, useState } from "react";
import { useStore } from "zustand";
import { PressGuardProvider } from "@/components/layout/PressGuardProvider";
import { SheetProvider } from "@/components/sheets/SheetProvider";
import { StoreContext } from "@/contexts/store-context";
import type { StoredData } from "@/models/stored-data";
import type { Services } from "@/services/services";
import { createAppStore } from "@/store/app-store";
import { startStore } from "@/store/start-store";
import { AppearanceProvider } from "./AppearanceProvider";
import { AppNavigation } from "./navigation/AppNavigation";

export function LoadedApp({ data, services }: { data: StoredData; services: Services }): ReactNode {
	const [store] = useState(() => createAppStore(data, services));
	const settings = useStore(store, (state) => state.settings);

	useLayoutEffect(() => startStore(store), [store]);

	return (
		<StoreContext value={store}>
			<AppearanceProvider appHost={services.appHost} settings={settings}>
				<PressGuardProvider>
					<SheetProvider>
						<AppNavigation />
					</SheetProvider>
				</PressGuardProvider>
			</AppearanceProvider>
		</StoreContext>
	);
}
