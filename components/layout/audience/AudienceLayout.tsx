import { usePreventRemove } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { SafeAreaView } from "react-native-safe-area-context";
import { AudienceScaleContext } from "@/contexts/audience-scale-context";
import { useAudienceSubject } from "@/hooks/use-audience-subject";
import { useExpiringState } from "@/hooks/use-expiring-state";
import { useKeepAwake } from "@/hooks/use-keep-awake";
import { useLayout } from "@/hooks/use-layout";
import { type Size, useMeasuredSize } from "@/hooks/use-measured-size";
import { usePalette } from "@/hooks/use-palette";
import { CORNER } from "@/theme/tokens";
import { type AudienceActions, AudienceControls } from "./AudienceControls";

const CONTROLS_DURATION_MS = 6000;
const ZOOM_TIMING = { duration: 200 };

/** The least space that a slide has at a scale of 1, without the band and with it. */
const SLIDE_SIZE = { width: 640, height: 540 };
const WINDOW_SIZE = { width: 640, height: 690 };

const styles = StyleSheet.create({
	passThrough: { flex: 1, pointerEvents: "box-none" },
	inert: { pointerEvents: "none" },
});

function getScale(size: Size, unscaledSize: Size): number {
	return Math.min(size.width / unscaledSize.width, size.height / unscaledSize.height);
}

interface ZoomedSlideProps {
	/** The area that the controls leave, or null while they are hidden. */
	freeSize: Size | null;
	/** The audience scale until the slide is measured. */
	initialScale: number;
	children: ReactNode;
}

/** Zooms out to fit `freeSize`. A transform keeps the slide's line breaks while the audience reads it. */
function ZoomedSlide({ freeSize, initialScale, children }: ZoomedSlideProps): ReactNode {
	const [size, measureSize] = useMeasuredSize();
	const scale = size && freeSize ? getScale(freeSize, size) : 1;
	const translateY = size && freeSize ? (freeSize.height - size.height) / 2 : 0;
	const zoomStyle = useAnimatedStyle(() => ({
		transform: [
			{ translateY: withTiming(translateY, ZOOM_TIMING) },
			{ scale: withTiming(scale, ZOOM_TIMING) },
		],
	}));
	return (
		<Animated.View
			testID="audience-slide"
			onLayout={measureSize}
			style={[
				styles.inert,
				{ flex: 1, overflow: "hidden", borderRadius: freeSize ? CORNER.xl : 0 },
				zoomStyle,
			]}
		>
			<AudienceScaleContext value={size ? getScale(size, SLIDE_SIZE) : initialScale}>
				{children}
			</AudienceScaleContext>
		</Animated.View>
	);
}

interface AudienceLayoutProps {
	/** The id of the match or of the quick run. */
	subjectId: string;
	actions: AudienceActions;
	/** Called before the handler of each action. */
	onAction?: () => void;
	/** Stays under the slide and the panel. */
	band?: ReactNode;
	/** Replaces the controls. The slide takes the space that it leaves. */
	panel?: ReactNode;
	/** Called by Android's Back, in place of leaving, while `panel` is set. */
	onClosePanel?: () => void;
	children: ReactNode;
}

/** A full-screen slide without notices. A tap shows or hides the controls, which fade when idle. */
export function AudienceLayout({
	subjectId,
	actions,
	onAction,
	band,
	panel,
	onClosePanel,
	children,
}: AudienceLayoutProps): ReactNode {
	const { t } = useTranslation();
	const palette = usePalette();
	const { isLandscape } = useLayout();
	const windowSize = useWindowDimensions();
	const windowScale = getScale(windowSize, WINDOW_SIZE);
	const [freeSize, measureFreeArea] = useMeasuredSize();
	const [controls, setControls] = useExpiringState(true, CONTROLS_DURATION_MS);
	// When the panel closes, the slide that follows it is uncovered.
	if (panel && controls) setControls(null);
	// First, so that the listener of `useAudienceSubject` sees whether it prevented the removal.
	usePreventRemove(Boolean(panel), () => onClosePanel?.());
	useAudienceSubject(subjectId);
	useKeepAwake(true);

	function handleAction(): void {
		setControls(true);
		onAction?.();
	}

	return (
		<SafeAreaView
			cornerAdaptation="vertical"
			style={{ flex: 1, backgroundColor: palette.background }}
		>
			{!panel && !controls && (
				<Pressable
					role="button"
					aria-label={t("audience.showControls")}
					onPress={() => setControls(true)}
					style={StyleSheet.absoluteFill}
				/>
			)}
			<View style={[styles.passThrough, { flexDirection: isLandscape ? "row" : "column" }]}>
				<ZoomedSlide freeSize={controls && freeSize} initialScale={windowScale}>
					{children}
				</ZoomedSlide>
				{panel}
				{controls && (
					<AudienceControls
						{...actions}
						expiresAtMs={controls.expiresAtMs}
						onAction={handleAction}
						onHide={() => setControls(null)}
						measureFreeArea={measureFreeArea}
					/>
				)}
			</View>
			<View testID="audience-band" style={styles.inert}>
				<AudienceScaleContext value={windowScale}>{band}</AudienceScaleContext>
			</View>
		</SafeAreaView>
	);
}
