import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SelectField } from "@/components/form/SelectField";
import { SwitchField } from "@/components/form/SwitchField";
import { TitledGroup } from "@/components/ui/TitledGroup";
import { useSettings } from "@/hooks/settings/use-settings";
import { settingsSchema } from "@/models/settings";

export function DisplaySettings(): ReactNode {
	const { t } = useTranslation();
	const [settings, changeSettings] = useSettings();
	const { shape } = settingsSchema;

	return (
		<TitledGroup title={t("settings.display")}>
			<SwitchField
				label={t("settings.keepAwake")}
				hint={t("settings.keepAwakeHint")}
				value={settings.keepAwake}
				onChange={(keepAwake) => changeSettings({ keepAwake })}
			/>
			<SelectField
				label={t("settings.appearance")}
				options={shape.appearance.options.map((value) => ({
					value,
					label: t(`settings.appearances.${value}`),
				}))}
				value={settings.appearance}
				onChange={(appearance) => changeSettings({ appearance })}
			/>
			<SelectField
				label={t("settings.language")}
				options={shape.language.options.map((value) => ({
					value,
					label: t(`settings.languages.${value}`),
				}))}
				value={settings.language}
				onChange={(language) => changeSettings({ language })}
			/>
			<SelectField
				label={t("settings.layout")}
				options={shape.layout.options.map((value) => ({
					value,
					label: t(`settings.layouts.${value}`),
					details: t(`settings.layoutHints.${value}`),
				}))}
				value={settings.layout}
				onChange={(layout) => changeSettings({ layout })}
			/>
		</TitledGroup>
	);
}
