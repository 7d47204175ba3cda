import * as stars from "@/domain/results/stars";
import type { TeamPlayer } from "@/models/team";
import type { AppStore } from "@/store/app-store";
import { updateMatch } from "@/store/match-updates";

export function awardStar(
	store: AppStore,
	matchId: string,
	starIndex: number,
	player: TeamPlayer | null,
): void {
	updateMatch(store, matchId, (match) => stars.awardStar(match, starIndex, player));
}
