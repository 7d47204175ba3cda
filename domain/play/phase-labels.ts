import type { TFunction } from "i18next";
import type { Match } from "@/models/match";
import { findPlayingTeam, getTurnIndex, listMatchTurns } from "./play";

/** Names the phase of the card in play: "Caucus", "Blue Moons playing", "Blue Moons, turn 4 of 6". */
export function formatPhaseTitle(match: Match, t: TFunction): string {
	const kind = match.phase?.kind;
	if (kind === "caucus") return t("play.caucus");
	if (kind === "vote") return t("play.vote");

	const team = findPlayingTeam(match)?.name;
	const turnCount = listMatchTurns(match).length;
	const position = { turn: getTurnIndex(match) + 1, turnCount };
	if (!team) return turnCount === 1 ? t("play.bothTeams") : t("timer.turn", position);
	// With one turn each, the team identifies the turn.
	if (turnCount > 2) return t("timer.teamTurn", { team, ...position });
	return t(kind === "between_turns" ? "play.teamNext" : "play.teamPlaying", { team });
}
