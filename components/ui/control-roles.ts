import { Platform } from "react-native";

// iOS has no trait for these two roles, and would announce their controls as plain text.
export const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";
export const MENU_ITEM_ROLE = Platform.OS === "ios" ? "button" : "menuitem";
