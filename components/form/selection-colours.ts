import { Platform, type TextInputProps } from "react-native";

/** Returns the props that draw the cursor and the selection of a TextInput in `colour`, a #RRGGBB value. */
export function getSelectionColours(colour: string): TextInputProps {
	// iOS lightens the highlight itself. Android draws it as given, and an opaque one hides the text.
	if (Platform.OS !== "android") return { selectionColor: colour };
	return { selectionColor: `${colour}66`, cursorColor: colour, selectionHandleColor: colour };
}
