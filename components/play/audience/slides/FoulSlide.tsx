import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AudienceFittedText, AudienceText } from "@/components/layout/audience/AudienceText";
import { Slide } from "@/components/layout/audience/Slide";
import { RefereeStripes } from "@/components/programme/card/RefereeStripes";
import { CountdownDigits } from "@/components/timer/CountdownDigits";
import { AppIcon } from "@/components/ui/AppIcon";
import { Row } from "@/components/ui/Row";
import { useAudienceScale } from "@/contexts/audience-scale-context";
import { joinDetails } from "@/domain/labels";
import { getOpponent, getTeam } from "@/domain/match-queries";
import { formatCall } from "@/domain/play/foul-labels";
import type { FoulOutcome } from "@/domain/play/fouls";
import { findMatchCountdown } from "@/domain/play/play";
import { useAnnouncement } from "@/hooks/use-announcement";
import { usePalette } from "@/hooks/use-palette";
import type { Match } from "@/models/match";
import { AUDIENCE_SIZE, ICON_SIZE, SPACING, STROKE } from "@/theme/tokens";
import { TeamPill } from "../TeamSurfaces";

const STRIPE_COUNT = 31;

/** A foul without its note. A running scene keeps its countdown in the corner. */
export function FoulSlide({ match, outcome }: { match: Match; outcome: FoulOutcome }): ReactNode {
	const { t } = useTranslation();
	const palette = usePalette();
	const scale = useAudienceScale();
	const { foul, countsAsMajor, penaltyPoints, causesExpulsion } = outcome;
	const team = getTeam(match, foul.teamId);
	const opponent = getOpponent(match, foul.teamId);
	const countdown = findMatchCountdown(match);
	useAnnouncement(formatCall(match, foul, t));
	const expulsion = causesExpulsion && t("foul.expelled", { player: foul.playerName });

	return (
		<>
			{/* Without the border, the dark stripes would merge with the background. */}
			<View style={{ borderBottomWidth: STROKE.selection, borderColor: palette.card }}>
				<RefereeStripes stripeCount={STRIPE_COUNT} height={ICON_SIZE.lg * scale} />
			</View>
			<Slide style={{ alignItems: "center", justifyContent: "center" }}>
				<Row style={{ gap: SPACING.md * scale }}>
					<AppIcon name="bullhorn" colour={palette.warning} size={ICON_SIZE.xl * scale} />
					<AudienceText size="label" colour={palette.warning} style={{ flexShrink: 1 }}>
						{joinDetails([t(countsAsMajor ? "foul.major" : "foul.title"), team.name])}
					</AudienceText>
				</Row>
				<AudienceFittedText text={t(`foulTypes.${foul.type}`)} maxSize="hero" maxLineCount={1.5} />
				{foul.playerName !== null && (
					<AudienceText size="title" isCentred colour={expulsion ? palette.error : undefined}>
						{expulsion || foul.playerName}
					</AudienceText>
				)}
				{penaltyPoints > 0 && (
					<TeamPill
						team={opponent}
						text={t("foul.penalty", { count: penaltyPoints, team: opponent.name })}
						size="label"
					/>
				)}
			</Slide>
			{countdown && (
				<Row
					style={{
						justifyContent: "flex-end",
						gap: SPACING.sm * scale,
						marginHorizontal: SPACING.xl * scale,
						marginBottom: SPACING.md * scale,
					}}
				>
					<AppIcon name="timer-outline" colour={palette.mutedText} size={ICON_SIZE.xl * scale} />
					<CountdownDigits countdown={countdown} fontSize={AUDIENCE_SIZE.title * scale} />
				</Row>
			)}
		</>
	);
}
