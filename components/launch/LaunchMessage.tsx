import type { ComponentProps, ReactNode } from "react";
import { SafeAreaView } from "react-native-safe-area-context";
import { EmptyState } from "@/components/ui/EmptyState";

/** A full-screen message for when the store and the navigator do not exist. */
export function LaunchMessage(props: ComponentProps<typeof EmptyState>): ReactNode {
	return (
		<SafeAreaView style={{ flex: 1 }}>
			<EmptyState {...props} />
		</SafeAreaView>
	);
}
