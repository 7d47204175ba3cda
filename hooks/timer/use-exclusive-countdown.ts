import { useTranslation } from "react-i18next";
import { useSheets } from "@/contexts/sheet-context";
import { useAppStore } from "@/contexts/store-context";
import {
	selectActiveCountdown,
	selectTimedMatch,
	stopActiveCountdown,
} from "@/store/timer/active-countdown";

/** Returns a function that runs `startCountdown`, after asking to stop the active countdown if there is one. */
export function useExclusiveCountdown(): (startCountdown: () => void) => void {
	const { t } = useTranslation();
	const store = useAppStore();
	const { showDialog } = useSheets();

	return (startCountdown) => {
		function replaceCountdown(): void {
			stopActiveCountdown(store);
			startCountdown();
		}

		const state = store.getState();
		// A pending run has played nothing, so it is replaced without a question.
		if (!selectActiveCountdown(state) || state.pendingRun) {
			replaceCountdown();
			return;
		}
		const name = selectTimedMatch(state)?.title ?? state.quickRun?.themeText;
		showDialog({
			title: t("timer.replaceTitle"),
			selectSource: selectActiveCountdown,
			body: name ? t("timer.replaceBody", { name }) : t("timer.replaceUnnamedBody"),
			actions: [{ label: t("timer.replace"), variant: "filled", onPress: replaceCountdown }],
		});
	};
}
