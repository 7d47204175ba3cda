import type { TFunction } from "i18next";
import { listTurns } from "@/domain/timer/turns";
import type { QuickRun, SessionRecord } from "@/models/session";

/** Returns "Mixed improvisation", "Turn 2 of 3" or "Second team · turn 2 of 2". */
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

/** Says how a session ended. Time added with "+30 s" is not part of `plannedSec`. */
export function formatSessionOutcome(session: SessionRecord, t: TFunction): string {
	if (session.completed) return t("summary.completed");
	return t(
		session.actualSec < session.plannedSec ? "summary.stopped" : "summary.stoppedInExtraTime",
	);
}
