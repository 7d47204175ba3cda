import type { ReactNode } from "react";
import { CountdownControls } from "@/components/timer/CountdownControls";
import { PressGuard } from "@/components/ui/PressGuard";
import { useFoulAction } from "@/hooks/play/use-foul-action";
import { useTurnActions } from "@/hooks/play/use-turn-actions";
import type { Match } from "@/models/match";
import { SPACING } from "@/theme/tokens";

export function TurnControls({ match }: { match: Match }): ReactNode {
	const foulAction = useFoulAction(match.id);
	const actions = useTurnActions(match);
	const controls = <CountdownControls {...actions} tools={[foulAction, ...actions.tools]} />;

	// Between two turns, Foul replaces the other tiles. Otherwise it stays in position, unguarded.
	if (match.phase?.kind !== "between_turns") return controls;
	return <PressGuard style={{ gap: SPACING.sm }}>{controls}</PressGuard>;
}
