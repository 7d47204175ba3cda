import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StepperField } from "@/components/form/StepperField";
import { TitledGroup } from "@/components/ui/TitledGroup";
import type { Form } from "@/hooks/use-form";
import { RANGES } from "@/models/limits";
import type { SetupValues } from "./setup-form";

interface FormatFieldsProps {
	form: Form<SetupValues>;
	hasProgramme: boolean;
}

export function FormatFields({
	form: { values, updateValues },
	hasProgramme,
}: FormatFieldsProps): ReactNode {
	const { t } = useTranslation();
	return (
		<TitledGroup
			title={t("setup.format")}
			details={t("card.count", { count: values.periods * values.perPeriod })}
			hint={hasProgramme ? t("setup.formatHint") : undefined}
		>
			<StepperField
				label={t("setup.periods")}
				value={values.periods}
				range={RANGES.periods}
				isCompact
				onChange={(periods) => updateValues({ periods })}
			/>
			<StepperField
				label={t("setup.perPeriod")}
				value={values.perPeriod}
				range={RANGES.perPeriod}
				isCompact
				onChange={(perPeriod) => updateValues({ perPeriod })}
			/>
		</TitledGroup>
	);
}
