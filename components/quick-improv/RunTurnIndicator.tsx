import type { ReactNode } from "react";
import { TurnIndicator } from "@/components/timer/TurnIndicator";
import { listTurns } from "@/domain/timer/turns";
import { usePalette } from "@/hooks/use-palette";
import type { QuickRun } from "@/models/session";

/** A quick improvisation has no team colours, so the second team's turns take the text colour. */
export function RunTurnIndicator({ run }: { run: QuickRun }): ReactNode {
	const palette = usePalette();
	const colours = listTurns(run).map(({ side }) =>
		side === "opposing" ? palette.text : palette.primary,
	);
	return <TurnIndicator colours={colours} turnIndex={run.turnIndex} />;
}
