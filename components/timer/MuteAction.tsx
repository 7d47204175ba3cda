import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconAction } from "@/components/ui/IconAction";
import { useAppState, useAppStore } from "@/contexts/store-context";
import { updateSettings } from "@/store/settings-actions";

export function MuteAction(): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const soundOn = useAppState((state) => state.settings.soundOn);
	return (
		<IconAction
			icon={soundOn ? "volume-high" : "volume-off"}
			label={t(soundOn ? "timer.mute" : "timer.unmute")}
			onPress={() => updateSettings(store, { soundOn: !soundOn })}
		/>
	);
}
