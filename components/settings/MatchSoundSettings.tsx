import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SwitchField } from "@/components/form/SwitchField";
import { IconButton } from "@/components/ui/buttons/IconButton";
import { Callout } from "@/components/ui/Callout";
import { Row } from "@/components/ui/Row";
import { TitledGroup } from "@/components/ui/TitledGroup";
import { useAppStore } from "@/contexts/store-context";
import { useSettings } from "@/hooks/settings/use-settings";
import { SOUND_EVENTS, type SoundEvent } from "@/models/sound";
import { playSound } from "@/store/feedback";
import { SPACING } from "@/theme/tokens";

export function MatchSoundSettings(): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const [{ soundOn, mutedMatchSounds }, changeSettings] = useSettings();

	function toggleSound(event: SoundEvent, isOn: boolean): void {
		const otherEvents = mutedMatchSounds.filter((mutedEvent) => mutedEvent !== event);
		changeSettings({ mutedMatchSounds: isOn ? otherEvents : [...otherEvents, event] });
	}

	return (
		<TitledGroup title={t("matchSettings.sounds")}>
			{!soundOn && (
				<Callout
					severity="warning"
					message={t("matchSettings.soundIsOff")}
					action={{ label: t("timer.unmute"), onPress: () => changeSettings({ soundOn: true }) }}
				/>
			)}
			{SOUND_EVENTS.map((event) => (
				<Row key={event} style={{ gap: SPACING.md }}>
					<IconButton
						icon="play"
						label={t("matchSettings.listen", { name: t(`sounds.${event}`) })}
						isFilled
						onPress={() => playSound(store, event)}
					/>
					<View style={{ flex: 1 }}>
						<SwitchField
							label={t(`sounds.${event}`)}
							value={!mutedMatchSounds.includes(event)}
							onChange={(isOn) => toggleSound(event, isOn)}
						/>
					</View>
				</Row>
			))}
		</TitledGroup>
	);
}
