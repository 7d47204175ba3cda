import { findPeriodRemainingSec } from "@/domain/play/period-countdown";
import { createUnplayedCountdown } from "@/domain/timer/countdown";
import { useCountdownReading } from "@/hooks/timer/use-countdown-reading";
import type { Match } from "@/models/match";

const UNSTARTED_COUNTDOWN = createUnplayedCountdown(null);

/** Returns `findPeriodRemainingSec`, and renders the component each second while it changes. */
export function usePeriodRemainingSec(match: Match): number | null {
	return useCountdownReading(match.periodCountdown ?? UNSTARTED_COUNTDOWN, (_countdown, nowMs) =>
		findPeriodRemainingSec(match, nowMs),
	);
}
