import { type ReactNode, type RefObject, useState } from "react";
import { StyleSheet, type TextInputInstance, View } from "react-native";
import { TextInput, type TextInputProps } from "react-native-paper";
import { usePalette } from "@/hooks/use-palette";
import { CORNER, FONT_FAMILY, SPACING, STROKE } from "@/theme/tokens";
import { FieldMessage } from "./FieldMessage";

export type TextFieldRef = RefObject<TextInputInstance | null>;

const PARAGRAPH_PROPS = {
	multiline: true,
	returnKeyType: "done",
	submitBehavior: "blurAndSubmit",
} as const;

const styles = StyleSheet.create({
	box: {
		paddingHorizontal: SPACING.md - STROKE.selection,
		borderWidth: STROKE.selection,
		borderRadius: CORNER.md,
		// Paper sets the top corners separately.
		borderTopLeftRadius: CORNER.md,
		borderTopRightRadius: CORNER.md,
	},
	underline: { display: "none" },
	singleLine: { fontFamily: FONT_FAMILY.semibold },
	multiline: { minHeight: 96, maxHeight: 240, paddingBottom: SPACING.sm },
});

interface TextFieldProps
	extends Omit<TextInputProps, "error" | "label" | "ref" | "style" | "onFocus" | "onBlur"> {
	/** With a `placeholder`, only the accessible name: Paper hides a placeholder behind a label. */
	label: string;
	hint?: string;
	error?: string;
	/** Wraps over several lines, while the return key still ends the input. */
	isParagraph?: boolean;
	/** Takes the page's colour, since its usual tint is that of a raised surface. */
	isOnRaisedSurface?: boolean;
	ref?: TextFieldRef;
	/** The field that the return key moves to. */
	nextRef?: TextFieldRef;
}

/** A tinted input with its label inside. An outline marks the focus or an error. */
export function TextField({
	label,
	hint,
	error,
	isParagraph,
	isOnRaisedSurface,
	nextRef,
	contentStyle,
	...inputProps
}: TextFieldProps): ReactNode {
	const palette = usePalette();
	const [isFocused, setIsFocused] = useState(false);
	const backgroundColor = isOnRaisedSurface ? palette.background : palette.raised;
	const validColour = isFocused ? palette.primary : backgroundColor;
	const isMultiline = isParagraph || inputProps.multiline;
	const focusNextField = (): void => nextRef?.current?.focus();

	return (
		<View style={{ gap: SPACING.xs }}>
			<TextInput
				dense
				label={inputProps.placeholder ? undefined : label}
				aria-label={label}
				accessibilityHint={error ?? hint}
				error={error !== undefined}
				onFocus={() => setIsFocused(true)}
				onBlur={() => setIsFocused(false)}
				style={[styles.box, { backgroundColor, borderColor: error ? palette.error : validColour }]}
				underlineStyle={styles.underline}
				contentStyle={[isMultiline ? styles.multiline : styles.singleLine, contentStyle]}
				{...(isParagraph && PARAGRAPH_PROPS)}
				{...(nextRef && {
					returnKeyType: "next",
					submitBehavior: "submit",
					onSubmitEditing: focusNextField,
				})}
				{...inputProps}
			/>
			<FieldMessage hint={hint} error={error} />
		</View>
	);
}
