import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import Animated, {
	ReduceMotion,
	useAnimatedStyle,
	useSharedValue,
	withDelay,
	withTiming,
} from "react-native-reanimated";
import { SaveFailureCallout } from "@/components/layout/SaveFailureCallout";
import { AppIcon } from "@/components/ui/AppIcon";
import { IconButton } from "@/components/ui/buttons/IconButton";
import { Touchable } from "@/components/ui/buttons/Touchable";
import { PressGuard } from "@/components/ui/PressGuard";
import { Row } from "@/components/ui/Row";
import { AppText } from "@/components/ui/text/AppText";
import { type MenuRequest, useSheets } from "@/contexts/sheet-context";
import type { ButtonAction } from "@/hooks/button-action";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useLayout } from "@/hooks/use-layout";
import { usePalette } from "@/hooks/use-palette";
import { getTeamTextColour } from "@/theme/team-colours";
import { CORNER, ICON_SIZE, MAX_WIDTH, SPACING, STROKE } from "@/theme/tokens";

const FADE_DURATION_MS = 400;

interface AudienceAction extends ButtonAction {
	/** A team colour that fills the button. */
	colour?: string;
}

export interface AudienceActions {
	primary?: AudienceAction | null;
	secondary?: AudienceAction[];
	tools?: AudienceAction[];
	menu?: MenuRequest;
	/** A message for the referee, shown with the controls only. */
	warning?: ReactNode;
}

interface ControlButtonProps {
	action: AudienceAction;
	isPrimary: boolean;
	onPress: () => void;
}

function ControlButton({ action, isPrimary, onPress }: ControlButtonProps): ReactNode {
	const palette = usePalette();
	const fill = isPrimary ? palette.primary : palette.raisedHigh;
	const paletteColour = isPrimary ? palette.onPrimary : palette.text;
	const colour = action.colour ? getTeamTextColour(action.colour) : paletteColour;
	return (
		<Touchable
			aria-label={action.label}
			onPress={onPress}
			style={{
				flexGrow: 1,
				maxWidth: "100%",
				gap: SPACING.xs,
				paddingHorizontal: SPACING.md,
				borderRadius: CORNER.pill,
				borderWidth: STROKE.hairline,
				borderColor: palette.outline,
				backgroundColor: action.colour ?? fill,
			}}
		>
			<AppIcon name={action.icon} colour={colour} size={ICON_SIZE.sm} />
			<AppText variant="labelLarge" colour={colour} style={{ flexShrink: 1 }}>
				{action.label}
			</AppText>
		</Touchable>
	);
}

interface AudienceControlsProps extends AudienceActions {
	/** The wall-clock time at which the fade ends. */
	expiresAtMs: number;
	/** Called before the handler of each action. */
	onAction: () => void;
	onHide: () => void;
}

/** The referee's controls, over the slide. */
export function AudienceControls({
	primary,
	secondary = [],
	tools = [],
	menu,
	warning,
	expiresAtMs,
	onAction,
	onHide,
}: AudienceControlsProps): ReactNode {
	const { t } = useTranslation();
	const navigation = useAppNavigation();
	const { showMenu } = useSheets();
	const palette = usePalette();
	const { isLandscape } = useLayout();
	const mainActions = primary ? [...secondary, primary] : secondary;
	// In portrait the buttons take several rows, and the slide would show between them.
	const hasTray = !isLandscape && mainActions.length > 0;
	const opacity = useSharedValue(1);
	const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

	useEffect(() => {
		const delayMs = expiresAtMs - FADE_DURATION_MS - Date.now();
		opacity.set(1);
		// Reduced motion would skip the delay too.
		const fade = withTiming(0, { duration: FADE_DURATION_MS, reduceMotion: ReduceMotion.Never });
		opacity.set(withDelay(delayMs, fade, ReduceMotion.Never));
	}, [expiresAtMs, opacity]);

	function renderGroup(actions: AudienceAction[], side: "left" | "right"): ReactNode {
		return (
			<PressGuard
				contentId={actions.map(({ label }) => label).join()}
				style={[
					{ flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm, maxWidth: "100%" },
					side === "right" && { marginLeft: "auto", justifyContent: "flex-end" },
					hasTray && { flexGrow: 1 },
				]}
			>
				{actions.map((action) => (
					<ControlButton
						key={`${action.icon} ${action.label}`}
						action={action}
						isPrimary={action === primary}
						onPress={() => {
							onAction();
							action.onPress();
						}}
					/>
				))}
			</PressGuard>
		);
	}

	return (
		<Animated.View style={[{ position: "absolute", inset: SPACING.sm }, fadeStyle]}>
			<PressGuard style={{ flex: 1 }}>
				<Row style={{ justifyContent: "space-between", alignItems: "flex-start" }}>
					<IconButton
						icon="fullscreen-exit"
						label={t("audience.close")}
						isFilled
						onPress={navigation.goBack}
					/>
					<View style={{ flex: 1, maxWidth: MAX_WIDTH.column, gap: SPACING.sm }}>
						<SaveFailureCallout />
						{warning}
					</View>
					{menu && (
						<IconButton
							icon="dots-vertical"
							label={t("actions.more")}
							isFilled
							onPress={() => showMenu(menu)}
						/>
					)}
				</Row>
				<Pressable
					role="button"
					aria-label={t("audience.hideControls")}
					onPress={onHide}
					style={{ flex: 1 }}
				/>
			</PressGuard>
			<Row
				isWrapping
				style={[
					{ alignItems: "flex-end" },
					hasTray && {
						padding: SPACING.sm,
						borderRadius: CORNER.xl,
						backgroundColor: palette.raised,
					},
				]}
			>
				{renderGroup(tools, "left")}
				{renderGroup(mainActions, "right")}
			</Row>
		</Animated.View>
	);
}
