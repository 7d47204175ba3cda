// Globals that Hermes and Expo provide, and that TypeScript declares only in its DOM library.

declare class TextEncoder {
	encode(text: string): Uint8Array;
}

declare class TextDecoder {
	constructor(encoding: "utf-8", options?: { fatal?: boolean });
	decode(bytes: Uint8Array): string;
}

/** A monotonic time in milliseconds. It may stop while the device sleeps. */
declare const performance: { now(): number };
