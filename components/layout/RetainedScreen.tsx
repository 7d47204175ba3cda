import { Activity, type ReactNode } from "react";
import { PressGuard } from "@/components/ui/PressGuard";
import { ScreenHiddenContext } from "@/contexts/screen-hidden-context";

interface RetainedScreenProps {
	/** Another screen of the same route, shown in place of `children` while it is not null. */
	replacement: ReactNode;
	children: ReactNode;
}

/**
 * Keeps a screen mounted while another replaces it, so that its return renders only what changed.
 * While it is hidden, its effects and subscriptions stop.
 */
export function RetainedScreen({ replacement, children }: RetainedScreenProps): ReactNode {
	const isHidden = replacement !== null;
	return (
		<PressGuard contentId={isHidden} style={{ flex: 1 }}>
			<ScreenHiddenContext value={isHidden}>
				<Activity mode={isHidden ? "hidden" : "visible"}>{children}</Activity>
			</ScreenHiddenContext>
			{replacement}
		</PressGuard>
	);
}
