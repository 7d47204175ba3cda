import type { ReactNode } from "react";
import { View } from "react-native";
import { Touchable } from "@/components/ui/buttons/Touchable";
import { ColourMark } from "@/components/ui/ColourMark";
import { Row } from "@/components/ui/Row";
import { AppText } from "@/components/ui/text/AppText";
import { DisplayText } from "@/components/ui/text/DisplayText";
import type { Standing } from "@/domain/results/season/standings";
import type { SizedColumn } from "@/hooks/results/use-sized-columns";
import { useLayout } from "@/hooks/use-layout";
import { usePalette } from "@/hooks/use-palette";
import { CONTROL_HEIGHT, DISPLAY_SIZE, SPACING, STROKE } from "@/theme/tokens";
import { OutcomeBadge } from "./OutcomeBadge";
import { StatCells } from "./StatCells";

const RECENT_RESULT_COUNT = 4;
const RANK_WIDTH = 20;

interface StandingRowProps {
	standing: Standing;
	columns: SizedColumn<Standing>[];
	onPress: () => void;
}

export function StandingRow({ standing, columns, onPress }: StandingRowProps): ReactNode {
	const palette = usePalette();
	const { isNarrow, isTablet } = useLayout();
	const recentResults = standing.results.slice(0, RECENT_RESULT_COUNT).reverse();
	const cells = <StatCells item={standing} columns={columns} />;

	return (
		<Touchable
			onPress={onPress}
			style={{
				minHeight: CONTROL_HEIGHT.main,
				paddingVertical: isTablet ? SPACING.lg : SPACING.sm,
				borderBottomWidth: STROKE.hairline,
				borderColor: palette.divider,
			}}
		>
			<DisplayText fontSize={DISPLAY_SIZE.sm} isMuted isCentred style={{ minWidth: RANK_WIDTH }}>
				{standing.rank}
			</DisplayText>
			<ColourMark shape="stripe" colour={standing.team.colour} />
			<View style={{ flex: 1, gap: SPACING.hair }}>
				<AppText variant={isTablet ? "titleLarge" : "titleSmall"}>{standing.team.name}</AppText>
				<Row isWrapping style={{ gap: SPACING.xs }}>
					{recentResults.map(({ match, outcome }) => (
						<OutcomeBadge key={match.id} outcome={outcome} />
					))}
					{/* Beside the name, the figures would leave it one word per line. */}
					{isNarrow && cells}
				</Row>
			</View>
			{!isNarrow && cells}
		</Touchable>
	);
}
