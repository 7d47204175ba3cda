import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { SPACING } from "@/theme/tokens";

interface ChoiceGridProps {
	columnCount: number;
	/** Each needs a key. */
	cells: ReactElement[];
}

function listIndexes(count: number): number[] {
	return Array.from({ length: count }, (_value, index) => index);
}

/** Cells of equal width. A row is as tall as its tallest cell. */
export function ChoiceGrid({ columnCount, cells }: ChoiceGridProps): ReactNode {
	return (
		<View style={{ gap: SPACING.xs }}>
			{listIndexes(Math.ceil(cells.length / columnCount)).map((rowIndex) => (
				<View key={rowIndex} style={{ flexDirection: "row", gap: SPACING.xs }}>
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
