import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StepperField } from "@/components/form/StepperField";
import { SwitchField } from "@/components/form/SwitchField";
import { RANGES } from "@/models/limits";
import type { MatchRules } from "@/models/match-rules";

interface MatchRulesFieldsProps {
	rules: MatchRules;
	onChange: (changes: Partial<MatchRules>) => void;
}

export function MatchRulesFields({ rules, onChange }: MatchRulesFieldsProps): ReactNode {
	const { t } = useTranslation();

	function getStepperProps(
		rule: Exclude<keyof MatchRules, "majorFoulsOn">,
	): ComponentProps<typeof StepperField> {
		return {
			label: t(`rules.${rule}`),
			value: rules[rule],
			range: RANGES[rule],
			isCompact: true,
			onChange: (value) => onChange({ [rule]: value }),
		};
	}

	return (
		<>
			<StepperField {...getStepperProps("pointsPerWin")} />
			<StepperField {...getStepperProps("pointsPerDraw")} hint={t("rules.pointsPerDrawHint")} />
			<StepperField {...getStepperProps("foulThreshold")} hint={t("rules.foulThresholdHint")} />
			<StepperField
				{...getStepperProps("expulsionFoulCount")}
				hint={t("rules.expulsionFoulCountHint")}
				formatValue={(foulCount) => (foulCount === 0 ? t("rules.off") : String(foulCount))}
			/>
			<SwitchField
				label={t("rules.majorFoulsOn")}
				hint={t("rules.majorFoulsOnHint")}
				value={rules.majorFoulsOn}
				onChange={(majorFoulsOn) => onChange({ majorFoulsOn })}
			/>
		</>
	);
}
