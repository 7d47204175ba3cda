/**
 * Returns `text` with no-break spaces around its middle dots, so that none starts or ends a line.
 * A word is bound on one side only, since a longer run could exceed the line and break inside a word.
 */
export function bindSeparators(text: string): string {
	return text.replace(/(\S) · (\S+)/g, "$1\u00a0·\u00a0$2");
}
