import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CountdownControls } from "@/components/timer/CountdownControls";
import { ActionButton } from "@/components/ui/ActionButton";
import { PressGuard } from "@/components/ui/PressGuard";
import { TileRow } from "@/components/ui/TileRow";
import { useAppStore } from "@/contexts/store-context";
import { useFoulAction } from "@/hooks/play/use-foul-action";
import { useNextTurnAction } from "@/hooks/play/use-next-turn-action";
import type { Match, PlayPhase } from "@/models/match";
import { controlMatchCountdown, endTimedPhase } from "@/store/play/play-actions";
import { SPACING } from "@/theme/tokens";

export function TurnControls({ match, phase }: { match: Match; phase: PlayPhase }): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const foulAction = useFoulAction(match.id);
	const nextTurnAction = useNextTurnAction(match);

	if (!("countdown" in phase)) {
		return (
			<PressGuard style={{ gap: SPACING.sm }}>
				<ActionButton variant="filled" {...nextTurnAction} />
				<TileRow actions={[foulAction]} />
			</PressGuard>
		);
	}
	const isCaucus = phase.kind === "caucus";
	return (
		<CountdownControls
			countdown={phase.countdown}
			onCommand={(command) => controlMatchCountdown(store, match.id, command)}
			endAction={{
				label: t(isCaucus ? "play.skip" : "timer.stop"),
				icon: isCaucus ? "skip-next" : "stop",
				onPress: () => endTimedPhase(store, match.id, phase.kind),
			}}
			extraActions={[foulAction]}
		/>
	);
}
