import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { SelectOption } from "@/components/form/SelectButton";
import { SelectField } from "@/components/form/SelectField";
import { useAppState } from "@/contexts/store-context";

interface CategoryFieldProps {
	categoryId: string | null;
	/** The label of the null value. */
	nullOption: "random" | "none";
	onChange: (categoryId: string | null) => void;
}

export function CategoryField({ categoryId, nullOption, onChange }: CategoryFieldProps): ReactNode {
	const { t } = useTranslation();
	const categories = useAppState((state) => state.categories);
	const options: SelectOption<string | null>[] = [
		nullOption === "random"
			? { value: null, label: t("quick.random"), icon: "shuffle-variant" }
			: { value: null, label: t("card.noCategory") },
		...categories.map(({ id, name }) => ({ value: id, label: name })),
	];
	return (
		<SelectField
			label={t("card.category")}
			options={options}
			value={categories.find(({ id }) => id === categoryId)?.id ?? null}
			onChange={onChange}
		/>
	);
}
