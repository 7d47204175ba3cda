import { useIsFocused } from "@react-navigation/native";
import { use } from "react";
import { ScreenHiddenContext } from "@/contexts/screen-hidden-context";

/** Returns false while another route covers the screen, or another screen of its route replaces it. */
export function useIsScreenVisible(): boolean {
	const isHidden = use(ScreenHiddenContext);
	return useIsFocused() && !isHidden;
}
