import { useEffect } from "react";
import { useServices } from "@/contexts/services-context";

/** Announces `text` to the screen reader each time it changes. null announces nothing. */
export function useAnnouncement(text: string | null): void {
	const { appHost } = useServices();
	useEffect(() => {
		if (text) appHost.announceText(text);
	}, [text, appHost]);
}
