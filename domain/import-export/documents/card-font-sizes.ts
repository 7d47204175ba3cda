/** The widths are in average lowercase letters. */
interface FontSizeStep {
	sizePt: number;
	maxTextWidth: number;
	/** A wider word would break in the middle at this size. */
	maxWordWidth?: number;
}

interface FontSizeScale {
	steps: FontSizeStep[];
	minSizePt: number;
}

const FONT_SIZE_SCALES = {
	theme: {
		steps: [
			{ sizePt: 32, maxTextWidth: 32, maxWordWidth: 13 },
			{ sizePt: 24, maxTextWidth: 48, maxWordWidth: 17 },
			{ sizePt: 19, maxTextWidth: 80, maxWordWidth: 22 },
			{ sizePt: 15, maxTextWidth: 130 },
			{ sizePt: 12, maxTextWidth: 230 },
			{ sizePt: 10, maxTextWidth: 310 },
		],
		minSizePt: 8.5,
	},
	category: {
		steps: [
			{ sizePt: 10.5, maxTextWidth: 32, maxWordWidth: 14 },
			{ sizePt: 8.5, maxTextWidth: 56 },
		],
		minSizePt: 7,
	},
	/** The category's rule and the referee's note together. */
	notes: {
		steps: [
			{ sizePt: 9, maxTextWidth: 280 },
			{ sizePt: 7.5, maxTextWidth: 560 },
			{ sizePt: 6.5, maxTextWidth: 760 },
		],
		minSizePt: 5.5,
	},
} satisfies Record<string, FontSizeScale>;

const WIDE_CHARACTERS = [
	{ pattern: /\p{Lu}/gu, extraWidth: 0.35 },
	{ pattern: /[mw]/gi, extraWidth: 0.6 },
	// Symbols and East Asian scripts. Most emoji already have a length of 2.
	{ pattern: /[\u2190-\ud7ff]/g, extraWidth: 1 },
];

function estimateTextWidth(text: string): number {
	return WIDE_CHARACTERS.reduce(
		(width, { pattern, extraWidth }) => width + (text.match(pattern)?.length ?? 0) * extraWidth,
		text.length,
	);
}

/** Returns the largest font size at which `text` fits its area of a printed card. */
export function getCardFontSizePt(area: keyof typeof FONT_SIZE_SCALES, text: string): number {
	const { steps, minSizePt }: FontSizeScale = FONT_SIZE_SCALES[area];
	const textWidth = estimateTextWidth(text);
	const wordWidth = Math.max(...text.split(/[\s-]/).map(estimateTextWidth));
	const step = steps.find(
		({ maxTextWidth, maxWordWidth = maxTextWidth }) =>
			textWidth <= maxTextWidth && wordWidth <= maxWordWidth,
	);
	return step?.sizePt ?? minSizePt;
}
