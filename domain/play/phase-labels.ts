import type { TFunction } from "i18next";
import type { Match } from "@/models/match";
import { findPlayingTeam, getTurnIndex } from "./play";

/** Names the phase of the card in play: "Caucus", "Blue Moons playing". */
export function formatPhaseTitle(match: Match, t: TFunction): string {
	const kind = match.phase?.kind;
	if (kind === "caucus") return t("play.caucus");
	if (kind === "vote") return t("play.vote");

	const team = findPlayingTeam(match);
	if (!team) return t("play.bothTeams");
	return t(kind === "between_turns" ? "play.teamNext" : "play.teamPlaying", { team: team.name });
}

/** Says whose turn it is in a compared improvisation. */
export function formatPhaseSubtitle(match: Match, t: TFunction): string {
	const team = findPlayingTeam(match);
	if (!team) return t("card.natureTitle.mixed");
	if (match.phase?.kind === "caucus") return t("board.starts", { team: team.name });
	return t("timer.turn", { turn: getTurnIndex(match) + 1 });
}
