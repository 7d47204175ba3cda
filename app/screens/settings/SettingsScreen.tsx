import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ScreenProps } from "@/app/navigation/routes";
import { ScreenLayout } from "@/components/layout/ScreenLayout";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { DataSettings } from "@/components/settings/DataSettings";
import { DisplaySettings } from "@/components/settings/DisplaySettings";
import { TimerSettings } from "@/components/settings/TimerSettings";
import { ActionButton } from "@/components/ui/buttons/ActionButton";
import { Columns } from "@/components/ui/Columns";
import { TitledGroup } from "@/components/ui/TitledGroup";

export function SettingsScreen({ navigation }: ScreenProps<"Settings">): ReactNode {
	const { t } = useTranslation();
	return (
		<ScreenLayout title={t("settings.title")}>
			<ScrollBody>
				<Columns
					first={
						<>
							<TimerSettings />
							<TitledGroup title={t("tabs.Matches")} hint={t("settings.matchHint")}>
								<ActionButton
									icon="whistle"
									label={t("matchSettings.title")}
									onPress={() => navigation.navigate("MatchSettings")}
								/>
							</TitledGroup>
						</>
					}
					second={
						<>
							<DisplaySettings />
							<DataSettings />
						</>
					}
				/>
			</ScrollBody>
		</ScreenLayout>
	);
}
