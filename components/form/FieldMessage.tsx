import type { ReactNode } from "react";
import { HelperText } from "react-native-paper";
import { SPACING } from "@/theme/tokens";
import { TYPE_SCALE } from "@/theme/type-scale";

interface FieldMessageProps {
	hint?: string;
	/** Replaces the hint. */
	error?: string;
}

/** The line under a field. */
export function FieldMessage({ hint, error }: FieldMessageProps): ReactNode {
	if (!error && !hint) return null;
	return (
		<HelperText
			type={error ? "error" : "info"}
			// 0 removes Paper's limit of 1.5.
			maxFontSizeMultiplier={0}
			style={[TYPE_SCALE.bodyMedium, { paddingHorizontal: SPACING.md, paddingVertical: 0 }]}
		>
			{error ?? hint}
		</HelperText>
	);
}
