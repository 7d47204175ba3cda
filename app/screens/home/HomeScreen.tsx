import type { ReactNode } from "react";
import { AreaTiles } from "@/components/home/AreaTiles";
import { QuickImprovTile } from "@/components/home/QuickImprovTile";
import { RecentActivity } from "@/components/home/RecentActivity";
import { MainPaneLayout } from "@/components/layout/MainPaneLayout";
import { Logo } from "@/components/ui/Logo";
import { DISPLAY_SIZE } from "@/theme/tokens";

export function HomeScreen(): ReactNode {
	return (
		<MainPaneLayout
			isTab
			title="Kazoo"
			headerLeading={<Logo size={DISPLAY_SIZE.lg} />}
			below={
				<>
					<AreaTiles />
					<RecentActivity />
				</>
			}
		>
			<QuickImprovTile />
		</MainPaneLayout>
	);
}
