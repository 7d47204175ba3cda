import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BoardLayout } from "@/components/play/board/BoardLayout";
import { MatchHeaderActions } from "@/components/play/board/MatchHeaderActions";
import { PeriodTimeLeft } from "@/components/play/period/PeriodStatus";
import { useBoardMatch } from "@/contexts/board-match-context";
import { formatCurrentPeriod } from "@/domain/labels";
import { findPeriodDurationSec } from "@/domain/play/period-countdown";

function BoardSubtitle(): ReactNode {
	const match = useBoardMatch();
	return findPeriodDurationSec(match) === null ? match.title : <PeriodTimeLeft match={match} />;
}

function BoardHeaderActions(): ReactNode {
	return <MatchHeaderActions match={useBoardMatch()} />;
}

export function BoardScreen(): ReactNode {
	const { t } = useTranslation();
	const match = useBoardMatch();
	return (
		<BoardLayout
			title={formatCurrentPeriod(match, t)}
			subtitle={<BoardSubtitle />}
			headerActions={<BoardHeaderActions />}
		/>
	);
}
