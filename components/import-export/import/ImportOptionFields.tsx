import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SelectField } from "@/components/form/SelectField";
import type {
	Separator,
	ThemeList,
	ThemeListOptions,
} from "@/domain/import-export/import/parse-theme-list";
import { SPACING } from "@/theme/tokens";

const SEPARATORS: Separator[] = ["none", "comma", "semicolon", "tab"];

interface ImportOptionFieldsProps {
	list: ThemeList;
	onChange: (options: ThemeListOptions) => void;
}

export function ImportOptionFields({ list, onChange }: ImportOptionFieldsProps): ReactNode {
	const { t } = useTranslation();
	const { separator, themeColumnIndex, categoryColumnIndex } = list;
	const columnOptions = list.columns.map(({ header, sample }, columnIndex) => ({
		value: columnIndex,
		label: header || t("import.column", { columnNumber: columnIndex + 1 }),
		details: sample,
	}));

	function selectThemeColumn(columnIndex: number): void {
		const keptCategoryIndex = columnIndex === categoryColumnIndex ? null : categoryColumnIndex;
		onChange({ separator, themeColumnIndex: columnIndex, categoryColumnIndex: keptCategoryIndex });
	}

	return (
		<View style={{ gap: SPACING.sm }}>
			<SelectField
				label={t("import.separator")}
				options={SEPARATORS.map((value) => ({ value, label: t(`import.separators.${value}`) }))}
				value={separator}
				onChange={(value) => onChange({ separator: value })}
			/>
			{columnOptions.length > 0 && (
				<>
					<SelectField
						label={t("import.themeColumn")}
						options={columnOptions}
						value={themeColumnIndex}
						onChange={selectThemeColumn}
					/>
					<SelectField
						label={t("import.categoryColumn")}
						options={[
							{ value: null, label: t("card.none") },
							...columnOptions.filter(({ value }) => value !== themeColumnIndex),
						]}
						value={categoryColumnIndex}
						onChange={(value) =>
							onChange({ separator, themeColumnIndex, categoryColumnIndex: value })
						}
					/>
				</>
			)}
		</View>
	);
}
