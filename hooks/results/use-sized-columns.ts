import { useWindowDimensions } from "react-native";
import type { StatColumn } from "@/domain/results/season/stat-columns";
import { useLayout } from "@/hooks/use-layout";
import { SPACING } from "@/theme/tokens";

/** Upper estimates, in points. A column has room for at least two digits. */
const CHARACTER_WIDTH = { value: 9.5, label: 7.5 };
const MIN_VALUE_LENGTH = 2;

export interface SizedColumn<Item> extends StatColumn<Item> {
	width: number;
}

/** Gives each column the width of its longest text, so that separately rendered rows line up. */
export function useSizedColumns<Item>(
	columns: StatColumn<Item>[],
	items: readonly Item[],
): SizedColumn<Item>[] {
	const { fontScale } = useWindowDimensions();
	const { isNarrow, isTablet } = useLayout();
	const compactPadding = isNarrow ? SPACING.xs : SPACING.sm;
	const padding = isTablet ? SPACING.xl : compactPadding;
	return columns.map((column) => {
		const valueLengths = items.map((item) => column.formatValue(item).length);
		const textWidth = Math.max(
			Math.max(MIN_VALUE_LENGTH, ...valueLengths) * CHARACTER_WIDTH.value,
			column.shortLabel.length * CHARACTER_WIDTH.label,
		);
		return { ...column, width: textWidth * fontScale + padding };
	});
}
