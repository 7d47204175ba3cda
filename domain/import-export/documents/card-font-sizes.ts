import { estimateTextWidth } from "@/domain/text-width";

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

const AVERAGE_LETTER_WIDTH_EM = 0.4;
/** The printed card uses a system font, whose capitals are wider than the display font's. */
const CAPITAL_SCALE = 1.25;

function estimateWidthInLetters(text: string): number {
	return estimateTextWidth(text, CAPITAL_SCALE) / AVERAGE_LETTER_WIDTH_EM;
}

/** Returns the largest font size at which `text` fits its area of a printed card. */
export function getCardFontSizePt(area: keyof typeof FONT_SIZE_SCALES, text: string): number {
	const { steps, minSizePt }: FontSizeScale = FONT_SIZE_SCALES[area];
	const textWidth = estimateWidthInLetters(text);
	const wordWidth = Math.max(...text.split(/[\s-]/).map(estimateWidthInLetters));
	const step = steps.find(
		({ maxTextWidth, maxWordWidth = maxTextWidth }) =>
			textWidth <= maxTextWidth && wordWidth <= maxWordWidth,
	);
	return step?.sizePt ?? minSizePt;
}
