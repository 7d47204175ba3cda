import type { ReactNode } from "react";
import { FieldRow } from "./FieldRow";
import { SelectButton, type SelectProps } from "./SelectButton";

export function SelectField<Value>(selectProps: SelectProps<Value>): ReactNode {
	return (
		<FieldRow label={selectProps.label}>
			<SelectButton {...selectProps} />
		</FieldRow>
	);
}
