import Slider from "@react-native-community/slider";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DurationListField } from "@/components/form/DurationListField";
import { SwitchField } from "@/components/form/SwitchField";
import { ActionButton } from "@/components/ui/buttons/ActionButton";
import { Row } from "@/components/ui/Row";
import { TitledGroup } from "@/components/ui/TitledGroup";
import { AppText } from "@/components/ui/text/AppText";
import { useAppStore } from "@/contexts/store-context";
import { useSettings } from "@/hooks/settings/use-settings";
import { usePalette } from "@/hooks/use-palette";
import { MAX_COUNT, RANGES } from "@/models/limits";
import { playSound } from "@/store/feedback";
import { CONTROL_HEIGHT, SPACING } from "@/theme/tokens";

const SUGGESTED_WARNING_SEC = 30;

export function TimerSettings(): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const palette = usePalette();
	const [settings, changeSettings] = useSettings();

	return (
		<>
			<TitledGroup title={t("settings.warnings")} hint={t("settings.warningsHint")}>
				<DurationListField
					valuesSec={settings.warnSec}
					range={RANGES.warnSec}
					suggestedSec={SUGGESTED_WARNING_SEC}
					addLabel={t("settings.addWarning")}
					canAdd={settings.warnSec.length < MAX_COUNT.warnings}
					limitHint={t("settings.warningLimit", { maximum: MAX_COUNT.warnings })}
					onChange={(warnSec) => changeSettings({ warnSec })}
				/>
			</TitledGroup>
			<TitledGroup title={t("settings.sound")}>
				<SwitchField
					label={t("settings.playSounds")}
					hint={t("settings.playSoundsHint")}
					value={settings.soundOn}
					onChange={(soundOn) => changeSettings({ soundOn })}
				/>
				<SwitchField
					label={t("settings.backgroundAlerts")}
					hint={t("settings.backgroundAlertsHint")}
					value={settings.backgroundAlertsOn}
					onChange={(backgroundAlertsOn) => changeSettings({ backgroundAlertsOn })}
				/>
				<Row style={{ gap: SPACING.md }}>
					<AppText variant="titleSmall">{t("settings.volume")}</AppText>
					<Slider
						accessibilityLabel={t("settings.volume")}
						value={settings.volume}
						// The native slider reports single-precision floats, which can exceed 1.
						onSlidingComplete={(volume) =>
							changeSettings({ volume: Math.round(volume * 100) / 100 })
						}
						step={0.05}
						tapToSeek
						minimumTrackTintColor={palette.primary}
						maximumTrackTintColor={palette.outline}
						thumbTintColor={palette.primary}
						style={{ flex: 1, height: CONTROL_HEIGHT.regular }}
					/>
					<ActionButton
						variant="text"
						isAtRowEnd
						icon="volume-high"
						label={t("settings.testSound")}
						onPress={() => playSound(store, "warn")}
					/>
				</Row>
			</TitledGroup>
		</>
	);
}
