import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { usePalette } from "@/hooks/use-palette";
import { useWindowClass } from "@/hooks/use-window-class";
import type { IconName } from "@/theme/font-assets";
import { CORNER, ICON_SIZE, MAX_WIDTH, SPACING } from "@/theme/tokens";
import { AppIcon } from "./AppIcon";
import { AppText } from "./text/AppText";

interface EmptyStateProps {
	/** Without an icon, the content is at the top, where an open keyboard does not cover it. */
	icon?: IconName;
	/** Gives the icon the error tint. */
	isError?: boolean;
	title: string;
	body: string;
	/** The actions that fill the screen. */
	children?: ReactNode;
}

export function EmptyState({ icon, isError, title, body, children }: EmptyStateProps): ReactNode {
	const palette = usePalette();
	const { isShort, isLandscape } = useWindowClass();
	// On a landscape phone, the icon would push the actions out of view.
	const hasRoomForIcon = !(isShort && isLandscape);
	return (
		<ScrollView
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={{
				flexGrow: 1,
				alignItems: "center",
				justifyContent: icon ? "center" : "flex-start",
				padding: SPACING.lg,
			}}
		>
			<View
				style={{
					width: "100%",
					maxWidth: MAX_WIDTH.message,
					gap: SPACING.sm,
					paddingHorizontal: SPACING.sm,
				}}
			>
				{icon && hasRoomForIcon && (
					<View
						style={{
							alignSelf: "center",
							padding: SPACING.lg,
							marginBottom: SPACING.sm,
							borderRadius: CORNER.xl,
							backgroundColor: isError ? palette.errorContainer : palette.primaryContainer,
						}}
					>
						<AppIcon
							name={icon}
							colour={isError ? palette.error : palette.primary}
							size={ICON_SIZE.xl}
						/>
					</View>
				)}
				<AppText role="heading" variant="headlineMedium" isCentred>
					{title}
				</AppText>
				<AppText isMuted isCentred style={{ marginBottom: SPACING.md }}>
					{body}
				</AppText>
				{children}
			</View>
		</ScrollView>
	);
}
