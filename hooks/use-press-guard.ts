import { useLayoutEffect, useRef } from "react";
import { useBlockPresses } from "@/contexts/press-guard-context";

/** Blocks presses for a moment each time `phase` changes. */
export function usePressGuard(phase: unknown): void {
	const blockPresses = useBlockPresses();
	const previousPhase = useRef(phase);

	useLayoutEffect(() => {
		if (phase !== previousPhase.current) blockPresses();
		previousPhase.current = phase;
	}, [phase, blockPresses]);
}
