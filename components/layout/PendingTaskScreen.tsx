import type { ReactNode } from "react";
import { View } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { AppText } from "@/components/ui/text/AppText";
import { SPACING } from "@/theme/tokens";
import { ScreenLayout } from "./ScreenLayout";

export function PendingTaskScreen({
	title,
	message,
}: {
	title: string;
	message: string;
}): ReactNode {
	return (
		<ScreenLayout title={title}>
			<View style={{ flex: 1, justifyContent: "center", gap: SPACING.lg, padding: SPACING.xl }}>
				<ActivityIndicator aria-label={message} size="large" />
				<AppText isMuted isCentred>
					{message}
				</AppText>
			</View>
		</ScreenLayout>
	);
}
