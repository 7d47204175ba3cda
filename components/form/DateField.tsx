import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Row } from "@/components/ui/Row";
import { useLanguage } from "@/contexts/language-context";
import { type DatePart, listDateOptions } from "@/domain/date-options";
import { SelectButton } from "./SelectButton";

const DATE_PARTS: DatePart[] = ["day", "month", "year"];

interface DateFieldProps {
	/** A calendar date (YYYY-MM-DD). */
	date: string;
	onChange: (date: string) => void;
}

/** Three menus, because a calendar's seven columns are narrower than a thumb on a small phone. */
export function DateField({ date, onChange }: DateFieldProps): ReactNode {
	const { t } = useTranslation();
	const language = useLanguage();
	return (
		<Row isWrapping>
			{DATE_PARTS.map((part) => (
				<View key={part} style={{ flexGrow: 1 }}>
					<SelectButton
						label={t(`form.datePart.${part}`)}
						options={listDateOptions(date, part, language)}
						value={date}
						onChange={onChange}
					/>
				</View>
			))}
		</Row>
	);
}
