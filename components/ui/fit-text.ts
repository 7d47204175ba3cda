import { DISPLAY_LINE_HEIGHT } from "./tokens";

export interface Size {
	width: number;
	height: number;
}

export const MIN_FITTED_SIZE = 16;
const FITTED_SIZES = [132, 112, 96, 80, 68, 60, 52, 46, 40, 36, 32, 28, 24, 22, 20, 18];

/** Returns an upper estimate of a character's width in the display font, in em. */
function estimateCharacterWidth(character: string): number {
	if (/[ iIlj'’.,:;!]/.test(character)) return 0.24;
	if (/[frt]/.test(character)) return 0.32;
	if (/[mwMWœŒæÆ&@%]/.test(character)) return 0.72;
	// Emoji and non-Latin scripts come from a wider system font.
	return character > "\u024f" ? 1.25 : 0.48;
}

function estimateWidth(text: string): number {
	return [...text].reduce((width, character) => width + estimateCharacterWidth(character), 0);
}

/** Wraps `text` at spaces, and inside a word that is wider than the line. */
function estimateLineCount(text: string, lineWidthEm: number): number {
	let lineCount = 0;
	let usedEm = Number.POSITIVE_INFINITY;
	for (const word of text.split(" ")) {
		const wordEm = estimateWidth(word);
		usedEm += estimateWidth(" ") + wordEm;
		if (usedEm > lineWidthEm) {
			lineCount += Math.max(1, Math.ceil(wordEm / lineWidthEm));
			usedEm = wordEm % lineWidthEm;
		}
	}
	return lineCount;
}

export function estimateTextHeight(text: string, fontSize: number, width: number): number {
	return estimateLineCount(text, width / fontSize) * Math.ceil(fontSize * DISPLAY_LINE_HEIGHT);
}

/** Returns the largest size, up to `maxFontSize`, at which `text` fits `box` with its words whole. */
export function fitFontSize(text: string, box: Size, maxFontSize: number): number {
	const longestWordEm = Math.max(...text.split(" ").map(estimateWidth));
	const fittedSize = FITTED_SIZES.find(
		(fontSize) =>
			fontSize <= maxFontSize &&
			longestWordEm * fontSize <= box.width &&
			estimateTextHeight(text, fontSize, box.width) <= box.height,
	);
	return fittedSize ?? MIN_FITTED_SIZE;
}
