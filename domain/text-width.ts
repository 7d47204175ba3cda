/** Returns an upper estimate of a character's width in the display font, in em. */
function estimateCharacterWidth(character: string): number {
	if (/[ iIlj'’.,:;!]/.test(character)) return 0.24;
	if (/[frt]/.test(character)) return 0.32;
	if (/[mwMWœŒæÆ&@%]/.test(character)) return 0.72;
	// Emoji and non-Latin scripts come from a wider system font.
	return character > "\u024f" ? 1.25 : 0.48;
}

/** Returns the width of `text` in em. `capitalScale` adapts it to a font with wider capitals. */
export function estimateTextWidth(text: string, capitalScale = 1): number {
	return [...text].reduce((width, character) => {
		const isCapital = character !== character.toLowerCase();
		return width + estimateCharacterWidth(character) * (isCapital ? capitalScale : 1);
	}, 0);
}
