import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CountdownDial } from "@/components/timer/CountdownDial";
import { DialFace } from "@/components/timer/DialFace";
import { TurnIndicator } from "@/components/timer/TurnIndicator";
import { ColourMark } from "@/components/ui/ColourMark";
import { Row } from "@/components/ui/Row";
import { AppText } from "@/components/ui/text/AppText";
import {
	findMatchCountdown,
	findPlayingTeam,
	findTurnTeam,
	getTurnIndex,
	listMatchTurns,
} from "@/domain/play/play";
import { createUnplayedCountdown } from "@/domain/timer/countdown";
import { usePalette } from "@/hooks/use-palette";
import type { Match } from "@/models/match";
import { SPACING } from "@/theme/tokens";

/** The countdown of the caucus or of a turn. Between two turns it shows the next, ready to start. */
export function PhaseDial({ match }: { match: Match }): ReactNode {
	const { t } = useTranslation();
	const palette = usePalette();
	const countdown = findMatchCountdown(match);
	const turns = listMatchTurns(match);
	const turnIndex = getTurnIndex(match);

	if (match.phase?.kind === "caucus") {
		const team = findPlayingTeam(match);
		return (
			<>
				<CountdownDial
					countdown={match.phase.countdown}
					hasWarnings={false}
					overline={t("play.caucus")}
				/>
				{team && (
					<Row style={{ justifyContent: "center", paddingTop: SPACING.sm }}>
						<ColourMark shape="dot" colour={team.colour} />
						<AppText variant="titleSmall" style={{ flexShrink: 1 }}>
							{t("board.starts", { team: team.name })}
						</AppText>
					</Row>
				)}
			</>
		);
	}
	return (
		<>
			{countdown ? (
				<CountdownDial countdown={countdown} />
			) : (
				<DialFace
					countdown={createUnplayedCountdown(turns[turnIndex]?.durationSec ?? null)}
					colour={palette.mutedText}
					caption={t("timer.turnOver", { turn: turnIndex })}
				/>
			)}
			<TurnIndicator
				colours={turns.map((turn) => findTurnTeam(match, turn)?.colour ?? palette.primary)}
				turnIndex={turnIndex}
			/>
		</>
	);
}
