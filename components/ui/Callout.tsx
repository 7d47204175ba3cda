import type { ReactNode } from "react";
import { useAnnouncement } from "@/hooks/use-announcement";
import { usePalette } from "@/hooks/use-palette";
import { SPACING } from "@/theme/tokens";
import { AppIcon } from "./AppIcon";
import { ActionButton } from "./buttons/ActionButton";
import { Panel } from "./Panel";
import { Row } from "./Row";
import { AppText } from "./text/AppText";

/** With less width beside the action, the message takes the row and the action goes under it. */
const MIN_MESSAGE_WIDTH = { short: 176, long: 280 };
const MAX_SHORT_LENGTH = 40;

interface CalloutProps {
	severity: "warning" | "error";
	message: string;
	action?: { label: string; onPress: () => void };
}

/** A problem that stays on screen until it is solved, with the action that solves it. */
export function Callout({ severity, message, action }: CalloutProps): ReactNode {
	const palette = usePalette();
	const minWidth = MIN_MESSAGE_WIDTH[message.length > MAX_SHORT_LENGTH ? "long" : "short"];
	useAnnouncement(message);
	return (
		<Panel
			role="alert"
			style={{ backgroundColor: palette[`${severity}Container`], padding: SPACING.xs }}
		>
			<Row isWrapping style={{ justifyContent: "flex-end", gap: 0 }}>
				<Row style={{ flexGrow: 1, flexShrink: 1, flexBasis: minWidth, padding: SPACING.sm }}>
					<AppIcon
						name={severity === "error" ? "alert-circle-outline" : "alert-outline"}
						colour={palette[severity]}
					/>
					<AppText variant="bodyMedium" style={{ flex: 1 }}>
						{message}
					</AppText>
				</Row>
				{action && <ActionButton variant="text" {...action} />}
			</Row>
		</Panel>
	);
}
