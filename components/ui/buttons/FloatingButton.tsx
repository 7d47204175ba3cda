import type { ReactNode } from "react";
import type { IconName } from "@/theme/font-assets";
import { CARD_COLOURS } from "@/theme/palettes";
import { CONTROL_HEIGHT, CORNER, SPACING } from "@/theme/tokens";
import { ActionButton } from "./ActionButton";

/** The bottom padding that lets a list's last row scroll above the button. */
export const FLOATING_BUTTON_INSET = CONTROL_HEIGHT.main + 2 * SPACING.lg;

interface FloatingButtonProps {
	icon: IconName;
	label: string;
	onPress: () => void;
}

/** The main action of a list, over its bottom right corner. The screen needs inline notices. */
export function FloatingButton(buttonProps: FloatingButtonProps): ReactNode {
	return (
		<ActionButton
			{...buttonProps}
			variant="filled"
			style={{
				position: "absolute",
				right: 0,
				bottom: SPACING.lg,
				borderRadius: CORNER.lg,
				boxShadow: CARD_COLOURS.shadow,
			}}
		/>
	);
}
