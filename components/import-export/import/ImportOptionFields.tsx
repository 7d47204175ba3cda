import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SelectButton } from "@/components/form/SelectButton";
import { Row } from "@/components/ui/Row";
import type { Separator } from "@/domain/import-export/import/grid/grid";
import type { TableOptions } from "@/domain/import-export/import/table/read-table";
import type { Table } from "@/domain/import-export/import/table/table";

const SEPARATORS: Separator[] = [
	"none",
	"tab",
	"semicolon",
	"comma",
	"pipe",
	"punctuation",
	"label",
];
const FIELD_STYLE = { flexGrow: 1, maxWidth: "100%" } as const;

interface ImportOptionFieldsProps {
	table: Table;
	/** What the user has chosen so far. */
	options: TableOptions;
	onChange: (options: TableOptions) => void;
}

/** Changing the sheet or the separator gives other columns, so it resets the later choices. */
export function ImportOptionFields({
	table,
	options,
	onChange,
}: ImportOptionFieldsProps): ReactNode {
	const { t } = useTranslation();
	return (
		<Row isWrapping>
			{table.sheetNames.length > 1 && (
				<View style={FIELD_STYLE}>
					<SelectButton
						label={t("import.sheet")}
						options={table.sheetNames.map((label, value) => ({ value, label, icon: "table" }))}
						value={table.sheetIndex}
						onChange={(sheetIndex) => onChange({ sheetIndex })}
					/>
				</View>
			)}
			{table.separator !== null && (
				<View style={FIELD_STYLE}>
					<SelectButton
						label={t("import.separator")}
						options={SEPARATORS.map((value) => ({ value, label: t(`import.separators.${value}`) }))}
						value={table.separator}
						onChange={(separator) => onChange({ separator })}
					/>
				</View>
			)}
			{table.hasHeader !== null && (
				<View style={FIELD_STYLE}>
					<SelectButton
						label={t("import.firstRow")}
						options={[
							{ value: true, label: t("import.withHeader") },
							{ value: false, label: t("import.withoutHeader") },
						]}
						value={table.hasHeader}
						onChange={(hasHeader) => onChange({ ...options, hasHeader })}
					/>
				</View>
			)}
		</Row>
	);
}
