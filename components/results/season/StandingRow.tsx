import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { Touchable } from "@/components/ui/buttons/Touchable";
import { ColourMark } from "@/components/ui/ColourMark";
import { Row } from "@/components/ui/Row";
import { AppText } from "@/components/ui/text/AppText";
import { DisplayText } from "@/components/ui/text/DisplayText";
import type { Standing } from "@/domain/results/season/standings";
import type { SizedColumn } from "@/hooks/results/use-sized-columns";
import { usePalette } from "@/hooks/use-palette";
import { CONTROL_HEIGHT, DISPLAY_SIZE, SPACING, STROKE } from "@/theme/tokens";
import { OutcomeBadge } from "./OutcomeBadge";
import { StatCells } from "./StatCells";

const RECENT_RESULT_COUNT = 4;
/** With less room for the name, the figures wrap to a line of their own. */
const MIN_NAME_WIDTH = 96;
const RANK_WIDTH = 20;

interface StandingRowProps {
	standing: Standing;
	columns: SizedColumn<Standing>[];
	onPress: () => void;
}

export function StandingRow({ standing, columns, onPress }: StandingRowProps): ReactNode {
	const palette = usePalette();
	const { fontScale } = useWindowDimensions();
	const recentResults = standing.results.slice(0, RECENT_RESULT_COUNT).reverse();

	return (
		<Touchable
			onPress={onPress}
			style={{
				minHeight: CONTROL_HEIGHT.main,
				paddingVertical: SPACING.sm,
				borderBottomWidth: STROKE.hairline,
				borderColor: palette.divider,
			}}
		>
			<DisplayText fontSize={DISPLAY_SIZE.sm} isMuted isCentred style={{ minWidth: RANK_WIDTH }}>
				{standing.rank}
			</DisplayText>
			<ColourMark shape="stripe" colour={standing.team.colour} />
			<Row isWrapping style={{ flex: 1, columnGap: 0 }}>
				<View style={{ flexGrow: 1, flexBasis: MIN_NAME_WIDTH * fontScale, gap: SPACING.hair }}>
					<AppText variant="titleSmall">{standing.team.name}</AppText>
					<Row style={{ gap: SPACING.xs }}>
						{recentResults.map(({ match, outcome }) => (
							<OutcomeBadge key={match.id} outcome={outcome} />
						))}
					</Row>
				</View>
				<StatCells item={standing} columns={columns} />
			</Row>
		</Touchable>
	);
}
