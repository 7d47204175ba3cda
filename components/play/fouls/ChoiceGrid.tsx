import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { CONTROL_HEIGHT, SPACING } from "@/theme/tokens";

interface ChoiceGridProps {
	columnCount: number;
	/** Adds empty rows, to align the grid with a longer one. */
	minRowCount?: number;
	/** Each needs a key. */
	cells: ReactElement[];
}

function listIndexes(count: number): number[] {
	return Array.from({ length: count }, (_value, index) => index);
}

/** Cells of equal width. A row is as tall as its tallest cell, and the rows share any free height. */
export function ChoiceGrid({ columnCount, minRowCount = 0, cells }: ChoiceGridProps): ReactNode {
	const rowCount = Math.max(minRowCount, Math.ceil(cells.length / columnCount));
	return (
		<View style={{ flexGrow: rowCount, gap: SPACING.xs }}>
			{listIndexes(rowCount).map((rowIndex) => (
				<View
					key={rowIndex}
					style={{
						flexGrow: 1,
						minHeight: CONTROL_HEIGHT.regular,
						flexDirection: "row",
						gap: SPACING.xs,
					}}
				>
					{listIndexes(columnCount).map((columnIndex) => (
						<View key={columnIndex} style={{ flex: 1 }}>
							{cells[rowIndex * columnCount + columnIndex]}
						</View>
					))}
				</View>
			))}
		</View>
	);
}
