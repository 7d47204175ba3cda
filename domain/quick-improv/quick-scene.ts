import { collapseWhitespace } from "@/domain/text";
import { createTiming, listTurns } from "@/domain/timer/turns";
import type { QuickOptions, QuickScene } from "@/models/session";
import type { Suggestions } from "@/models/suggestion";
import type { Category } from "@/models/theme";
import type { ThemeDraw } from "./draw";
import { resolveQuickDurationsSec } from "./quick-durations";
import { EMPTY_LINEUP, type Lineup, splitIntoTeams } from "./rotation";

/** What was drawn or typed for the next scene. */
export interface SceneDraft {
	/** null when the pool is empty. */
	draw: ThemeDraw | null;
	/** Replaces the drawn theme. Empty for a timer without a theme. */
	typedText: string | null;
	suggestions: Suggestions;
	lineup: Lineup;
}

export const EMPTY_SCENE_DRAFT: SceneDraft = {
	draw: null,
	typedText: null,
	suggestions: {},
	lineup: EMPTY_LINEUP,
};

/** `chosenCategory` is undefined for "Random", which gives a timer without a theme no category. */
export function getDraftCategory(
	{ draw, typedText }: SceneDraft,
	chosenCategory: Category | undefined,
): Category | null {
	return chosenCategory ?? (typedText?.trim() === "" ? null : (draw?.category ?? null));
}

/** Returns null when no theme was drawn or typed. */
export function createQuickScene(
	draft: SceneDraft,
	options: QuickOptions,
	chosenCategory: Category | undefined,
): QuickScene | null {
	const { draw, typedText, suggestions, lineup } = draft;
	const themeText = typedText === null ? draw?.theme.text : collapseWhitespace(typedText);
	if (themeText === undefined) return null;

	const category = getDraftCategory(draft, chosenCategory);
	const { nature, players, groupId } = options;
	return {
		themeText,
		categoryName: category?.name ?? null,
		nature,
		players,
		playersLabel: "",
		...createTiming(resolveQuickDurationsSec(options.durationSec, category)),
		...(Object.keys(suggestions).length > 0 && { suggestions }),
		...(groupId && lineup.playerNames.length > 0 && { groupId, playerNames: lineup.playerNames }),
	};
}

/** Returns the size of each named team, which is below `players` when too few are present, else `[players]`. */
export function listTeamSizes({ players, playerNames, nature }: QuickScene): number[] {
	return playerNames ? splitIntoTeams(playerNames, nature).map((team) => team.length) : [players];
}

/** Returns the names of those who play the turn `turnIndex`. */
export function listTurnPlayers(scene: QuickScene, turnIndex: number): string[] {
	const [firstTeam = [], secondTeam = []] = splitIntoTeams(scene.playerNames ?? [], scene.nature);
	return listTurns(scene)[turnIndex]?.side === "opposing" ? secondTeam : firstTeam;
}
