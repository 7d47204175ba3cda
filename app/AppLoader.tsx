import { useFonts } from "expo-font";
import { type ReactNode, useEffect, useState } from "react";
import { DEFAULT_SETTINGS } from "@/models/settings";
import type { LoadResult } from "@/services/repository";
import type { Services } from "@/services/services";
import { FONT_ASSETS } from "@/theme/font-assets";
import { AppearanceProvider } from "./AppearanceProvider";
import { LoadedApp } from "./LoadedApp";
import { StorageProblemScreen } from "./screens/launch/StorageProblemScreen";
import { StorageUnavailableScreen } from "./screens/launch/StorageUnavailableScreen";

/**
 * Reads the fonts and the stored data behind the splash screen. The store is created only after
 * the user has seen any storage problem, so nothing is overwritten before they choose.
 */
export function AppLoader({ services }: { services: Services }): ReactNode {
	const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
	const [load, setLoad] = useState<LoadResult | "pending" | "rejected">("pending");
	const retryLoad = (): void => setLoad("pending");

	useEffect(() => {
		if (load === "pending") services.repository.loadData().then(setLoad, () => setLoad("rejected"));
	}, [load, services]);

	if (load === "pending" || !(areFontsLoaded || fontError)) return null;
	if (load === "rejected") {
		return (
			<AppearanceProvider appHost={services.appHost} settings={DEFAULT_SETTINGS}>
				<StorageUnavailableScreen onRetry={retryLoad} />
			</AppearanceProvider>
		);
	}
	if (load.problems.length > 0) {
		return (
			<AppearanceProvider appHost={services.appHost} settings={load.data.settings}>
				<StorageProblemScreen
					problems={load.problems}
					onRetry={retryLoad}
					onContinue={() => setLoad({ data: load.data, problems: [] })}
				/>
			</AppearanceProvider>
		);
	}
	return <LoadedApp data={load.data} services={services} />;
}
