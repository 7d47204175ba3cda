import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ScreenBody } from "@/components/layout/ScreenBody";
import { ScreenFooter } from "@/components/layout/ScreenFooter";
import { ScreenFrame } from "@/components/layout/ScreenFrame";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { MatchHeaderActions } from "@/components/play/board/MatchHeaderActions";
import { PeriodStatus } from "@/components/play/period/PeriodStatus";
import { SceneFouls } from "@/components/play/vote/SceneFouls";
import { VoteTarget } from "@/components/play/vote/VoteTarget";
import { ButtonRow } from "@/components/ui/buttons/ButtonRow";
import { DisplayText } from "@/components/ui/text/DisplayText";
import { getOpponent } from "@/domain/match-queries";
import { calculateScores } from "@/domain/results/scores";
import { useFoulAction } from "@/hooks/play/use-foul-action";
import { useVoteActions } from "@/hooks/play/use-vote-actions";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useLayout } from "@/hooks/use-layout";
import type { Card } from "@/models/card";
import type { Match } from "@/models/match";
import { DISPLAY_SIZE, MAX_WIDTH, SPACING } from "@/theme/tokens";

export function VoteScreen({ match, card }: { match: Match; card: Card }): ReactNode {
	const { t } = useTranslation();
	const { isTwoColumn, isShort, isTablet } = useLayout();
	// On a short screen, fouls above the targets would leave no height for a notice under them.
	const hasFoulsBeside = isTwoColumn && isShort;
	const phoneThemeSize = isShort ? DISPLAY_SIZE.xs : DISPLAY_SIZE.md;
	const foulAction = useFoulAction(match.id);
	const { createTeamAction, drawAction } = useVoteActions(match.id);
	useAnnouncement(t("vote.title"));

	return (
		<ScreenFrame
			title={t("vote.title")}
			subtitle={<PeriodStatus match={match} />}
			headerActions={<MatchHeaderActions match={match} />}
		>
			<ScreenBody noticeMode="inline">
				<ScrollBody contentContainerStyle={{ gap: SPACING.sm }}>
					<DisplayText
						fontSize={isTablet ? DISPLAY_SIZE.lg : phoneThemeSize}
						isCentred
						numberOfLines={2}
					>
						{card.themeText}
					</DisplayText>
					{!hasFoulsBeside && (
						<SceneFouls
							match={match}
							card={card}
							style={{ width: "100%", maxWidth: MAX_WIDTH.column, alignSelf: "center" }}
						/>
					)}
					<View
						style={{ flexGrow: 1, flexDirection: isTwoColumn ? "row" : "column", gap: SPACING.sm }}
					>
						{hasFoulsBeside && <SceneFouls match={match} card={card} style={{ width: "40%" }} />}
						{calculateScores(match).map((score) => (
							<VoteTarget
								key={score.team.id}
								score={score}
								opponentName={getOpponent(match, score.team.id).name}
								pointsPerWin={match.rules.pointsPerWin}
								onPress={createTeamAction(score.team).onPress}
							/>
						))}
					</View>
				</ScrollBody>
			</ScreenBody>
			<ScreenFooter>
				<ButtonRow buttons={[foulAction, drawAction]} />
			</ScreenFooter>
		</ScreenFrame>
	);
}
