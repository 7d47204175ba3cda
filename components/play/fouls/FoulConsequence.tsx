import type { ReactNode } from "react";
import { AppText } from "@/components/ui/text/AppText";
import { useAnnouncement } from "@/hooks/use-announcement";

/** The line above the foul form's button. */
export function FoulConsequence({ text }: { text: string }): ReactNode {
	useAnnouncement(text);
	return (
		<AppText variant="labelLarge" isCentred>
			{text}
		</AppText>
	);
}
