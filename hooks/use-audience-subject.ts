import { useEffect } from "react";
import { useAppStore } from "@/contexts/store-context";
import { updateSettings } from "@/store/settings/settings-actions";
import { useAppNavigation } from "./use-app-navigation";

/** Stores `subjectId` until the user leaves the audience view, so that a restart reopens it. */
export function useAudienceSubject(subjectId: string): void {
	const store = useAppStore();
	const navigation = useAppNavigation();

	useEffect(() => {
		updateSettings(store, { audienceSubjectId: subjectId });
		// Not on unmount, which also happens when Android destroys the activity.
		return navigation.addListener("beforeRemove", (event) => {
			if (!event.defaultPrevented) updateSettings(store, { audienceSubjectId: null });
		});
	}, [store, navigation, subjectId]);
}
