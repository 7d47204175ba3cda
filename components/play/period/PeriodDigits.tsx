import type { ReactNode } from "react";
import { DisplayText } from "@/components/ui/text/DisplayText";
import { isPeriodPaused } from "@/domain/play/period-countdown";
import { formatPeriodDigits } from "@/domain/play/period-labels";
import { usePeriodRemainingSec } from "@/hooks/play/use-period-remaining-sec";
import { usePalette } from "@/hooks/use-palette";
import type { Match } from "@/models/match";

export function PeriodDigits({ match, fontSize }: { match: Match; fontSize: number }): ReactNode {
	const palette = usePalette();
	const remainingSec = usePeriodRemainingSec(match);

	if (remainingSec === null) return null;
	return (
		<DisplayText
			testID="period-digits"
			fontSize={fontSize}
			allowFontScaling={false}
			isCentred
			isMuted={isPeriodPaused(match)}
			colour={remainingSec <= 0 ? palette.error : undefined}
		>
			{formatPeriodDigits(remainingSec)}
		</DisplayText>
	);
}
