import { createContext } from "react";
import { LIGHT_PALETTE, type Palette } from "@/theme/palettes";

/** A screen recolours its background and its controls by providing another palette. */
export const PaletteContext = createContext<Palette>(LIGHT_PALETTE);
