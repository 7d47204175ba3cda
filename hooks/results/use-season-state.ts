import { useState } from "react";
import {
	listSeasonMatches,
	listSeasonStartYears,
	type Season,
} from "@/domain/results/season/seasons";
import { useFocusedAppState } from "@/hooks/use-focused-app-state";
import type { Match } from "@/models/match";

export interface SeasonState {
	/** The seasons that have a finished match, newest first, then "all_time". */
	seasons: Season[];
	season: Season;
	setSeason: (season: Season) => void;
	/** The matches that count in `season`. Empty only when no match is finished. */
	matches: Match[];
}

/** The season on screen: the user's choice while it has a match, else the latest. */
export function useSeasonState(): SeasonState {
	const matchesById = useFocusedAppState((state) => state.matchesById);
	const [chosenSeason, setSeason] = useState<Season | null>(null);
	const seasons: [...number[], "all_time"] = [...listSeasonStartYears(matchesById), "all_time"];
	const season = seasons.find((option) => option === chosenSeason) ?? seasons[0];
	return { seasons, season, setSeason, matches: listSeasonMatches(matchesById, season) };
}
