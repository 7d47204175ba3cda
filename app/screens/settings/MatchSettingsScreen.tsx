import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DurationListField } from "@/components/form/DurationListField";
import { StepperField } from "@/components/form/StepperField";
import { ScreenLayout } from "@/components/layout/ScreenLayout";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { CardBackPicker } from "@/components/programme/card-backs/CardBackPicker";
import { MatchRulesFields } from "@/components/settings/MatchRulesFields";
import { MatchSoundSettings } from "@/components/settings/MatchSoundSettings";
import { Columns } from "@/components/ui/Columns";
import { TitledGroup } from "@/components/ui/TitledGroup";
import { formatMinutesSeconds } from "@/domain/durations";
import { useSettings } from "@/hooks/settings/use-settings";
import { RANGES } from "@/models/limits";

const SUGGESTED_DURATION_SEC = 240;

export function MatchSettingsScreen(): ReactNode {
	const { t } = useTranslation();
	const [settings, changeSettings] = useSettings();

	return (
		<ScreenLayout title={t("matchSettings.title")}>
			<ScrollBody>
				<Columns
					first={
						<>
							<TitledGroup title={t("rules.title")} hint={t("rules.defaultsHint")}>
								<MatchRulesFields rules={settings} onChange={changeSettings} />
							</TitledGroup>
							<TitledGroup title={t("play.caucus")}>
								<StepperField
									label={t("matchSettings.caucusLength")}
									value={settings.caucusSec}
									range={RANGES.caucusSec}
									formatValue={formatMinutesSeconds}
									isCompact
									onChange={(caucusSec) => changeSettings({ caucusSec })}
								/>
							</TitledGroup>
							<TitledGroup
								title={t("matchSettings.durations")}
								hint={t("matchSettings.durationsHint")}
							>
								<DurationListField
									valuesSec={settings.defaultDurationsSec}
									range={RANGES.durationSec}
									suggestedSec={SUGGESTED_DURATION_SEC}
									addLabel={t("matchSettings.addDuration")}
									canRemove={settings.defaultDurationsSec.length > 1}
									limitHint={t("matchSettings.durationLimit")}
									onChange={(defaultDurationsSec) => changeSettings({ defaultDurationsSec })}
								/>
							</TitledGroup>
						</>
					}
					second={
						<>
							<CardBackPicker
								cardBackId={settings.defaultCardBackId}
								onChange={(defaultCardBackId) => changeSettings({ defaultCardBackId })}
							/>
							<MatchSoundSettings />
						</>
					}
				/>
			</ScrollBody>
		</ScreenLayout>
	);
}
