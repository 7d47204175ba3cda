/** Resolves after the next frame, so that a progress state is drawn before a long computation. */
export function waitForNextFrame(): Promise<void> {
	return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));
}
