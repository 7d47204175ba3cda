import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AudienceFittedText, AudienceText } from "@/components/layout/audience/AudienceText";
import { Slide } from "@/components/layout/audience/Slide";
import { CardSurface } from "@/components/programme/card/CardSurface";
import { CountdownDigits } from "@/components/timer/CountdownDigits";
import { Row } from "@/components/ui/Row";
import { useAudienceScale } from "@/contexts/audience-scale-context";
import { formatCardDuration, formatCardTheme, formatPlayers, joinDetails } from "@/domain/labels";
import { getStartingTeam } from "@/domain/match-queries";
import { isRunning } from "@/domain/timer/countdown";
import type { Card } from "@/models/card";
import type { Countdown } from "@/models/countdown";
import type { Match } from "@/models/match";
import { CARD_COLOURS } from "@/theme/palettes";
import { AUDIENCE_SIZE, SPACING, STROKE } from "@/theme/tokens";
import { TeamPill } from "../TeamSurfaces";

function CardDetail({ label, value }: { label: string; value: string }): ReactNode {
	return (
		<View style={{ maxWidth: "100%" }}>
			<AudienceText size="caption" colour={CARD_COLOURS.mutedInk}>
				{label}
			</AudienceText>
			<AudienceText size="label" colour={CARD_COLOURS.ink}>
				{value}
			</AudienceText>
		</View>
	);
}

function CaucusCountdown({ countdown }: { countdown: Countdown }): ReactNode {
	const { t } = useTranslation();
	const scale = useAudienceScale();
	return (
		<Row style={{ gap: SPACING.md * scale }}>
			<AudienceText size="label" colour={CARD_COLOURS.accent}>
				{joinDetails([t("play.caucus"), !isRunning(countdown) && t("timer.paused")])}
			</AudienceText>
			<CountdownDigits
				countdown={countdown}
				fontSize={AUDIENCE_SIZE.title * scale}
				colour={CARD_COLOURS.accent}
			/>
		</Row>
	);
}

/** The referee's card without its note, with who starts and the time of the caucus. */
export function CardSlide({ match, card }: { match: Match; card: Card }): ReactNode {
	const { t } = useTranslation();
	const scale = useAudienceScale();
	const startingTeam = getStartingTeam(match);
	const rowStyle = {
		justifyContent: "space-between",
		columnGap: SPACING.xl * scale,
		rowGap: SPACING.sm * scale,
		paddingTop: SPACING.md * scale,
	} as const;

	return (
		<Slide>
			<CardSurface>
				<Row isWrapping style={rowStyle}>
					<AudienceText size="label" colour={CARD_COLOURS.ink}>
						{t(`card.natureTitle.${card.nature}`)}
					</AudienceText>
					{card.nature === "compared" && (
						<TeamPill
							team={startingTeam}
							text={t("board.starts", { team: startingTeam.name })}
							size="caption"
						/>
					)}
					{match.phase?.kind === "caucus" && <CaucusCountdown countdown={match.phase.countdown} />}
				</Row>
				<AudienceFittedText
					text={formatCardTheme(card, t)}
					maxSize="hero"
					colour={CARD_COLOURS.ink}
					isCentred={false}
				/>
				<Row
					isWrapping
					style={[
						rowStyle,
						{
							marginTop: SPACING.sm * scale,
							paddingBottom: SPACING.md * scale,
							borderTopWidth: STROKE.hairline,
							borderColor: CARD_COLOURS.rule,
						},
					]}
				>
					<CardDetail label={t("card.players")} value={formatPlayers(card, t)} />
					<CardDetail label={t("card.category")} value={card.categoryName ?? t("card.free")} />
					<CardDetail label={t("card.duration")} value={formatCardDuration(card, t)} />
				</Row>
			</CardSurface>
		</Slide>
	);
}
