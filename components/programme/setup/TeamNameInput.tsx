import type { ReactNode } from "react";
import { TextInput } from "react-native";
import { getSelectionColours } from "@/components/form/selection-colours";
import { CONTROL_HEIGHT, DISPLAY_SIZE, FONT_FAMILY } from "@/theme/tokens";

/** The longest name that fits on a phone in each size. */
const MAX_NAME_LENGTH = { md: 15, sm: 22 };

function getFontSize({ length }: string): number {
	if (length <= MAX_NAME_LENGTH.md) return DISPLAY_SIZE.md;
	return length <= MAX_NAME_LENGTH.sm ? DISPLAY_SIZE.sm : DISPLAY_SIZE.xs;
}

interface TeamNameInputProps {
	label: string;
	name: string;
	error: string | undefined;
	textColour: string;
	onChange: (name: string) => void;
}

/** A team's name, edited in place on the team's colour. */
export function TeamNameInput({
	label,
	name,
	error,
	textColour,
	onChange,
}: TeamNameInputProps): ReactNode {
	const fontSize = getFontSize(name);
	return (
		<TextInput
			aria-label={label}
			accessibilityHint={error}
			placeholder={label}
			placeholderTextColor={`${textColour}B3`}
			{...getSelectionColours(textColour)}
			value={name}
			onChangeText={onChange}
			autoCapitalize="words"
			autoCorrect={false}
			returnKeyType="done"
			selectTextOnFocus
			maxFontSizeMultiplier={DISPLAY_SIZE.lg / fontSize}
			style={{
				flex: 1,
				minWidth: 0,
				minHeight: CONTROL_HEIGHT.main,
				padding: 0,
				fontFamily: FONT_FAMILY.display,
				fontSize,
				color: textColour,
			}}
		/>
	);
}
