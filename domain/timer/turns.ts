import type { Improvisation } from "@/models/card";

export interface Turn {
	/** null on an untimed card. */
	durationSec: number | null;
	/** Who plays: both teams on a mixed card, one of them on a compared card. */
	side: "both" | "starting" | "opposing";
}

type TurnSource = Pick<Improvisation, "nature" | "durationsSec" | "alternatesTeams">;

const COMPARED_SIDES = ["starting", "opposing"] as const;

/** Returns the turns of a card or of a quick improvisation, in playing order. */
export function listTurns({ nature, durationsSec, alternatesTeams }: TurnSource): Turn[] {
	const durations = durationsSec.length === 0 ? [null] : durationsSec;
	if (nature === "mixed") return durations.map((durationSec) => ({ durationSec, side: "both" }));
	return alternatesTeams
		? durations.flatMap((durationSec) => COMPARED_SIDES.map((side) => ({ durationSec, side })))
		: COMPARED_SIDES.flatMap((side) => durations.map((durationSec) => ({ durationSec, side })));
}

export function hasEqualDurations(durationsSec: readonly number[]): boolean {
	return new Set(durationsSec).size <= 1;
}

/** Returns the timing fields for `durationsSec`: teams alternate when the durations are equal. */
export function createTiming(durationsSec: number[]): Omit<TurnSource, "nature"> {
	return { durationsSec, alternatesTeams: hasEqualDurations(durationsSec) };
}
