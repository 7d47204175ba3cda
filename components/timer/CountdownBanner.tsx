import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppIcon } from "@/components/ui/AppIcon";
import { IconButton } from "@/components/ui/buttons/IconButton";
import { Touchable } from "@/components/ui/buttons/Touchable";
import { Row } from "@/components/ui/Row";
import { AppText } from "@/components/ui/text/AppText";
import { DisplayText } from "@/components/ui/text/DisplayText";
import { useAppState, useAppStore } from "@/contexts/store-context";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useIsScreenVisible } from "@/hooks/use-is-screen-visible";
import { usePageStyle } from "@/hooks/use-page-style";
import { usePalette } from "@/hooks/use-palette";
import type { Countdown } from "@/models/countdown";
import { dismissElapsedTurn, selectElapsedTurn } from "@/store/play/play-actions";
import { dismissFinishedRun } from "@/store/quick-improv/quick-run-actions";
import { selectActiveCountdown, selectTimedMatch } from "@/store/timer/active-countdown";
import { CORNER, DISPLAY_SIZE, SPACING } from "@/theme/tokens";
import { RemainingTime } from "./RemainingTime";

interface BannerProps {
	/** Omitted once the countdown has ended. */
	countdown?: Countdown;
	label: string;
	onOpen: () => void;
	onDismiss?: () => void;
}

function Banner({ countdown, label, onOpen, onDismiss }: BannerProps): ReactNode {
	const { t } = useTranslation();
	const pageStyle = usePageStyle();
	const { primaryContainer, onPrimaryContainer: colour } = usePalette();
	useAnnouncement(countdown ? null : t("summary.completed"));

	return (
		<Row style={[pageStyle, { paddingBottom: SPACING.sm }]}>
			<Touchable
				onPress={onOpen}
				style={{
					flex: 1,
					borderRadius: CORNER.lg,
					backgroundColor: primaryContainer,
					paddingHorizontal: SPACING.md,
					paddingVertical: SPACING.xs,
				}}
			>
				{countdown ? (
					<RemainingTime countdown={countdown} />
				) : (
					<DisplayText fontSize={DISPLAY_SIZE.sm} colour={colour} style={{ flexShrink: 1 }}>
						{t("summary.completed")}
					</DisplayText>
				)}
				<AppText
					variant="labelLarge"
					colour={colour}
					style={{ flexGrow: 1, flexShrink: 1, textAlign: "right" }}
				>
					{label}
				</AppText>
				<AppIcon name="chevron-right" colour={colour} />
			</Touchable>
			{onDismiss && <IconButton icon="close" label={t("actions.close")} onPress={onDismiss} />}
		</Row>
	);
}

/** Opens the active countdown, or what follows one that ended on another screen. */
export function CountdownBanner(): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const navigation = useAppNavigation();
	const isVisible = useIsScreenVisible();
	const countdown = useAppState((state) => (isVisible ? selectActiveCountdown(state) : null));
	const elapsedTurn = useAppState((state) => (isVisible ? selectElapsedTurn(state) : null));
	const hasFinishedRun = useAppState((state) => isVisible && state.finishedRun !== null);

	function openCountdown(matchId: string | undefined): void {
		if (matchId) navigation.navigate("Match", { matchId }, { pop: true });
		else navigation.navigate("Timer", undefined, { pop: true });
	}

	if (countdown) {
		return (
			<Banner
				countdown={countdown}
				label={t("timer.backToTimer")}
				onOpen={() => openCountdown(selectTimedMatch(store.getState())?.id)}
			/>
		);
	}
	if (elapsedTurn) {
		return (
			<Banner
				label={t(elapsedTurn.nextPhase.kind === "vote" ? "timer.goToVote" : "timer.goToNextTurn")}
				onOpen={() => openCountdown(elapsedTurn.matchId)}
				onDismiss={() => dismissElapsedTurn(store)}
			/>
		);
	}
	return (
		hasFinishedRun && (
			<Banner
				label={t("timer.backToTimer")}
				onOpen={() => openCountdown(undefined)}
				onDismiss={() => dismissFinishedRun(store)}
			/>
		)
	);
}
