import type { ReactNode } from "react";
import { AppIcon } from "@/components/ui/AppIcon";
import { usePalette } from "@/hooks/use-palette";
import type { IconName } from "@/theme/font-assets";
import { CORNER } from "@/theme/tokens";
import { Touchable } from "./Touchable";

interface IconButtonProps {
	icon: IconName;
	/** The accessible name. */
	label: string;
	onPress: () => void;
	onLongPress?: () => void;
	onPressOut?: () => void;
	colour?: string;
	isFilled?: boolean;
	isDisabled?: boolean;
}

export function IconButton({
	icon,
	label,
	colour,
	isFilled,
	isDisabled,
	...pressHandlers
}: IconButtonProps): ReactNode {
	const palette = usePalette();
	return (
		<Touchable
			aria-label={label}
			{...pressHandlers}
			disabled={isDisabled}
			style={[{ borderRadius: CORNER.pill }, isFilled && { backgroundColor: palette.raisedHigh }]}
		>
			<AppIcon name={icon} colour={colour ?? palette.text} />
		</Touchable>
	);
}
