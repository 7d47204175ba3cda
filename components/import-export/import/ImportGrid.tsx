import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { SelectButton } from "@/components/form/SelectButton";
import { AppText } from "@/components/ui/text/AppText";
import { parseText, truncateText } from "@/domain/import-export/import/cells/parse-cells";
import { type ImportKind, listDataRows } from "@/domain/import-export/import/grid/grid";
import {
	assignRole,
	COLUMN_ROLES,
	type ColumnRole,
	type ColumnRoles,
} from "@/domain/import-export/import/table/column-roles";
import type { Table } from "@/domain/import-export/import/table/table";
import { useLayout } from "@/hooks/use-layout";
import { usePalette } from "@/hooks/use-palette";
import { SPACING, STROKE } from "@/theme/tokens";

const SAMPLE_ROW_COUNT = { short: 2, phone: 3, tablet: 6 };
const MAX_CELL_LENGTH = 28;

interface ImportGridProps {
	kind: ImportKind;
	table: Table;
	/** The page margin that the grid scrolls over, so that the screen's edge cuts a column. */
	bleedWidth: number;
	onChangeRoles: (roles: ColumnRoles) => void;
}

function GridCell({
	text,
	isHeader,
	isMuted,
}: {
	text: string;
	isHeader?: boolean;
	isMuted: boolean;
}): ReactNode {
	const palette = usePalette();
	return (
		<View
			style={{
				paddingVertical: SPACING.sm,
				paddingHorizontal: SPACING.md,
				borderTopWidth: STROKE.hairline,
				borderColor: palette.divider,
			}}
		>
			<AppText variant={isHeader ? "labelLarge" : "bodyMedium"} isMuted={isMuted} numberOfLines={1}>
				{/* An empty text has no height, which would misalign the columns. */}
				{truncateText(parseText(text), MAX_CELL_LENGTH) || "\u00a0"}
			</AppText>
		</View>
	);
}

/** The first rows of the table, with a selector for the role of each column. */
export function ImportGrid({ kind, table, bleedWidth, onChangeRoles }: ImportGridProps): ReactNode {
	const { t } = useTranslation();
	const { isShort, isTablet } = useLayout();
	const phoneRowCount = isShort ? SAMPLE_ROW_COUNT.short : SAMPLE_ROW_COUNT.phone;
	const sampleRowCount = isTablet ? SAMPLE_ROW_COUNT.tablet : phoneRowCount;
	// The cells of a single column would repeat the list under the grid.
	const showsCells = table.roles.length > 1;
	const sampleRows = showsCells ? listDataRows(table.rows).slice(0, sampleRowCount) : [];
	const hasHeaders = showsCells && table.headers.some(Boolean);
	const roleOptions = [
		...COLUMN_ROLES[kind].map((role) => ({ value: role, label: t(`import.roles.${role}`) })),
		{ value: null, label: t("import.ignoredColumn") },
	];

	return (
		<ScrollView
			horizontal
			role="toolbar"
			aria-label={t("import.columns")}
			persistentScrollbar
			style={{ flexGrow: 0, marginHorizontal: -bleedWidth }}
			contentContainerStyle={{ flexGrow: 1, paddingHorizontal: bleedWidth }}
		>
			{table.roles.map((role, columnIndex) => (
				<View key={columnIndex} style={{ flexGrow: 1 }}>
					<View
						style={{
							paddingRight: columnIndex === table.roles.length - 1 ? 0 : SPACING.xs,
							paddingBottom: showsCells ? SPACING.sm : 0,
						}}
					>
						<SelectButton<ColumnRole | null>
							label={t("import.column", { columnNumber: columnIndex + 1 })}
							options={roleOptions}
							value={role}
							isHighlighted={role !== null}
							onChange={(value) => onChangeRoles(assignRole(table.roles, columnIndex, value))}
						/>
					</View>
					{hasHeaders && <GridCell text={table.headers[columnIndex] ?? ""} isHeader isMuted />}
					{sampleRows.map(({ cells }, rowIndex) => (
						<GridCell key={rowIndex} text={cells[columnIndex] ?? ""} isMuted={role === null} />
					))}
				</View>
			))}
		</ScrollView>
	);
}
