import { useTranslation } from "react-i18next";
import { type MenuItem, useSheets } from "@/contexts/sheet-context";
import { findPeriodDurationSec } from "@/domain/play/period-countdown";
import type { Match } from "@/models/match";
import { PeriodCountdownSheet } from "./PeriodCountdownSheet";

/** Returns the menu item that opens PeriodCountdownSheet, or false when the period has no length. */
export function usePeriodSheetItem(match: Match): MenuItem | false {
	const { t } = useTranslation();
	const { showCustomSheet } = useSheets();
	const title = t("periodCountdown.title");

	if (findPeriodDurationSec(match) === null) return false;
	return {
		label: title,
		icon: "clock-edit-outline",
		onPress: () =>
			showCustomSheet({
				title,
				renderContent: (onClose) => <PeriodCountdownSheet matchId={match.id} onClose={onClose} />,
			}),
	};
}
