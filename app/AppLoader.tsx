import { useFonts } from "expo-font";
import { type ReactNode, useEffect, useState } from "react";
import { useServices } from "@/contexts/services-context";
import { DEFAULT_SETTINGS } from "@/models/settings";
import type { StoredData } from "@/models/stored-data";
import type { StorageProblem } from "@/services/repository";
import { FONT_ASSETS } from "@/theme/font-assets";
import { AppearanceProvider } from "./AppearanceProvider";
import { LoadedApp } from "./LoadedApp";
import { StorageProblemScreen } from "./screens/launch/StorageProblemScreen";
import { StorageUnavailableScreen } from "./screens/launch/StorageUnavailableScreen";

/** A load repairs each corrupt document, so a later load no longer reports it. */
function mergeProblems(earlier: StorageProblem[], latest: StorageProblem[]): StorageProblem[] {
	const repairedDocuments = earlier.filter(
		({ kind, key }) => kind === "corrupt" && !latest.some((problem) => problem.key === key),
	);
	return [...latest, ...repairedDocuments];
}

/** Reads the fonts and the stored data behind the splash screen, and reports any storage problem. */
export function AppLoader(): ReactNode {
	const { repository } = useServices();
	const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
	const [data, setData] = useState<StoredData | "pending" | "rejected">("pending");
	const [problems, setProblems] = useState<StorageProblem[]>([]);
	const [opensRestore, setOpensRestore] = useState(false);
	const retryLoad = (): void => setData("pending");

	useEffect(() => {
		if (data !== "pending") return;
		repository.loadData().then(
			(result) => {
				setProblems((earlierProblems) => mergeProblems(earlierProblems, result.problems));
				setData(result.data);
			},
			() => setData("rejected"),
		);
	}, [data, repository]);

	if (data === "pending" || !(areFontsLoaded || fontError)) return null;
	if (data === "rejected") {
		return (
			<AppearanceProvider settings={DEFAULT_SETTINGS}>
				<StorageUnavailableScreen onRetry={retryLoad} />
			</AppearanceProvider>
		);
	}
	if (problems.length > 0) {
		return (
			<AppearanceProvider settings={data.settings}>
				<StorageProblemScreen
					problems={problems}
					onRetry={retryLoad}
					onContinue={() => setProblems([])}
					onRestore={() => {
						setOpensRestore(true);
						setProblems([]);
					}}
				/>
			</AppearanceProvider>
		);
	}
	return <LoadedApp data={data} opensRestore={opensRestore} />;
}
