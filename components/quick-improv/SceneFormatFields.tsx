import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ChoiceChip } from "@/components/form/ChoiceChip";
import { FieldRow } from "@/components/form/FieldRow";
import { SegmentedControl } from "@/components/form/SegmentedControl";
import { StepperField } from "@/components/form/StepperField";
import { Row } from "@/components/ui/Row";
import { useAppState, useAppStore } from "@/contexts/store-context";
import { formatChosenDuration, getPickerDurationSec } from "@/domain/quick-improv/quick-durations";
import { useSceneCategory } from "@/hooks/quick-improv/use-quick-scene";
import { useLayout } from "@/hooks/use-layout";
import { natureSchema } from "@/models/fields";
import { RANGES } from "@/models/limits";
import { updateQuickOptions } from "@/store/quick-improv/quick-draw-actions";
import { SPACING } from "@/theme/tokens";

/** null is Auto. A narrow screen has room for one chip fewer. */
const PRESET_DURATIONS_SEC = [null, 60, 120, 180, 300, 480];

/** The nature, the number of players and the duration of a quick improvisation. */
export function SceneFormatFields(): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const { isNarrow, isShort, isTwoColumn, isLandscape } = useLayout();
	const options = useAppState((state) => state.quickOptions);
	const pickerDurationSec = getPickerDurationSec(options.durationSec, useSceneCategory());
	const presetsSec = isNarrow ? PRESET_DURATIONS_SEC.slice(0, -1) : PRESET_DURATIONS_SEC;
	// In landscape the fields are already in a column, beside the card.
	const isWide = isTwoColumn && !isLandscape;
	const gap = isShort ? SPACING.xs : SPACING.sm;
	const groupStyle = { gap, flex: isWide ? 1 : undefined };

	return (
		<View style={isWide ? { flexDirection: "row", gap: SPACING.xl } : { gap }}>
			<View style={groupStyle}>
				<FieldRow label={t("card.natureLabel")}>
					<SegmentedControl
						label={t("card.natureLabel")}
						options={natureSchema.options}
						value={options.nature}
						formatOption={(nature) => t(`card.nature.${nature}`)}
						onChange={(nature) => updateQuickOptions(store, { nature })}
					/>
				</FieldRow>
				<StepperField
					label={t("card.players")}
					value={options.players}
					range={RANGES.players}
					formatValue={(players) => (players === 0 ? t("card.unlimited") : String(players))}
					onChange={(players) => updateQuickOptions(store, { players })}
				/>
			</View>
			<View style={groupStyle}>
				<StepperField
					label={t("card.duration")}
					value={pickerDurationSec}
					range={RANGES.durationSec}
					// A step leaves Auto, so every other value is a duration.
					formatValue={(value) =>
						formatChosenDuration(value === pickerDurationSec ? options.durationSec : value, t)
					}
					onChange={(durationSec) => updateQuickOptions(store, { durationSec })}
				/>
				<Row
					role="radiogroup"
					aria-label={t("card.duration")}
					isWrapping
					style={{ gap: SPACING.xs }}
				>
					{presetsSec.map((durationSec) => (
						<ChoiceChip
							key={durationSec}
							label={formatChosenDuration(durationSec, t)}
							isSelected={durationSec === options.durationSec}
							onPress={() => updateQuickOptions(store, { durationSec })}
						/>
					))}
				</Row>
			</View>
		</View>
	);
}
