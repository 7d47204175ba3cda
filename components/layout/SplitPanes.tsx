import type { ReactNode } from "react";
import { View } from "react-native";
import { SegmentedControl } from "@/components/form/SegmentedControl";
import { useLayout } from "@/hooks/use-layout";
import { usePageStyle } from "@/hooks/use-page-style";
import { SPACING } from "@/theme/tokens";

interface SplitPanesProps<PaneId extends string> {
	/** The accessible name of the control that switches panes. */
	label: string;
	panes: { id: PaneId; widthShare: number; content: ReactNode }[];
	activePaneId: PaneId;
	formatPaneId: (paneId: PaneId) => string;
	onChange: (paneId: PaneId) => void;
}

/** Lists side by side with two columns, and one at a time behind a segmented control with one. */
export function SplitPanes<PaneId extends string>({
	label,
	panes,
	activePaneId,
	formatPaneId,
	onChange,
}: SplitPanesProps<PaneId>): ReactNode {
	const { isTwoColumn, gutter } = useLayout();
	const pageStyle = usePageStyle();
	const visiblePanes = panes.filter(({ id }) => isTwoColumn || id === activePaneId);

	return (
		<View style={[pageStyle, { flex: 1, gap: SPACING.sm }]}>
			{!isTwoColumn && (
				<SegmentedControl
					label={label}
					options={panes.map(({ id }) => id)}
					value={activePaneId}
					formatOption={formatPaneId}
					onChange={onChange}
				/>
			)}
			<View style={{ flex: 1, flexDirection: "row", gap: gutter + SPACING.sm }}>
				{visiblePanes.map(({ id, widthShare, content }) => (
					<View key={id} style={{ flex: widthShare }}>
						{content}
					</View>
				))}
			</View>
		</View>
	);
}
