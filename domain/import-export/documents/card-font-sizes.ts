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
	/** The players, the category and the duration together, one per row. */
	fieldList: {
		steps: [
			{ sizePt: 10.5, maxTextWidth: 90 },
			{ sizePt: 9, maxTextWidth: 140 },
		],
		minSizePt: 8,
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
	ruleCard: {
		steps: [
			{ sizePt: 11, maxTextWidth: 750 },
			{ sizePt: 9.5, maxTextWidth: 1100 },
			{ sizePt: 8, maxTextWidth: 1650 },
			{ sizePt: 7, maxTextWidth: 2200 },
			{ sizePt: 6, maxTextWidth: 3000 },
		],
		minSizePt: 4.5,
	},
} satisfies Record<string, FontSizeScale>;

const AVERAGE_LETTER_WIDTH_EM = 0.4;
/** The printed card uses a system font, whose capitals are wider than the display font's. */
const CAPITAL_SCALE = 1.25;

/** The unused end of a line, in letters. */
const LINE_BREAK_WIDTH = 45;
/** The width of the card at the size of its fields, in letters. */
const FIELD_ROW_WIDTH = 36;

function estimateWidthInLetters(text: string): number {
	const lineBreakCount = text.split("\n").length - 1;
	return (
		estimateTextWidth(text, CAPITAL_SCALE) / AVERAGE_LETTER_WIDTH_EM +
		lineBreakCount * LINE_BREAK_WIDTH
	);
}

export function fitsFieldRow(text: string): boolean {
	return estimateWidthInLetters(text) <= FIELD_ROW_WIDTH;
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
