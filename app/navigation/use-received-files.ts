import type { NavigationContainerRef } from "@react-navigation/native";
import { useEffect } from "react";
import { useServices } from "@/contexts/services-context";
import { readMatchFile } from "@/store/import-export/match-file-actions";
import type { StackRoutes } from "./routes";

/** Shows each file that another app opens in Kazoo, above the current screen. */
export function useReceivedFiles(navigation: NavigationContainerRef<StackRoutes>): void {
	const { fileReceiver } = useServices();
	useEffect(
		() =>
			fileReceiver.subscribeToFiles(async (file) => {
				navigation.navigate("OpenMatch", { result: await readMatchFile(file) });
			}),
		[fileReceiver, navigation],
	);
}
