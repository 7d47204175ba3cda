import type { ReactNode, RefObject } from "react";
import { type TextInputInstance, View } from "react-native";
import { TextInput, type TextInputProps } from "react-native-paper";
import { CORNER, SPACING } from "@/theme/tokens";
import { FieldMessage } from "./FieldMessage";

export type TextFieldRef = RefObject<TextInputInstance | null>;

const PARAGRAPH_PROPS = {
	multiline: true,
	returnKeyType: "done",
	submitBehavior: "blurAndSubmit",
} as const;
const MULTILINE_HEIGHT = { minHeight: 96, maxHeight: 240 };

interface TextFieldProps extends Omit<TextInputProps, "error" | "label" | "ref"> {
	label: string;
	hint?: string;
	error?: string;
	/** Wraps over several lines, while the return key still ends the input. */
	isParagraph?: boolean;
	ref?: TextFieldRef;
	/** The field that the return key moves to. */
	nextRef?: TextFieldRef;
}

export function TextField({
	label,
	hint,
	error,
	isParagraph,
	nextRef,
	...inputProps
}: TextFieldProps): ReactNode {
	const focusNextField = (): void => nextRef?.current?.focus();
	return (
		<View style={{ gap: SPACING.xs }}>
			<TextInput
				mode="outlined"
				label={label}
				aria-label={label}
				accessibilityHint={error ?? hint}
				error={error !== undefined}
				outlineStyle={{ borderRadius: CORNER.md }}
				contentStyle={(isParagraph || inputProps.multiline) && MULTILINE_HEIGHT}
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
