import { type ReactNode, useState } from "react";
import { AudienceLayout } from "@/components/layout/audience/AudienceLayout";
import { FoulPanel } from "@/components/play/audience/FoulPanel";
import { MatchSlide } from "@/components/play/audience/MatchSlide";
import { ScoreBand } from "@/components/play/audience/ScoreBand";
import { StarBand } from "@/components/play/audience/StarBand";
import { FoulSlide } from "@/components/play/audience/slides/FoulSlide";
import { TossSlide } from "@/components/play/audience/slides/TossSlide";
import { ThemePanel } from "@/components/play/audience/ThemePanel";
import { PeriodFitWarning } from "@/components/play/period/PeriodFitWarning";
import { usePeriodSheetItem } from "@/components/play/period/use-period-sheet-item";
import { PaletteContext } from "@/contexts/palette-context";
import { findRevealedCard } from "@/domain/match-queries";
import { listFoulOutcomes } from "@/domain/play/fouls";
import { useBoardMenu } from "@/hooks/play/use-board-menu";
import { useElapsedTurnDismissal } from "@/hooks/play/use-elapsed-turn-dismissal";
import { useStepActions } from "@/hooks/play/use-step-actions";
import { useUndoAction } from "@/hooks/play/use-undo-action";
import { useExpiringState } from "@/hooks/use-expiring-state";
import type { Match } from "@/models/match";
import { DARK_PALETTE } from "@/theme/palettes";

const ANNOUNCEMENT_DURATION_MS = 6000;

/** An event whose slide replaces that of the current step for a few seconds. */
type Announcement = { kind: "toss"; tossNumber: number } | { kind: "foul"; foulIndex: number };

function AnnouncedSlide({
	match,
	announcement,
}: {
	match: Match;
	announcement: Announcement | null;
}): ReactNode {
	if (announcement?.kind === "toss")
		return <TossSlide match={match} tossNumber={announcement.tossNumber} />;
	// An undone foul has no outcome.
	const outcome = announcement && listFoulOutcomes(match)[announcement.foulIndex];
	return outcome ? <FoulSlide match={match} outcome={outcome} /> : <MatchSlide match={match} />;
}

/** Runs a whole match for the audience. It never shows a face-down card, a note or a notice. */
export function MatchAudienceScreen({ match }: { match: Match }): ReactNode {
	const [panelKind, setPanelKind] = useState<"foul" | "theme" | null>(null);
	const [announcementEntry, setAnnouncement] = useExpiringState<Announcement>(
		null,
		ANNOUNCEMENT_DURATION_MS,
	);
	const announcement = announcementEntry?.value ?? null;
	const undoAction = useUndoAction(match.id);
	const menu = useBoardMenu(match, [usePeriodSheetItem(match)]);
	const stepActions = useStepActions(match, {
		showToss: () => {
			const previousTossNumber = announcement?.kind === "toss" ? announcement.tossNumber : 0;
			setAnnouncement({ kind: "toss", tossNumber: previousTossNumber + 1 });
		},
		showFoulForm: () => setPanelKind("foul"),
		showThemeForm: () => setPanelKind("theme"),
	});
	const closePanel = (): void => setPanelKind(null);
	const isFinished = match.status === "finished";
	useElapsedTurnDismissal(match.id);

	function announceFoul(): void {
		closePanel();
		// `match` is still the value from before the foul.
		setAnnouncement({ kind: "foul", foulIndex: match.fouls.length });
	}

	function renderPanel(): ReactNode {
		if (panelKind === "foul")
			return <FoulPanel match={match} onSubmitted={announceFoul} onCancel={closePanel} />;
		const card = findRevealedCard(match);
		return (
			panelKind === "theme" && card && <ThemePanel match={match} card={card} onClose={closePanel} />
		);
	}

	return (
		<PaletteContext value={DARK_PALETTE}>
			<AudienceLayout
				subjectId={match.id}
				actions={{
					...stepActions,
					undo: undoAction,
					menu: isFinished ? undefined : menu,
					warning: <PeriodFitWarning match={match} />,
				}}
				onAction={() => setAnnouncement(null)}
				onClosePanel={closePanel}
				band={isFinished ? <StarBand match={match} /> : <ScoreBand match={match} />}
				panel={renderPanel()}
			>
				<AnnouncedSlide match={match} announcement={announcement} />
			</AudienceLayout>
		</PaletteContext>
	);
}
