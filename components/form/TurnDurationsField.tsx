import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "@/components/ui/Row";
import { TitledGroup } from "@/components/ui/TitledGroup";
import { AppText } from "@/components/ui/text/AppText";
import { formatMinutesSeconds } from "@/domain/durations";
import { DEFAULT_DURATION_SEC } from "@/models/card";
import { RANGES } from "@/models/limits";
import { DEFAULT_SETTINGS } from "@/models/settings";
import { ChoiceChip } from "./ChoiceChip";
import { SegmentedControl } from "./SegmentedControl";
import { StepperField } from "./StepperField";
import { TurnChips } from "./TurnChips";

const MODES = ["one", "several", "empty"] as const;
type Mode = (typeof MODES)[number];

const PRESETS_SEC = { one: DEFAULT_SETTINGS.defaultDurationsSec, several: [10, 30, 60, 120, 180] };
/** From this duration up, the stepper takes the larger steps of a quick improvisation's. */
const LARGE_STEP_FROM_SEC = 60;

function getMode({ length }: number[]): Mode {
	if (length === 0) return "empty";
	return length === 1 ? "one" : "several";
}

interface TurnDurationsFieldProps {
	title: string;
	details?: string;
	/** The name and the meaning of the choice without a duration. */
	empty: { label: string; hint: string };
	durationsSec: number[];
	onChange: (durationsSec: number[]) => void;
}

/** The durations of a card or a category: one, several in playing order, or none. */
export function TurnDurationsField({
	title,
	details,
	empty,
	durationsSec,
	onChange,
}: TurnDurationsFieldProps): ReactNode {
	const { t } = useTranslation();
	const [requestedIndex, setRequestedIndex] = useState(0);
	// Returning to a mode restores the durations that it had.
	const [durationsByMode, setDurationsByMode] = useState<Partial<Record<Mode, number[]>>>({});
	const mode = getMode(durationsSec);
	const selectedIndex = Math.min(requestedIndex, durationsSec.length - 1);
	const selectedSec = durationsSec[selectedIndex] ?? DEFAULT_DURATION_SEC;
	const { step } = selectedSec < LARGE_STEP_FROM_SEC ? RANGES.turnSec : RANGES.durationSec;

	function selectMode(nextMode: Mode): void {
		if (nextMode === mode) return;
		const initialDurations = { one: [selectedSec], several: [selectedSec, selectedSec], empty: [] };
		setDurationsByMode({ ...durationsByMode, [mode]: durationsSec });
		onChange(durationsByMode[nextMode] ?? initialDurations[nextMode]);
	}

	function setSelectedSec(durationSec: number): void {
		onChange(durationsSec.map((sec, index) => (index === selectedIndex ? durationSec : sec)));
	}

	function addTurn(): void {
		setRequestedIndex(durationsSec.length);
		onChange([...durationsSec, ...durationsSec.slice(-1)]);
	}

	return (
		<TitledGroup title={title} details={details}>
			<SegmentedControl
				label={title}
				options={MODES}
				value={mode}
				formatOption={(option) => (option === "empty" ? empty.label : t(`turnDurations.${option}`))}
				onChange={selectMode}
			/>
			{mode === "several" && (
				<TurnChips
					durationsSec={durationsSec}
					selectedIndex={selectedIndex}
					onSelect={setRequestedIndex}
					onRemove={(turnIndex) =>
						onChange(durationsSec.filter((_sec, index) => index !== turnIndex))
					}
					onAdd={addTurn}
				/>
			)}
			{mode === "empty" ? (
				<AppText variant="bodyMedium" isMuted>
					{empty.hint}
				</AppText>
			) : (
				<>
					<StepperField
						label={
							mode === "one"
								? t("turnDurations.length")
								: t("turnDurations.turn", { turnNumber: selectedIndex + 1 })
						}
						value={selectedSec}
						range={{ ...RANGES.turnSec, step }}
						formatValue={formatMinutesSeconds}
						onChange={setSelectedSec}
					/>
					<Row role="radiogroup" aria-label={t("turnDurations.length")} isWrapping>
						{PRESETS_SEC[mode].map((presetSec) => (
							<ChoiceChip
								key={presetSec}
								label={formatMinutesSeconds(presetSec)}
								isSelected={presetSec === selectedSec}
								onPress={() => setSelectedSec(presetSec)}
							/>
						))}
					</Row>
				</>
			)}
		</TitledGroup>
	);
}
