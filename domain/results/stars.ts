import type { Match } from "@/models/match";
import type { TeamPlayer } from "@/models/team";

export const STAR_RANKS = ["first", "second", "third"] as const;

export function isSamePlayer(first: TeamPlayer, second: TeamPlayer): boolean {
	return first.teamId === second.teamId && first.playerName === second.playerName;
}

/** Awards the star at `starIndex` to `player`, who loses any other star. null clears the star. */
export function awardStar(match: Match, starIndex: number, player: TeamPlayer | null): Match {
	const stars = match.stars.map((star, index) => {
		if (index === starIndex) return player;
		return star && player && isSamePlayer(star, player) ? null : star;
	});
	return { ...match, stars };
}
