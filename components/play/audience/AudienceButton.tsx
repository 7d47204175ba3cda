import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui/buttons/IconButton";
import { useAppNavigation } from "@/hooks/use-app-navigation";

/** The header button that opens a match's audience view. */
export function AudienceButton({ matchId }: { matchId: string }): ReactNode {
	const { t } = useTranslation();
	const navigation = useAppNavigation();
	return (
		<IconButton
			icon="fullscreen"
			label={t("audience.open")}
			onPress={() => navigation.navigate("MatchAudience", { matchId })}
		/>
	);
}
