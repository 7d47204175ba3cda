import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StepperField } from "@/components/form/StepperField";
import { formatExactDuration } from "@/domain/durations";
import type { Form } from "@/hooks/use-form";
import { useLayout } from "@/hooks/use-layout";
import { RANGES } from "@/models/limits";
import type { Match } from "@/models/match";
import { SPACING } from "@/theme/tokens";
import type { SetupValues } from "./setup-form";

/** The stepper's value 0 is Off, and its first step from there is the usual length of a period. */
const PERIOD_DURATION_RANGES = {
	off: { ...RANGES.periodDurationSec, min: 0, step: 1800 },
	on: { ...RANGES.periodDurationSec, min: 0 },
};

interface FormatFieldsProps {
	form: Form<SetupValues>;
	/** undefined for a new match. */
	match: Match | undefined;
}

export function FormatFields({ form, match }: FormatFieldsProps): ReactNode {
	const { t } = useTranslation();
	const { isNarrow } = useLayout();
	const { values, updateValues } = form;
	const status = match?.status ?? "draft";
	const needsRegeneration = match !== undefined && values.perPeriod !== match.perPeriod;

	if (status === "finished") return null;
	return (
		<View style={{ gap: SPACING.sm }}>
			{status === "draft" && (
				<>
					<StepperField
						label={t("setup.periods")}
						value={values.periods}
						range={RANGES.periods}
						isCompact={isNarrow}
						onChange={(periods) => updateValues({ periods })}
					/>
					<StepperField
						label={t("setup.perPeriod")}
						hint={needsRegeneration ? t("setup.regenerateHint") : undefined}
						value={values.perPeriod}
						range={RANGES.perPeriod}
						isCompact={isNarrow}
						onChange={(perPeriod) => updateValues({ perPeriod })}
					/>
				</>
			)}
			<StepperField
				label={t("setup.periodCountdown")}
				value={values.periodDurationSec ?? 0}
				range={PERIOD_DURATION_RANGES[values.periodDurationSec === null ? "off" : "on"]}
				formatValue={(sec) =>
					sec === 0 ? t("setup.periodCountdownOff") : formatExactDuration(sec, t)
				}
				isCompact={isNarrow}
				onChange={(sec) => updateValues({ periodDurationSec: sec === 0 ? null : sec })}
			/>
		</View>
	);
}
