import { useTranslation } from "react-i18next";
import type { ButtonAction } from "./button-action";
import { useAppNavigation } from "./use-app-navigation";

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
