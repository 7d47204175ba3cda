import type { ReactNode } from "react";
import { AppIcon } from "@/components/ui/AppIcon";
import { Row } from "@/components/ui/Row";
import { AppText } from "@/components/ui/text/AppText";
import type { ButtonAction } from "@/hooks/button-action";
import { useCappedTextSize } from "@/hooks/use-capped-text-size";
import { usePalette } from "@/hooks/use-palette";
import { CONTROL_HEIGHT, CORNER, SPACING } from "@/theme/tokens";
import { Touchable } from "./Touchable";

/** Four labels must share a phone's width without breaking inside a word. */
const MAX_LABEL_SIZE = 17;

function Tile({ label, icon, onPress }: ButtonAction): ReactNode {
	const palette = usePalette();
	const labelSize = useCappedTextSize("labelMedium", MAX_LABEL_SIZE);
	return (
		<Touchable
			aria-label={label}
			onPress={onPress}
			style={{
				flex: 1,
				minHeight: CONTROL_HEIGHT.main,
				borderRadius: CORNER.lg,
				backgroundColor: palette.raisedHigh,
				flexDirection: "column",
				justifyContent: "flex-start",
				gap: 0,
				padding: SPACING.xs,
				paddingTop: SPACING.xs + SPACING.hair,
			}}
		>
			<AppIcon name={icon} colour={palette.text} />
			<AppText variant="labelMedium" isCentred allowFontScaling={false} style={labelSize}>
				{label}
			</AppText>
		</Touchable>
	);
}

/** Secondary actions as equal tiles, each with its icon above its label. */
export function TileRow({ actions }: { actions: ButtonAction[] }): ReactNode {
	return (
		<Row style={{ alignItems: "stretch" }}>
			{actions.map((action) => (
				<Tile key={action.label} {...action} />
			))}
		</Row>
	);
}
