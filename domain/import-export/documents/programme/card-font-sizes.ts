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
} satisfies Record<string, FontSizeScale>;

/** `letterWidthEm` includes the unused end of each line. */
const RULE_CARD = { widthPt: 217, heightPt: 290, letterWidthEm: 0.5, lineHeightEm: 1.25 };
const RULE_SIZES_PT = [11, 9.5, 8, 7, 6, 5];
const MIN_RULE_SIZE_PT = 4;

const AVERAGE_LETTER_WIDTH_EM = 0.4;
/** The printed card uses a system font, whose capitals are wider than the display font's. */
const CAPITAL_SCALE = 1.25;

/** The width of the card at the size of its fields, in letters. */
const FIELD_ROW_WIDTH = 36;

function estimateWidthInLetters(text: string): number {
	return estimateTextWidth(text, CAPITAL_SCALE) / AVERAGE_LETTER_WIDTH_EM;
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

/** Returns the largest font size at which `paragraphs` fit a rule card. */
export function getRuleFontSizePt(paragraphs: readonly string[]): number {
	const { widthPt, heightPt, letterWidthEm, lineHeightEm } = RULE_CARD;
	const paragraphWidths = paragraphs.map(estimateWidthInLetters);
	const fittedSizePt = RULE_SIZES_PT.find((sizePt) => {
		const lineWidth = widthPt / (sizePt * letterWidthEm);
		const lineCount = paragraphWidths.reduce(
			(count, width) => count + Math.ceil(width / lineWidth),
			0,
		);
		return lineCount * sizePt * lineHeightEm <= heightPt;
	});
	return fittedSizePt ?? MIN_RULE_SIZE_PT;
}
