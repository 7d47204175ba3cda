import type { ReactNode } from "react";
import { Touchable } from "@/components/ui/buttons/Touchable";
import { Row } from "@/components/ui/Row";
import { AppText } from "@/components/ui/text/AppText";
import { useHasLargeText } from "@/hooks/use-has-large-text";
import { useLayout } from "@/hooks/use-layout";
import { usePalette } from "@/hooks/use-palette";
import { CORNER, SPACING, STROKE } from "@/theme/tokens";

/** A longer label would wrap in an equal share of the width. */
const MAX_LABEL_LENGTH = 12;

interface SegmentedControlProps<Value extends string> {
	/** The accessible name of the group. */
	label: string;
	options: readonly Value[];
	value: Value;
	formatOption: (option: Value) => string;
	onChange: (value: Value) => void;
}

/**
 * Unlike Paper's SegmentedButtons, its segments are thumb-sized and wrap their labels.
 * An outline marks the selection, as on a ChoiceChip, so the segments keep their widths.
 */
export function SegmentedControl<Value extends string>({
	label,
	options,
	value,
	formatOption,
	onChange,
}: SegmentedControlProps<Value>): ReactNode {
	const palette = usePalette();
	const hasLargeText = useHasLargeText();
	const { isNarrow } = useLayout();
	const hasLongLabel = options.some((option) => formatOption(option).length > MAX_LABEL_LENGTH);
	const hasEqualWidths = !isNarrow && !hasLargeText && !hasLongLabel;
	return (
		<Row
			role="radiogroup"
			aria-label={label}
			isWrapping={hasLargeText}
			style={{
				gap: 0,
				alignItems: "stretch",
				borderRadius: CORNER.xl,
				backgroundColor: palette.raised,
			}}
		>
			{options.map((option) => {
				const isSelected = option === value;
				const colour = isSelected ? palette.onPrimaryContainer : palette.text;
				return (
					<Touchable
						key={option}
						role="radio"
						aria-label={formatOption(option)}
						aria-checked={isSelected}
						onPress={() => onChange(option)}
						style={{
							flexGrow: 1,
							flexShrink: 1,
							flexBasis: hasEqualWidths ? 0 : "auto",
							backgroundColor: isSelected ? palette.primaryContainer : "transparent",
							borderRadius: CORNER.xl,
							borderWidth: STROKE.selection,
							borderColor: isSelected ? palette.primary : "transparent",
							paddingHorizontal: SPACING.sm,
						}}
					>
						<AppText variant="labelLarge" colour={colour} isCentred style={{ flexShrink: 1 }}>
							{formatOption(option)}
						</AppText>
					</Touchable>
				);
			})}
		</Row>
	);
}
