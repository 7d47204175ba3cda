import type { ReactNode } from "react";
import { usePalette } from "@/hooks/use-palette";
import type { IconName } from "@/theme/font-assets";
import { CORNER } from "@/theme/tokens";
import { AppIcon } from "./AppIcon";
import { Touchable } from "./Touchable";

interface IconActionProps {
	icon: IconName;
	/** The accessible name. */
	label: string;
	onPress: () => void;
	colour?: string;
	isFilled?: boolean;
	isDisabled?: boolean;
}

export function IconAction({
	icon,
	label,
	onPress,
	colour,
	isFilled,
	isDisabled,
}: IconActionProps): ReactNode {
	const palette = usePalette();
	return (
		<Touchable
			aria-label={label}
			onPress={onPress}
			disabled={isDisabled}
			style={[{ borderRadius: CORNER.pill }, isFilled && { backgroundColor: palette.raisedHigh }]}
		>
			<AppIcon name={icon} colour={colour ?? palette.text} />
		</Touchable>
	);
}
