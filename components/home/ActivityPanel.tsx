import type { ReactNode } from "react";
import { Panel } from "@/components/ui/Panel";
import { SectionHeader } from "@/components/ui/SectionHeader";

interface ActivityPanelProps {
	title: string;
	details?: string;
	/** Grows into the free height of its column. */
	isFlexible?: boolean;
	children: ReactNode;
}

export function ActivityPanel({
	title,
	details,
	isFlexible,
	children,
}: ActivityPanelProps): ReactNode {
	return (
		<Panel style={{ flexGrow: isFlexible ? 1 : 0 }}>
			<SectionHeader title={title} details={details} isPanelTitle />
			{children}
		</Panel>
	);
}
