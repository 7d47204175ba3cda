import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

const BLOCK_DURATION_MS = 400;

const styles = StyleSheet.create({
	idle: { pointerEvents: "box-none" },
	// On Android, gesture handler passes a swipe through the transparent overlay, but obeys this.
	blocking: { pointerEvents: "box-only" },
	overlay: { position: "absolute", inset: 0, pointerEvents: "auto" },
});

interface PressGuardProps extends ViewProps {
	/** Identifies the controls in `children`. A new value means that they replaced the previous ones. */
	contentId?: string | number | boolean;
}

/**
 * Wraps controls that replace others. They ignore touches for 400 ms after they mount and after
 * `contentId` changes, so that the second half of a double tap does not reach them.
 */
export function PressGuard({
	contentId,
	style,
	children,
	...viewProps
}: PressGuardProps): ReactNode {
	const [block, setBlock] = useState({ contentId, isActive: true });
	if (block.contentId !== contentId) setBlock({ contentId, isActive: true });

	useEffect(() => {
		if (!block.isActive) return;
		const timeoutId = setTimeout(() => setBlock({ ...block, isActive: false }), BLOCK_DURATION_MS);
		return () => clearTimeout(timeoutId);
	}, [block]);

	return (
		<View
			{...viewProps}
			collapsable={false}
			style={[style, block.isActive ? styles.blocking : styles.idle]}
		>
			{children}
			{block.isActive && <View testID="press-guard" style={styles.overlay} />}
		</View>
	);
}
