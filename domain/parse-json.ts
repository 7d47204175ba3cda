/** Returns undefined when `text` is not valid JSON. */
export function parseJson(text: string): unknown {
	try {
		// JSON.parse refuses a surrounding byte-order mark or no-break space, which trim removes.
		return JSON.parse(text.trim());
	} catch {
		return undefined;
	}
}
