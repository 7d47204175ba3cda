import type { TFunction } from "i18next";
import { joinDetails } from "@/domain/labels";
import { listTurns } from "@/domain/timer/turns";
import type { QuickOptions, QuickRun, QuickScene, SessionRecord } from "@/models/session";
import type { Suggestions } from "@/models/suggestion";
import type { Category } from "@/models/theme";
import { listTeamSizes, listTurnPlayers } from "./quick-scene";
import { listSuggestions } from "./suggestions";

/** Returns "Mixed improvisation", "Turn 2 of 3" or "Second team, turn 2 of 2". */
export function formatRunTurn(
	run: Pick<QuickRun, "nature" | "durationsSec" | "alternatesTeams" | "turnIndex">,
	t: TFunction,
): string {
	const turns = listTurns(run);
	const side = turns[run.turnIndex]?.side ?? "both";
	const position = { turn: run.turnIndex + 1, turnCount: turns.length };
	if (side !== "both") return t("timer.teamTurn", { team: t(`quick.side.${side}`), ...position });
	return turns.length === 1 ? t("card.natureTitle.mixed") : t("timer.turn", position);
}

/** Returns the label of the outcome of `session`. Time added with "+30 s" is not part of `plannedSec`. */
export function formatSessionOutcome(session: SessionRecord, t: TFunction): string {
	if (session.completed) return t("summary.completed");
	return t(
		session.actualSec < session.plannedSec ? "summary.stopped" : "summary.stoppedInExtraTime",
	);
}

/** Returns "Noor", "Noor and Sam" or "Noor, Sam and Inès". Hermes has no Intl.ListFormat. */
export function formatNameList(names: readonly string[], t: TFunction): string {
	if (names.length < 2) return names.join("");
	return t("groups.nameList", { others: names.slice(0, -1).join(", "), last: names.at(-1) });
}

/** Counts the named players, if any. Omits "per team" for one player, and for a named mixed scene. */
export function formatScenePlayers(scene: QuickScene, t: TFunction): string {
	const [players = 0, opposingPlayers = players] = listTeamSizes(scene);
	if (players === 0) return t("card.unlimited");
	if (opposingPlayers > 0 && opposingPlayers !== players)
		return `${players}\u00a0+\u00a0${opposingPlayers}`;
	const isTotal = players === 1 || (scene.nature === "mixed" && scene.playerNames !== undefined);
	return isTotal ? String(players) : t("card.perTeam", { players });
}

export function formatSuggestions(suggestions: Suggestions | undefined): string {
	return joinDetails(listSuggestions(suggestions).map(({ text }) => text));
}

/** Returns "Noor and Sam · Western", with the suggestions on a second line. */
export function formatTurnDetails(scene: QuickScene, turnIndex: number, t: TFunction): string {
	const playerNames = formatNameList(listTurnPlayers(scene, turnIndex), t);
	const playerCount = scene.players === 1 ? t("quick.onePlayer") : formatScenePlayers(scene, t);
	const players = playerNames || (scene.players > 0 && playerCount);
	const lines = [joinDetails([players, scene.categoryName]), formatSuggestions(scene.suggestions)];
	return lines.filter(Boolean).join("\n");
}

/** Names the options that change a draw or a run without showing on the card. */
export function formatActiveOptions(
	{ autoAdvance, excludedCategoryIds }: QuickOptions,
	categories: readonly Category[],
	t: TFunction,
): string {
	const count = categories.filter(({ id }) => excludedCategoryIds.includes(id)).length;
	return joinDetails([
		autoAdvance && t("autoAdvance.title"),
		count > 0 && t("drawOptions.excludedCount", { count }),
	]);
}
