import { useTheme } from "react-native-paper";
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from "@/theme/palettes";

export function usePalette(): Palette {
	return useTheme().dark ? DARK_PALETTE : LIGHT_PALETTE;
}
