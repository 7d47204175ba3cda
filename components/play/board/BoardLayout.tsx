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
import { Panel } from "@/components/ui/Panel";
import { useBoardMatch } from "@/contexts/board-match-context";
import { useLayout } from "@/hooks/use-layout";
import { SPACING } from "@/theme/tokens";
import { BoardCard } from "./BoardCard";
import { BoardScore } from "./BoardScore";
import { BoardTools } from "./BoardTools";
import { CardActions } from "./CardActions";

function BoardLog(): ReactNode {
	return <MatchLog match={useBoardMatch()} />;
}

/**
 * A phone stacks score, card and actions. A tablet puts the card beside the log, with the score
 * above the log in landscape, and above both in portrait.
 */
export function BoardLayout(headerProps: ScreenHeaderProps): ReactNode {
	const { isTablet, isTwoColumn, isLandscape, gutter } = useLayout();

	if (!(isTablet && isTwoColumn)) {
		return (
			<MainPaneLayout
				{...headerProps}
				above={<BoardScore />}
				footer={
					<>
						<CardActions />
						<BoardTools />
					</>
				}
			>
				<BoardCard />
			</MainPaneLayout>
		);
	}
	return (
		<ScreenFrame {...headerProps}>
			{!isLandscape && (
				<View style={{ height: "30%", paddingHorizontal: gutter, paddingBottom: gutter }}>
					<BoardScore />
				</View>
			)}
			<View style={{ flex: 1, flexDirection: "row" }}>
				<View style={{ flex: 1 }}>
					<ScreenBody>
						<ScrollBody>
							<BoardCard />
						</ScrollBody>
					</ScreenBody>
					<ScreenFooter>
						<CardActions />
					</ScreenFooter>
				</View>
				<SidePanel maxWidth="100%" footer={<BoardTools />}>
					{isLandscape && <BoardScore />}
					<Panel style={{ flex: 2, paddingVertical: 0 }}>
						<ScrollView
							nestedScrollEnabled
							style={{ position: "absolute", inset: 0 }}
							contentContainerStyle={{ paddingHorizontal: SPACING.lg }}
						>
							<BoardLog />
						</ScrollView>
					</Panel>
				</SidePanel>
			</View>
		</ScreenFrame>
	);
}
