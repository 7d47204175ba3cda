import type { ReactNode } from "react";
import { View } from "react-native";
import { AppIcon } from "@/components/ui/AppIcon";
import { TileRow } from "@/components/ui/buttons/TileRow";
import { Touchable } from "@/components/ui/buttons/Touchable";
import { PressGuard } from "@/components/ui/PressGuard";
import { AppText } from "@/components/ui/text/AppText";
import type { ButtonAction } from "@/hooks/button-action";
import { useLayout } from "@/hooks/use-layout";
import { usePalette } from "@/hooks/use-palette";
import { useTeamFill } from "@/hooks/use-team-fill";
import { getTeamTextColour } from "@/theme/team-colours";
import { CONTROL_HEIGHT, CORNER, SPACING } from "@/theme/tokens";

// The widths of a tile with its gap, and of all buttons, when both share a row. Without a flex basis,
// Yoga measures growing buttons at the full width and wraps them onto a second row.
const TILE_WIDTH = { min: 80, max: 120 };
const BUTTONS_WIDTH = { min: 320, max: 560 };
const PRIMARY_BUTTON_GROWTH = 4;

interface AudienceAction extends ButtonAction {
	/** A team colour that fills the button. */
	colour?: string;
}

export interface BarActions {
	primary?: AudienceAction | null;
	secondary?: AudienceAction[];
	tools?: ButtonAction[];
}

interface BarButtonProps {
	action: AudienceAction;
	isPrimary: boolean;
	onPress: () => void;
}

function BarButton({ action, isPrimary, onPress }: BarButtonProps): ReactNode {
	const palette = usePalette();
	const { isNarrow } = useLayout();
	const fillStyle = useTeamFill(
		action.colour ?? (isPrimary ? palette.primary : palette.raisedHigh),
	);
	const paletteColour = isPrimary ? palette.onPrimary : palette.text;
	const colour = action.colour ? getTeamTextColour(action.colour) : paletteColour;
	return (
		<Touchable
			aria-label={action.label}
			onPress={onPress}
			style={[
				fillStyle,
				{
					flexGrow: isPrimary ? PRIMARY_BUTTON_GROWTH : 1,
					// The two teams have buttons of one width.
					flexBasis: action.colour ? 0 : "auto",
					maxWidth: "100%",
					minHeight: CONTROL_HEIGHT.main,
					paddingHorizontal: SPACING.lg,
					borderRadius: CORNER.pill,
				},
			]}
		>
			{isPrimary && !isNarrow && <AppIcon name={action.icon} colour={colour} />}
			<AppText variant="titleSmall" colour={colour} isCentred style={{ flexShrink: 1 }}>
				{action.label}
			</AppText>
		</Touchable>
	);
}

function getContentId(actions: ButtonAction[]): string {
	return actions.map(({ label }) => label).join();
}

/** The actions of the current step. An upright phone has the buttons above the tiles, as on the board. */
export function AudienceActionBar({
	primary,
	secondary = [],
	tools = [],
	onPress,
}: BarActions & { onPress: (action: ButtonAction) => void }): ReactNode {
	const { isLandscape, isTablet } = useLayout();
	const isStacked = !isLandscape && !isTablet;
	const mainActions = primary ? [...secondary, primary] : secondary;
	const tileRow = (
		<TileRow actions={tools.map((tool) => ({ ...tool, onPress: () => onPress(tool) }))} />
	);

	if (mainActions.length === 0) {
		return <PressGuard contentId={getContentId(tools)}>{tileRow}</PressGuard>;
	}

	return (
		<View
			style={{
				flexDirection: isStacked ? "column-reverse" : "row",
				flexWrap: isStacked ? "nowrap" : "wrap",
				gap: SPACING.sm,
			}}
		>
			<PressGuard
				contentId={getContentId(tools)}
				style={
					!isStacked && {
						flexGrow: tools.length,
						flexBasis: tools.length * TILE_WIDTH.min,
						maxWidth: tools.length * TILE_WIDTH.max,
					}
				}
			>
				{tileRow}
			</PressGuard>
			<PressGuard
				contentId={getContentId(mainActions)}
				style={[
					{ flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
					!isStacked && {
						flexGrow: 1,
						flexBasis: BUTTONS_WIDTH.min,
						maxWidth: BUTTONS_WIDTH.max,
						marginLeft: "auto",
					},
				]}
			>
				{mainActions.map((action) => (
					<BarButton
						key={`${action.icon} ${action.label}`}
						action={action}
						isPrimary={action === primary}
						onPress={() => onPress(action)}
					/>
				))}
			</PressGuard>
		</View>
	);
}
