import { parseISO } from "date-fns/parseISO";
import { type ReactNode, useState } from "react";
import { DatePickerModal, en, fr, registerTranslation } from "react-native-paper-dates";
import { useLanguage } from "@/contexts/language-context";
import { formatShortDate, toCalendarDate } from "@/domain/format/dates";
import { PickerField } from "./PickerField";

registerTranslation("en", en);
registerTranslation("fr", fr);

interface DateFieldProps {
	label: string;
	/** A calendar date (YYYY-MM-DD). */
	date: string;
	onChange: (date: string) => void;
}

export function DateField({ label, date, onChange }: DateFieldProps): ReactNode {
	const language = useLanguage();
	const [isOpen, setIsOpen] = useState(false);

	function confirmDate(selection: { date: Date | undefined }): void {
		if (selection.date) onChange(toCalendarDate(selection.date.getTime()));
		setIsOpen(false);
	}

	return (
		<>
			<PickerField
				label={label}
				icon="calendar"
				valueLabel={formatShortDate(date, language)}
				onPress={() => setIsOpen(true)}
			/>
			{isOpen && (
				<DatePickerModal
					visible
					mode="single"
					locale={language}
					label={label}
					date={parseISO(date)}
					startWeekOnMonday
					allowEditing={false}
					onChange={confirmDate}
					onConfirm={confirmDate}
					onDismiss={() => setIsOpen(false)}
				/>
			)}
		</>
	);
}
