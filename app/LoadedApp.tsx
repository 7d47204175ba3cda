import { type ReactNode, useLayoutEffect, useState } from "react";
import { useStore } from "zustand";
import { PressGuardProvider } from "@/components/layout/PressGuardProvider";
import { SheetProvider } from "@/components/sheets/SheetProvider";
import { StoreContext } from "@/contexts/store-context";
import type { StoredData } from "@/models/stored-data";
import type { Services } from "@/services/services";
import { startAlertScheduler } from "@/store/alert-scheduler";
import { createAppStore } from "@/store/app-store";
import { recoverPendingCardBack } from "@/store/card-back-actions";
import { startNoticeExpiry } from "@/store/notices";
import { startPersistence } from "@/store/persistence";
import { AppearanceProvider } from "./AppearanceProvider";
import { AppNavigation } from "./navigation/AppNavigation";

export function LoadedApp({ data, services }: { data: StoredData; services: Services }): ReactNode {
	const [store] = useState(() => createAppStore(data, services));
	const settings = useStore(store, (state) => state.settings);

	// Persistence starts first: the scheduler finishes a countdown that elapsed while the app was closed.
	useLayoutEffect(() => startPersistence(store), [store]);
	useLayoutEffect(() => startAlertScheduler(store), [store]);
	useLayoutEffect(() => startNoticeExpiry(store), [store]);
	useLayoutEffect(() => void recoverPendingCardBack(store), [store]);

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
