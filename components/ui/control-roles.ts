import { Platform } from "react-native";

// iOS has no trait for "menuitem", and would announce the control as plain text.
export const MENU_ITEM_ROLE = Platform.OS === "ios" ? "button" : "menuitem";
