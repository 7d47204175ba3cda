import type { ReactNode } from "react";
import { Panel } from "@/components/ui/Panel";
import { Row } from "@/components/ui/Row";
import { AppText } from "@/components/ui/text/AppText";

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
			<Row isWrapping style={{ justifyContent: "space-between", rowGap: 0 }}>
				<AppText role="heading" variant="titleMedium">
					{title}
				</AppText>
				{details !== undefined && (
					<AppText variant="bodyMedium" isMuted>
						{details}
					</AppText>
				)}
			</Row>
			{children}
		</Panel>
	);
}
