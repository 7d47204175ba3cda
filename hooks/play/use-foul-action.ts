import { useTranslation } from "react-i18next";
import type { ButtonAction } from "@/hooks/button-action";
import { useAppNavigation } from "@/hooks/use-app-navigation";

/** Returns the Foul button that the board, the caucus, the turns and the vote share. */
export function useFoulAction(matchId: string): ButtonAction {
	const { t } = useTranslation();
	const navigation = useAppNavigation();
	return {
		label: t("foul.title"),
		icon: "bullhorn",
		onPress: () => navigation.navigate("Foul", { matchId }),
	};
}
