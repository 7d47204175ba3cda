import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { ActionButton } from "@/components/ui/buttons/ActionButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { usePalette } from "@/hooks/use-palette";
import { MAX_WIDTH, SPACING, STROKE } from "@/theme/tokens";

interface LaunchMessageProps extends ComponentProps<typeof EmptyState> {
	mainAction: Pick<ComponentProps<typeof ActionButton>, "label" | "icon" | "onPress">;
}

/** A full-screen message. The other layouts need the store and the navigator, and this does not. */
export function LaunchMessage({ mainAction, ...messageProps }: LaunchMessageProps): ReactNode {
	const palette = usePalette();
	return (
		<SafeAreaView style={{ flex: 1 }}>
			<EmptyState {...messageProps} />
			<View
				style={{
					alignItems: "center",
					paddingHorizontal: SPACING.xl,
					paddingVertical: SPACING.md,
					borderTopWidth: STROKE.hairline,
					borderColor: palette.divider,
				}}
			>
				<ActionButton variant="filled" {...mainAction} style={{ width: MAX_WIDTH.message }} />
			</View>
		</SafeAreaView>
	);
}
