import { estimateTextWidth } from "@/domain/text-width";
import type { Size } from "@/hooks/use-measured-size";
import { DISPLAY_LINE_HEIGHT } from "@/theme/tokens";

export const MIN_FITTED_SIZE = 16;
const FITTED_SIZES = [132, 112, 96, 80, 68, 60, 52, 46, 40, 36, 32, 28, 24, 22, 20, 18];

/** Wraps `text` at spaces, and inside a word that is wider than the line. */
function estimateLineCount(text: string, lineWidthEm: number): number {
	let lineCount = 0;
	let usedEm = Number.POSITIVE_INFINITY;
	for (const word of text.split(" ")) {
		const wordEm = estimateTextWidth(word);
		usedEm += estimateTextWidth(" ") + wordEm;
		if (usedEm > lineWidthEm) {
			lineCount += Math.max(1, Math.ceil(wordEm / lineWidthEm));
			usedEm = wordEm % lineWidthEm;
		}
	}
	return lineCount;
}

export function estimateTextHeight(text: string, fontSize: number, width: number): number {
	const lineCount = text
		.split("\n")
		.reduce((count, line) => count + estimateLineCount(line, width / fontSize), 0);
	return lineCount * Math.ceil(fontSize * DISPLAY_LINE_HEIGHT);
}

/**
 * Returns the largest size, up to `maxFontSize`, at which `text` fits `box` with its words whole,
 * or with its lines whole if it contains line breaks.
 */
export function fitFontSize(text: string, box: Size, maxFontSize: number): number {
	const segments = text.split(text.includes("\n") ? "\n" : " ");
	const longestSegmentEm = Math.max(...segments.map((segment) => estimateTextWidth(segment)));
	const fittedSize = FITTED_SIZES.find(
		(fontSize) =>
			fontSize <= maxFontSize &&
			longestSegmentEm * fontSize <= box.width &&
			estimateTextHeight(text, fontSize, box.width) <= box.height,
	);
	return fittedSize ?? MIN_FITTED_SIZE;
}
