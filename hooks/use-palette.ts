import { useContext } from "react";
import { PaletteContext } from "@/contexts/palette-context";
import type { Palette } from "@/theme/palettes";

export function usePalette(): Palette {
	return useContext(PaletteContext);
}
