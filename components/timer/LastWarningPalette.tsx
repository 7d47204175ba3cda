import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { PaletteContext } from "@/contexts/palette-context";
import { useCountdownStatus } from "@/hooks/timer/use-countdown-status";
import { usePalette } from "@/hooks/use-palette";
import type { Countdown } from "@/models/countdown";
import { LAST_WARNING_PALETTE } from "@/theme/palettes";

interface LastWarningPaletteProps {
	countdown: Countdown;
	children: ReactNode;
}

/** Fills a screen with red from the last warning of `countdown`. In a match, red would read as a team. */
export function LastWarningPalette({ countdown, children }: LastWarningPaletteProps): ReactNode {
	const palette = usePalette();
	const isFocused = useIsFocused();
	const isLastWarning = useCountdownStatus(countdown, true).kind === "last_warning";
	return (
		<PaletteContext value={isLastWarning ? LAST_WARNING_PALETTE : palette}>
			{isLastWarning && isFocused && <StatusBar style="light" />}
			{children}
		</PaletteContext>
	);
}
