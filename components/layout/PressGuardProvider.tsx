import { type ReactNode, useCallback, useEffect, useState } from "react";
import { View } from "react-native";
import { PressGuardContext } from "@/contexts/press-guard-context";

const BLOCK_DURATION_MS = 400;

/**
 * Covers the app with a transparent view for a moment after a phase, screen or sheet changes, so
 * that the second half of a double tap never reaches the control that replaced the first.
 */
export function PressGuardProvider({ children }: { children: ReactNode }): ReactNode {
	// A count, not a flag: a request during a block restarts the timeout.
	const [requestCount, setRequestCount] = useState(0);
	const blockPresses = useCallback(() => setRequestCount((count) => count + 1), []);

	useEffect(() => {
		if (requestCount === 0) return;
		const timeoutId = setTimeout(() => setRequestCount(0), BLOCK_DURATION_MS);
		return () => clearTimeout(timeoutId);
	}, [requestCount]);

	return (
		<PressGuardContext value={blockPresses}>
			{children}
			{requestCount > 0 && (
				<View testID="press-guard" collapsable={false} style={{ position: "absolute", inset: 0 }} />
			)}
		</PressGuardContext>
	);
}
