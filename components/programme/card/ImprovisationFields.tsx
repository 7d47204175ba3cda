import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceChip } from "@/components/form/ChoiceChip";
import { FieldRow } from "@/components/form/FieldRow";
import { SegmentedControl } from "@/components/form/SegmentedControl";
import { StepperField } from "@/components/form/StepperField";
import { Row } from "@/components/ui/Row";
import { formatMinutesSeconds } from "@/domain/durations";
import type { Improvisation } from "@/models/card";
import { natureSchema } from "@/models/fields";
import { RANGES } from "@/models/limits";
import { DEFAULT_SETTINGS } from "@/models/settings";

type ImprovisationOptions = Pick<Improvisation, "nature" | "players"> & { durationSec: number };

interface ImprovisationFieldsProps {
	options: ImprovisationOptions;
	onChange: (changes: Partial<ImprovisationOptions>) => void;
}

export function ImprovisationFields({ options, onChange }: ImprovisationFieldsProps): ReactNode {
	const { t } = useTranslation();
	return (
		<>
			<FieldRow label={t("card.natureLabel")}>
				<SegmentedControl
					label={t("card.natureLabel")}
					options={natureSchema.options}
					value={options.nature}
					formatOption={(nature) => t(`card.nature.${nature}`)}
					onChange={(nature) => onChange({ nature })}
				/>
			</FieldRow>
			<StepperField
				label={t("card.players")}
				value={options.players}
				range={RANGES.players}
				formatValue={(players) => (players === 0 ? t("card.unlimited") : String(players))}
				onChange={(players) => onChange({ players })}
			/>
			<StepperField
				label={t("card.duration")}
				value={options.durationSec}
				range={RANGES.durationSec}
				formatValue={formatMinutesSeconds}
				onChange={(durationSec) => onChange({ durationSec })}
			/>
			<Row role="radiogroup" aria-label={t("card.duration")} isWrapping>
				{DEFAULT_SETTINGS.defaultDurationsSec.map((durationSec) => (
					<ChoiceChip
						key={durationSec}
						label={formatMinutesSeconds(durationSec)}
						isSelected={durationSec === options.durationSec}
						onPress={() => onChange({ durationSec })}
					/>
				))}
			</Row>
		</>
	);
}
