/** Lets a best-effort native call fail without an unhandled rejection. */
export function ignoreRejection(promise: Promise<unknown>): void {
	promise.catch(() => undefined);
}
