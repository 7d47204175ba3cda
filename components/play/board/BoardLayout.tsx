import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { MainPaneLayout } from "@/components/layout/MainPaneLayout";
import { ScreenBody } from "@/components/layout/ScreenBody";
import { ScreenFooter } from "@/components/layout/ScreenFooter";
import { ScreenFrame } from "@/components/layout/ScreenFrame";
import type { ScreenHeaderProps } from "@/components/layout/ScreenHeader";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { SidePanel } from "@/components/layout/SidePanel";
import { MatchLog } from "@/components/play/log/MatchLog";
import { CompactScoreboard } from "@/components/results/scores/CompactScoreboard";
import { Scoreboard } from "@/components/results/scores/Scoreboard";
import { Panel } from "@/components/ui/Panel";
import { useLayout } from "@/hooks/use-layout";
import type { Match } from "@/models/match";
import { SPACING } from "@/theme/tokens";

/** In portrait, a card as tall as its column would lose the shape of a card. */
const PORTRAIT_CARD_HEIGHT = 620;

interface BoardLayoutProps extends ScreenHeaderProps {
	match: Match;
	/** The deck or the revealed card. */
	children: ReactNode;
	cardActions: ReactNode;
	boardActions: ReactNode;
}

/** A phone stacks score, card and actions. A tablet puts the card beside the score and the log. */
export function BoardLayout({
	match,
	children,
	cardActions,
	boardActions,
	...headerProps
}: BoardLayoutProps): ReactNode {
	const { isTablet, isTwoColumn, isShort, isLandscape } = useLayout();

	if (!(isTablet && isTwoColumn)) {
		return (
			<MainPaneLayout
				{...headerProps}
				above={
					isShort && !isTwoColumn ? (
						<CompactScoreboard match={match} />
					) : (
						<Scoreboard match={match} isFlexible={isTwoColumn} />
					)
				}
				footer={
					<>
						{cardActions}
						{boardActions}
					</>
				}
			>
				{children}
			</MainPaneLayout>
		);
	}
	return (
		<ScreenFrame {...headerProps}>
			<View style={{ flex: 1, flexDirection: "row" }}>
				<View style={{ flex: 1 }}>
					<ScreenBody>
						<ScrollBody contentContainerStyle={{ justifyContent: "center" }}>
							<View
								style={{
									flexGrow: isLandscape ? 1 : 0,
									minHeight: isLandscape ? 0 : PORTRAIT_CARD_HEIGHT,
								}}
							>
								{children}
							</View>
						</ScrollBody>
					</ScreenBody>
					<ScreenFooter>{cardActions}</ScreenFooter>
				</View>
				<SidePanel maxWidth="100%" footer={boardActions}>
					<Scoreboard match={match} isFlexible />
					<Panel style={{ flex: isLandscape ? 2 : 5, paddingVertical: 0 }}>
						<ScrollView
							nestedScrollEnabled
							style={{ position: "absolute", inset: 0 }}
							contentContainerStyle={{ paddingHorizontal: SPACING.lg }}
						>
							<MatchLog match={match} />
						</ScrollView>
					</Panel>
				</SidePanel>
			</View>
		</ScreenFrame>
	);
}
