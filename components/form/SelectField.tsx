import type { ReactNode } from "react";
import { useSheets } from "@/contexts/sheet-context";
import type { IconName } from "@/theme/font-assets";
import { PickerField } from "./PickerField";

export interface SelectOption<Value> {
	value: Value;
	label: string;
	details?: string;
	icon?: IconName;
}

interface SelectFieldProps<Value> {
	label: string;
	options: SelectOption<Value>[];
	value: Value;
	onChange: (value: Value) => void;
}

export function SelectField<Value>({
	label,
	options,
	value,
	onChange,
}: SelectFieldProps<Value>): ReactNode {
	const { showMenu } = useSheets();
	const selectedOption = options.find((option) => option.value === value);

	function showOptions(): void {
		const items = options.map((option) => ({
			...option,
			isSelected: option === selectedOption,
			onPress: () => {
				if (option !== selectedOption) onChange(option.value);
			},
		}));
		showMenu({ title: label, items });
	}

	return (
		<PickerField
			label={label}
			icon={selectedOption?.icon}
			valueLabel={selectedOption?.label}
			onPress={showOptions}
		/>
	);
}
