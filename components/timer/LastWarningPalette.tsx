import { type ReactNode, useEffect } from "react";
import { useTheme } from "react-native-paper";
import { PaletteContext } from "@/contexts/palette-context";
import { useCountdownStatus } from "@/hooks/timer/use-countdown-status";
import { useAppNavigation } from "@/hooks/use-app-navigation";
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
	const navigation = useAppNavigation();
	const isDark = useTheme().dark;
	const isLastWarning = useCountdownStatus(countdown, true).kind === "last_warning";

	// A screen option, because react-native-screens overrides a StatusBar component on iOS.
	useEffect(() => {
		if (!isLastWarning) return;
		navigation.setOptions({ statusBarStyle: "light" });
		return () => navigation.setOptions({ statusBarStyle: isDark ? "light" : "dark" });
	}, [isLastWarning, isDark, navigation]);

	return (
		<PaletteContext value={isLastWarning ? LAST_WARNING_PALETTE : palette}>
			{children}
		</PaletteContext>
	);
}
