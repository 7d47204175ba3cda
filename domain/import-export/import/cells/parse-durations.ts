import { getSearchKey } from "@/domain/text";
import { durationsSecSchema, type Nature } from "@/models/fields";
import { MAX_COUNT } from "@/models/limits";

/** How the durations of one column are written, as inferred from all of its cells. */
export interface DurationFormat {
	/** The unit of a number that has none, when the header names it. */
	unit?: "seconds" | "minutes";
	/** True when a spreadsheet took a typed 3:00 for three hours. */
	hasHoursForMinutes?: boolean;
}

interface DurationContext extends DurationFormat {
	nature?: Nature;
	/** Players per team, or 0 when their number is not known. */
	players?: number;
}

const MAX_BARE_MINUTES = 30;
const MAX_CELL_LENGTH = 200;
/** Refuses "2.30", which is 2:18 as a decimal and was probably meant as 2:30. */
const DECIMAL_STEP_SEC = 5;

const MINUTES = "(?:minutes?|mins?\\.?|mn|m|'|′)";
const SECONDS = "(?:secondes?|seconds?|secs?\\.?|s|''|[\"”″])";
const COLON_TIME = /^(?:(\d{1,2}):)?(\d{1,2}):([0-5]\d)(?: ?(?:minutes?|mins?\.?|mn))?$/;
const MINUTES_SECONDS = new RegExp(`^(\\d+) ?${MINUTES} ?(?:et |and )?([0-5]?\\d) ?${SECONDS}?$`);
const QUANTITY = new RegExp(`^(\\d+(?:[.,]\\d+)?) ?(?:(${SECONDS})|(${MINUTES}))?$`);
/** Excludes "90s" and "24/7", which are usual in titles. */
const DURATION_WITH_UNIT =
	/\b\d{1,2}(?::[0-5]\d|['’]\d\d|\s(?:s|sec\w*)|\s?(?:mn|min|minutes?))\b/i;
const PUNCTUATION = /[()[\];|·]|[,:]\s|\s[-–—/]\s/;

const OPEN = /^(open|ouverte?|libre|free|illimitee?|unlimited|∞|.*\bdiscretion\b.*)$/;
const PER_PLAYER = / ?(?:\/|par|per) ?(?:joueu(?:r|se)|player|personne|person)$/;
const PER_TEAM = / ?(?:(?:\/|par|per) ?(?:equipe|eq\.?|team)|chacune?|chaque|each)$/;
const SEQUENCE_SEPARATOR = / ?(?:\+|\/|;|,(?!\d)| puis | then ) ?/;
/** "1/2 min" and "2/3" are a fraction or a range, and not two durations. */
const FRACTION = new RegExp(`^\\d ?/ ?\\d ?${MINUTES}?$`);
const TIMES = " ?(?:[x×*]|fois|times) ?";
const LEADING_COUNT = new RegExp(`^(\\d{1,2})${TIMES}(.+)$`);
const TRAILING_COUNT = new RegExp(`^(.+?)${TIMES}(\\d{1,2})$`);
const REPEATED_GROUP = new RegExp(`^\\d{1,2}${TIMES}\\(.+\\)$`);

/** Returns the first duration that punctuation delimits in `text`: "3 min" in "Fog (3 min)". */
export function findDuration(text: string): string | undefined {
	return text
		.split(PUNCTUATION)
		.map((part) => part.trim())
		.find((part) => DURATION_WITH_UNIT.test(part) && parseDurations(part, { players: 1 }));
}

export function detectDurationFormat(header: string, cells: readonly string[]): DurationFormat {
	const hasHoursForMinutes = cells.some((cell) => Number(COLON_TIME.exec(cell)?.[1]) >= 1);
	const namesSeconds = /sec|\(s\)/i.test(header);
	const namesMinutes = /\bmin|minutes/i.test(header);
	if (namesSeconds === namesMinutes) return { hasHoursForMinutes };
	return { unit: namesSeconds ? "seconds" : "minutes", hasHoursForMinutes };
}

/** Several durations are short, so the bare numbers of "20 + 10 s" and "60/30/15" are seconds. */
function getSequenceFormat(terms: readonly string[], format: DurationFormat): DurationFormat {
	const endsInSeconds = Boolean(QUANTITY.exec(terms.at(-1) ?? "")?.[2]);
	const hasLargeNumber = !format.unit && terms.some((term) => Number(term) >= MAX_BARE_MINUTES);
	return endsInSeconds || hasLargeNumber ? { ...format, unit: "seconds" } : format;
}

/** Returns the seconds of one duration, or NaN. */
function parseSeconds(text: string, { unit, hasHoursForMinutes }: DurationFormat): number {
	const [, hours, minutes, seconds] = COLON_TIME.exec(text) ?? [];
	if (hours && seconds === "00" && hasHoursForMinutes) return Number(hours) * 60 + Number(minutes);
	if (seconds) return Number(hours ?? 0) * 3600 + Number(minutes) * 60 + Number(seconds);

	const parts = MINUTES_SECONDS.exec(text);
	if (parts) return Number(parts[1]) * 60 + Number(parts[2]);

	const [, digits = "NaN", secondsUnit, minutesUnit] = QUANTITY.exec(text) ?? [];
	const quantity = Number(digits.replace(",", "."));
	const isBareMinutes = unit ? unit === "minutes" : quantity <= MAX_BARE_MINUTES;
	if (secondsUnit || !(minutesUnit || isBareMinutes)) return quantity;
	const totalSec = Math.round(quantity * 60);
	return totalSec % DECIMAL_STEP_SEC === 0 ? totalSec : Number.NaN;
}

function repeatDurations(durationsSec: readonly number[], count: number): number[] {
	const isValidCount = count > 0 && count <= MAX_COUNT.durationsPerCard;
	return isValidCount ? Array.from({ length: count }, () => durationsSec).flat() : [Number.NaN];
}

/** Splits "5x1 min" or "1 min x 5" into its count and its duration. */
function splitCount(text: string): { count: number; rest: string } | null {
	const [, leadingCount, suffix] = LEADING_COUNT.exec(text) ?? [];
	if (suffix) return { count: Number(leadingCount), rest: suffix.replace(/^\((.+)\)$/, "$1") };
	const [, prefix, trailingCount] = TRAILING_COUNT.exec(text) ?? [];
	return prefix ? { count: Number(trailingCount), rest: prefix } : null;
}

/** With `isSharedByTeams`, an even count that applies to all of `text` is for both teams together. */
function parseSequence(text: string, format: DurationFormat, isSharedByTeams = false): number[] {
	const terms = REPEATED_GROUP.test(text) ? [text] : text.split(SEQUENCE_SEPARATOR);
	if (terms.length > 1) {
		const sequenceFormat = getSequenceFormat(terms, format);
		return terms.flatMap((term) => parseSequence(term, sequenceFormat));
	}

	const repetition = splitCount(text);
	if (!repetition) return [parseSeconds(text, format)];
	const { count, rest } = repetition;
	const durationsSec = parseSequence(rest, getSequenceFormat([rest], format));
	if (durationsSec.length > MAX_COUNT.durationsPerCard) return [Number.NaN];
	return repeatDurations(durationsSec, isSharedByTeams && count % 2 === 0 ? count / 2 : count);
}

/** Returns the durations that `cell` lists: none for an open card, and null if it is not understood. */
export function parseDurations(cell: string, context: DurationContext = {}): number[] | null {
	if (cell.length > MAX_CELL_LENGTH) return null;
	const text = getSearchKey(cell);
	if (OPEN.test(text)) return /\d/.test(text) ? null : [];

	const { nature, players = 0 } = context;
	if (FRACTION.test(text) || (nature === "mixed" && PER_TEAM.test(text))) return null;
	const isCompared = nature === "compared";
	// A compared card gives its durations to each team; on a mixed card both teams' players share them.
	const durationsSec = PER_PLAYER.test(text)
		? repeatDurations(
				[parseSeconds(text.replace(PER_PLAYER, ""), context)],
				isCompared ? players : players * 2,
			)
		: parseSequence(text.replace(PER_TEAM, ""), context, isCompared && !PER_TEAM.test(text));
	return durationsSecSchema.safeParse(durationsSec).data ?? null;
}
