import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { DisplayText } from "@/components/ui/DisplayText";
import { IconButton } from "@/components/ui/IconButton";
import { PressGuard } from "@/components/ui/PressGuard";
import { Row } from "@/components/ui/Row";
import type { ButtonAction } from "@/hooks/button-action";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useLayout } from "@/hooks/use-layout";
import { usePalette } from "@/hooks/use-palette";
import { CONTROL_HEIGHT, DISPLAY_SIZE, SPACING } from "@/theme/tokens";
import { NoticeSnackbar } from "./NoticeSnackbar";
import { SaveFailureCallout } from "./SaveFailureCallout";

interface AudienceLayoutProps {
	title: string;
	/** The referee's next step, as a discreet button. */
	nextAction?: ButtonAction | null;
	scoreboard?: ReactNode;
	improvisation?: ReactNode;
	clock?: ReactNode;
}

/** The full-screen layout of the audience views. */
export function AudienceLayout({
	title,
	nextAction,
	scoreboard,
	improvisation,
	clock,
}: AudienceLayoutProps): ReactNode {
	const { t } = useTranslation();
	const navigation = useAppNavigation();
	const palette = usePalette();
	const { isLandscape, isTablet, gutter } = useLayout();

	return (
		<SafeAreaView cornerAdaptation="vertical" style={{ flex: 1 }}>
			<Row
				style={{
					paddingHorizontal: gutter - SPACING.md,
					paddingVertical: isTablet ? SPACING.md : SPACING.xs,
				}}
			>
				<IconButton
					icon="fullscreen-exit"
					label={t("audience.close")}
					colour={palette.mutedText}
					onPress={navigation.goBack}
				/>
				<DisplayText
					role="heading"
					fontSize={isTablet ? DISPLAY_SIZE.lg : DISPLAY_SIZE.sm}
					isCentred
					isMuted
					style={{ flex: 1 }}
				>
					{title}
				</DisplayText>
				<PressGuard contentId={nextAction?.label} style={{ minWidth: CONTROL_HEIGHT.regular }}>
					{nextAction && <IconButton {...nextAction} colour={palette.mutedText} />}
				</PressGuard>
			</Row>
			<SaveFailureCallout />
			<ScrollView
				contentContainerStyle={{ flexGrow: 1, gap: gutter, padding: gutter, paddingTop: 0 }}
			>
				<View style={{ flexGrow: 1, flexDirection: isLandscape ? "row" : "column", gap: gutter }}>
					<View style={[{ gap: gutter }, isLandscape ? { flex: 1 } : { flexGrow: 1 }]}>
						{scoreboard}
						{improvisation}
					</View>
					{clock && <View style={isLandscape ? { flex: 1 } : { flexGrow: 2 }}>{clock}</View>}
				</View>
			</ScrollView>
			<NoticeSnackbar mode="withoutUndo" />
		</SafeAreaView>
	);
}
