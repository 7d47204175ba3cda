import { useFonts } from "expo-font";
import { type ReactNode, useEffect, useState } from "react";
import { useServices } from "@/contexts/services-context";
import { DEFAULT_SETTINGS } from "@/models/settings";
import type { LoadResult } from "@/services/repository";
import { FONT_ASSETS } from "@/theme/font-assets";
import { AppearanceProvider } from "./AppearanceProvider";
import { LoadedApp } from "./LoadedApp";
import { StorageProblemScreen } from "./screens/launch/StorageProblemScreen";
import { StorageUnavailableScreen } from "./screens/launch/StorageUnavailableScreen";

/**
 * Reads the fonts and the stored data behind the splash screen. The store is created only after
 * the user has seen any storage problem, so nothing is overwritten before they choose.
 */
export function AppLoader(): ReactNode {
	const services = useServices();
	const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
	const [loadState, setLoadState] = useState<LoadResult | "pending" | "rejected">("pending");
	const retryLoad = (): void => setLoadState("pending");

	useEffect(() => {
		if (loadState === "pending")
			services.repository.loadData().then(setLoadState, () => setLoadState("rejected"));
	}, [loadState, services]);

	if (loadState === "pending" || !(areFontsLoaded || fontError)) return null;
	if (loadState === "rejected") {
		return (
			<AppearanceProvider settings={DEFAULT_SETTINGS}>
				<StorageUnavailableScreen onRetry={retryLoad} />
			</AppearanceProvider>
		);
	}
	if (loadState.problems.length > 0) {
		return (
			<AppearanceProvider settings={loadState.data.settings}>
				<StorageProblemScreen
					problems={loadState.problems}
					onRetry={retryLoad}
					onContinue={() => setLoadState({ data: loadState.data, problems: [] })}
				/>
			</AppearanceProvider>
		);
	}
	return <LoadedApp data={loadState.data} />;
}
