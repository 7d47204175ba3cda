import type { ReactNode } from "react";
import { AppText } from "@/components/ui/text/AppText";
import { usePalette } from "@/hooks/use-palette";
import { SPACING } from "@/theme/tokens";

interface FieldMessageProps {
	hint?: string;
	/** Replaces the hint. */
	error?: string;
}

/** The line under a field. */
export function FieldMessage({ hint, error }: FieldMessageProps): ReactNode {
	const palette = usePalette();
	if (!error && !hint) return null;
	return (
		<AppText
			variant="bodyMedium"
			colour={error ? palette.error : palette.mutedText}
			style={{ paddingHorizontal: SPACING.md }}
		>
			{error ?? hint}
		</AppText>
	);
}
