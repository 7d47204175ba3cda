import type { IconName } from "@/theme/font-assets";

/** What a button shows and does, whichever kind of button renders it. */
export interface ButtonAction {
	label: string;
	icon: IconName;
	onPress: () => void;
}
