import type { ReactNode } from "react";
import { AppText } from "@/components/ui/AppText";
import { usePalette } from "@/hooks/use-palette";
import { SPACING } from "@/theme/tokens";

interface FieldMessageProps {
	hint?: string;
	/** Takes the place of the hint. */
	error?: string;
}

/** The line under a field. Unlike Paper's HelperText, it follows the system text size fully. */
export function FieldMessage({ hint, error }: FieldMessageProps): ReactNode {
	const palette = usePalette();
	if (!error && !hint) return null;
	return (
		<AppText
			variant="bodyMedium"
			colour={error ? palette.error : palette.mutedText}
			style={{ paddingHorizontal: SPACING.lg }}
		>
			{error ?? hint}
		</AppText>
	);
}
