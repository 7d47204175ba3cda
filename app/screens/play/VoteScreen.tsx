import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ScreenBody } from "@/components/layout/ScreenBody";
import { ScreenFooter } from "@/components/layout/ScreenFooter";
import { ScreenFrame } from "@/components/layout/ScreenFrame";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { VoteTarget } from "@/components/play/VoteTarget";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { MenuButton } from "@/components/ui/MenuButton";
import { useAppStore } from "@/contexts/store-context";
import { calculateScores } from "@/domain/results/scores";
import { useBoardMenu } from "@/hooks/play/use-board-menu";
import { useFoulAction } from "@/hooks/play/use-foul-action";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useLayout } from "@/hooks/use-layout";
import { type Card, DRAW_VOTE } from "@/models/card";
import type { Match } from "@/models/match";
import { recordVote } from "@/store/play/play-actions";
import { SPACING } from "@/theme/tokens";

export function VoteScreen({ match, card }: { match: Match; card: Card }): ReactNode {
	const { t } = useTranslation();
	const store = useAppStore();
	const { isTwoColumn } = useLayout();
	const foulAction = useFoulAction(match.id);
	const menu = useBoardMenu(match);
	useAnnouncement(t("vote.title"));

	return (
		<ScreenFrame
			title={t("vote.title")}
			subtitle={card.themeText}
			headerActions={<MenuButton {...menu} />}
		>
			<ScreenBody noticeMode="inline">
				<ScrollBody>
					<View
						style={{ flexGrow: 1, flexDirection: isTwoColumn ? "row" : "column", gap: SPACING.sm }}
					>
						{calculateScores(match).map((score) => (
							<VoteTarget
								key={score.team.id}
								score={score}
								pointsPerWin={match.rules.pointsPerWin}
								onPress={() => recordVote(store, match.id, score.team.id)}
							/>
						))}
					</View>
				</ScrollBody>
			</ScreenBody>
			<ScreenFooter>
				<ButtonRow
					buttons={[
						foulAction,
						{
							label: t("match.draw"),
							icon: "equal",
							onPress: () => recordVote(store, match.id, DRAW_VOTE),
						},
					]}
				/>
			</ScreenFooter>
		</ScreenFrame>
	);
}
