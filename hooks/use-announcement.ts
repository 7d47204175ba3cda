import { useEffect } from "react";
import { useServices } from "@/contexts/services-context";

/** Has the screen reader speak `text` each time it changes. null announces nothing. */
export function useAnnouncement(text: string | null): void {
	const { appHost } = useServices();
	useEffect(() => {
		if (text) appHost.announceText(text);
	}, [text, appHost]);
}
