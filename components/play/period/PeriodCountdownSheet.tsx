import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { ActionButton } from "@/components/ui/buttons/ActionButton";
import { ButtonRow } from "@/components/ui/buttons/ButtonRow";
import { TileRow } from "@/components/ui/buttons/TileRow";
import { AppText } from "@/components/ui/text/AppText";
import { useAppState, useAppStore } from "@/contexts/store-context";
import { formatExactDuration } from "@/domain/durations";
import { isPeriodPaused } from "@/domain/play/period-countdown";
import type { ButtonAction } from "@/hooks/button-action";
import { useLayout } from "@/hooks/use-layout";
import {
	adjustPeriodCountdown,
	controlPeriodCountdown,
	resetPeriodCountdown,
	startPeriodCountdown,
} from "@/store/play/period-actions";
import { DISPLAY_SIZE, SPACING } from "@/theme/tokens";
import { PeriodDigits } from "./PeriodDigits";

const OFFSETS_SEC = [-60, -10, 10, 60];

interface PeriodCountdownSheetProps {
	matchId: string;
	onClose: () => void;
}

/** Starts, pauses and corrects the period countdown. It reads the store, since the sheet stays open. */
export function PeriodCountdownSheet({ matchId, onClose }: PeriodCountdownSheetProps): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const { isShort, isNarrow } = useLayout();
	const match = useAppState((state) => state.matchesById[matchId]);
	if (!match) return null;

	const countdown = match.periodCountdown;
	const actions = {
		start: {
			label: t("periodCountdown.start"),
			icon: "play",
			onPress: () => startPeriodCountdown(store, matchId),
		},
		pause: {
			label: t("timer.pause"),
			icon: "pause",
			onPress: () => controlPeriodCountdown(store, matchId, "pause"),
		},
		resume: {
			label: t("timer.resume"),
			icon: "play",
			onPress: () => controlPeriodCountdown(store, matchId, "resume"),
		},
		reset: {
			label: t("timer.reset"),
			icon: "restore",
			onPress: () => resetPeriodCountdown(store, matchId),
		},
	} satisfies Record<string, ButtonAction>;
	const startedAction = isPeriodPaused(match) ? actions.resume : actions.pause;
	const adjustActions = OFFSETS_SEC.map(
		(offsetSec): ButtonAction => ({
			label: `${offsetSec < 0 ? "−" : "+"}${formatExactDuration(Math.abs(offsetSec), t)}`,
			icon: offsetSec < 0 ? "timer-minus-outline" : "timer-plus-outline",
			onPress: () => adjustPeriodCountdown(store, matchId, offsetSec),
		}),
	);

	return (
		<ScrollView
			contentContainerStyle={{
				gap: SPACING.sm,
				paddingHorizontal: isNarrow ? SPACING.lg : SPACING.xl,
			}}
		>
			<PeriodDigits match={match} fontSize={isShort ? DISPLAY_SIZE.xl : DISPLAY_SIZE.xxl} />
			{countdown ? (
				<TileRow actions={adjustActions} />
			) : (
				<AppText isMuted isCentred>
					{t("periodCountdown.notStarted")}
				</AppText>
			)}
			<ButtonRow
				buttons={[
					{ ...actions.reset, isDisabled: !countdown },
					{ ...(countdown ? startedAction : actions.start), variant: "filled", isGuarded: true },
				]}
			/>
			<ActionButton variant="text" label={t("actions.done")} onPress={onClose} />
		</ScrollView>
	);
}
