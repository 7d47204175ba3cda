import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppIcon } from "@/components/ui/AppIcon";
import { AppText } from "@/components/ui/AppText";
import { DisplayText } from "@/components/ui/DisplayText";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { Touchable } from "@/components/ui/Touchable";
import { useAppState, useAppStore } from "@/contexts/store-context";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { usePageStyle } from "@/hooks/use-page-style";
import { usePalette } from "@/hooks/use-palette";
import { dismissFinishedRun } from "@/store/quick-improv/quick-run-actions";
import { selectActiveCountdown, selectTimedMatch } from "@/store/timer/active-countdown";
import { CORNER, DISPLAY_SIZE, SPACING } from "@/theme/tokens";
import { RemainingTime } from "./RemainingTime";

/** Opens the active countdown, or the summary of a run that ended on another screen. */
export function CountdownBanner(): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const navigation = useAppNavigation();
	const pageStyle = usePageStyle();
	const { primaryContainer, onPrimaryContainer: colour } = usePalette();
	const isFocused = useIsFocused();
	const countdown = useAppState((state) => (isFocused ? selectActiveCountdown(state) : null));
	const hasFinishedRun = useAppState((state) => isFocused && state.finishedRun !== null);

	function openCountdown(): void {
		const match = selectTimedMatch(store.getState());
		if (match) navigation.navigate("Match", { matchId: match.id }, { pop: true });
		else navigation.navigate("Timer", undefined, { pop: true });
	}

	if (!countdown && !hasFinishedRun) return null;
	return (
		<Row style={[pageStyle, { paddingBottom: SPACING.sm }]}>
			<Touchable
				onPress={openCountdown}
				style={{
					flex: 1,
					borderRadius: CORNER.lg,
					backgroundColor: primaryContainer,
					paddingHorizontal: SPACING.md,
				}}
			>
				{countdown ? (
					<RemainingTime countdown={countdown} />
				) : (
					<DisplayText fontSize={DISPLAY_SIZE.sm} colour={colour}>
						{t("summary.completed")}
					</DisplayText>
				)}
				<AppText variant="labelLarge" colour={colour} style={{ flex: 1, textAlign: "right" }}>
					{t("timer.backToTimer")}
				</AppText>
				<AppIcon name="chevron-right" colour={colour} />
			</Touchable>
			{!countdown && (
				<IconButton
					icon="close"
					label={t("actions.close")}
					onPress={() => dismissFinishedRun(store)}
				/>
			)}
		</Row>
	);
}
