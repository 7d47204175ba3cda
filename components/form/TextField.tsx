import { type ReactNode, type RefObject, useState } from "react";
import {
	StyleSheet,
	TextInput,
	type TextInputInstance,
	type TextInputProps,
	View,
} from "react-native";
import { AppText } from "@/components/ui/text/AppText";
import { usePalette } from "@/hooks/use-palette";
import { CONTROL_HEIGHT, CORNER, FONT_FAMILY, SPACING, STROKE } from "@/theme/tokens";
import { TYPE_SCALE } from "@/theme/type-scale";
import { FieldMessage } from "./FieldMessage";
import { getSelectionColours } from "./selection-colours";

export type TextFieldRef = RefObject<TextInputInstance | null>;

const PARAGRAPH_PROPS = {
	multiline: true,
	returnKeyType: "done",
	submitBehavior: "blurAndSubmit",
} as const;
const HORIZONTAL_PADDING = SPACING.md - STROKE.selection;
const LABEL_HEIGHT = SPACING.xs + TYPE_SCALE.bodySmall.lineHeight;

const styles = StyleSheet.create({
	box: { borderRadius: CORNER.md, borderWidth: STROKE.selection },
	// The input extends under the label, so that the whole box is its touch target.
	label: {
		zIndex: 1,
		pointerEvents: "none",
		marginHorizontal: HORIZONTAL_PADDING,
		marginBottom: -LABEL_HEIGHT,
		paddingTop: SPACING.xs,
	},
	input: {
		minHeight: CONTROL_HEIGHT.main - 2 * STROKE.selection,
		paddingHorizontal: HORIZONTAL_PADDING,
		paddingTop: LABEL_HEIGHT,
		paddingBottom: SPACING.xs,
		fontFamily: FONT_FAMILY.semibold,
		fontSize: TYPE_SCALE.bodyLarge.fontSize,
	},
	withoutLabel: { paddingTop: SPACING.xs, fontFamily: FONT_FAMILY.regular },
	multiline: {
		minHeight: 96,
		maxHeight: 240,
		paddingTop: LABEL_HEIGHT + SPACING.xs,
		fontFamily: FONT_FAMILY.regular,
		textAlignVertical: "top",
	},
});

interface TextFieldProps extends Omit<TextInputProps, "onFocus" | "onBlur"> {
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
	style,
	...inputProps
}: TextFieldProps): ReactNode {
	const palette = usePalette();
	const [isFocused, setIsFocused] = useState(false);
	const backgroundColor = isOnRaisedSurface ? palette.background : palette.raised;
	const focusColour = isFocused ? palette.primary : undefined;
	const stateColour = error ? palette.error : focusColour;
	const isMultiline = isParagraph || inputProps.multiline;
	const hasLabelAsPlaceholder = inputProps.value === "" && !isFocused && !isMultiline;
	const focusNextField = (): void => nextRef?.current?.focus();

	return (
		<View style={{ gap: SPACING.xs }}>
			<View style={[styles.box, { backgroundColor, borderColor: stateColour ?? backgroundColor }]}>
				{!hasLabelAsPlaceholder && (
					<View aria-hidden style={[styles.label, { backgroundColor }]}>
						<AppText variant="bodySmall" colour={stateColour ?? palette.mutedText}>
							{label}
						</AppText>
					</View>
				)}
				<TextInput
					aria-label={label}
					accessibilityHint={error ?? hint}
					placeholder={hasLabelAsPlaceholder ? label : undefined}
					placeholderTextColor={palette.mutedText}
					{...getSelectionColours(palette.primary)}
					{...(isParagraph && PARAGRAPH_PROPS)}
					{...(nextRef && {
						returnKeyType: "next",
						submitBehavior: "submit",
						onSubmitEditing: focusNextField,
					})}
					{...inputProps}
					onFocus={() => setIsFocused(true)}
					onBlur={() => setIsFocused(false)}
					style={[
						styles.input,
						isMultiline && styles.multiline,
						hasLabelAsPlaceholder && styles.withoutLabel,
						{ color: palette.text },
						style,
					]}
				/>
			</View>
			<FieldMessage hint={hint} error={error} />
		</View>
	);
}
