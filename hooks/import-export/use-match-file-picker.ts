import { useAppStore } from "@/contexts/store-context";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { pickMatchFile } from "@/store/import-export/match-file-actions";

/** Returns a function that lets the user pick a match file, and then shows what it holds. */
export function useMatchFilePicker(): () => Promise<void> {
	const store = useAppStore();
	const navigation = useAppNavigation();
	return async () => {
		const result = await pickMatchFile(store);
		if (result) navigation.navigate("OpenMatch", { result });
	};
}
