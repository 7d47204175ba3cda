import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useReducedMotion } from "react-native-reanimated";
import { useAppStore } from "@/contexts/store-context";
import { useAnnouncement } from "@/hooks/use-announcement";
import type { Team } from "@/models/team";
import { signalEvent } from "@/store/feedback";

export const SPIN_DURATION_MS = 1400;

/** Returns null while toss `tossNumber` spins, then signals its result and returns it as text. */
export function usePuckResult(tossNumber: number, winner: Team): string | null {
	const { t } = useTranslation();
	const store = useAppStore();
	const spinDurationMs = useReducedMotion() ? 0 : SPIN_DURATION_MS;
	const [landedTossNumber, setLandedTossNumber] = useState<number | null>(null);
	const result = landedTossNumber === tossNumber ? t("puck.result", { team: winner.name }) : null;
	useAnnouncement(result);

	useEffect(() => {
		const timeoutId = setTimeout(() => {
			setLandedTossNumber(tossNumber);
			signalEvent(store, "puck", "match");
		}, spinDurationMs);
		return () => clearTimeout(timeoutId);
	}, [tossNumber, spinDurationMs, store]);

	return result;
}
