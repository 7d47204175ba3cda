import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactNode } from "react";
import type { IconName } from "@/theme/font-assets";
import { ICON_SIZE } from "@/theme/tokens";

interface AppIconProps {
	name: IconName;
	colour: string;
	size?: number;
}

/** A decorative icon: the text beside it, or the label of its control, carries the meaning. */
export function AppIcon({ name, colour, size }: AppIconProps): ReactNode {
	return (
		<MaterialCommunityIcons aria-hidden name={name} color={colour} size={size ?? ICON_SIZE.md} />
	);
}
