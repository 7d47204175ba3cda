import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui/buttons/IconButton";
import { useAppState, useAppStore } from "@/contexts/store-context";
import { updateSettings } from "@/store/settings/settings-actions";

export function MuteButton(): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const soundOn = useAppState((state) => state.settings.soundOn);
	return (
		<IconButton
			icon={soundOn ? "volume-high" : "volume-off"}
			label={t(soundOn ? "timer.mute" : "timer.unmute")}
			onPress={() => updateSettings(store, { soundOn: !soundOn })}
		/>
	);
}
