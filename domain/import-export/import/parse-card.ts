import { joinDetails } from "@/domain/labels";
import { getSearchKey } from "@/domain/text";
import { getDefaultDurationsSec } from "@/domain/themes/card-category";
import { isFreeCategory } from "@/domain/themes/free-category";
import { createTiming } from "@/domain/timer/turns";
import type { CardContent } from "@/models/card";
import type { Nature } from "@/models/fields";
import { MAX_TEXT_LENGTH } from "@/models/limits";
import type { Category } from "@/models/theme";
import {
	isCategoryPlaceholder,
	parseNature,
	parsePlayerCount,
	parseText,
	truncateText,
} from "./cells/parse-cells";
import { type DurationFormat, findDuration, parseDurations } from "./cells/parse-durations";
import { isDurationValue } from "./table/column-predicates";

export type CardCells = Record<
	"nature" | "theme" | "players" | "category" | "duration" | "note",
	string
>;

/** A cell that was not understood, or a note that was cut. `text` is empty for a missing nature. */
export interface CardWarning {
	role: "nature" | "players" | "category" | "duration" | "misplacedDuration" | "period" | "note";
	text: string;
}

interface CardContext {
	/** The bank's categories by `getSearchKey` of their name. */
	categoriesByKey: ReadonlyMap<string, Category>;
	durationFormat: DurationFormat;
	/** The nature that a heading above the card gives it. */
	headingNature: Nature | null;
	/** The warnings about cells that are not part of the card's content. */
	warnings: readonly CardWarning[];
}

const EMPTY_DURATION = /^[-–—]?$/;

/** Returns the card that `cells` describe. The words that it cannot use are kept in its note. */
export function parseCard(
	cells: CardCells,
	context: CardContext,
): { content: CardContent; warnings: CardWarning[] } {
	const warnings = [...context.warnings];

	function flagCell<Value>(role: keyof CardCells & CardWarning["role"], fallback: Value): Value {
		warnings.push({ role, text: parseText(cells[role]) });
		return fallback;
	}

	function parseWords(role: "players" | "category", maxLength: number): string {
		const text = parseText(cells[role]);
		return text.length <= maxLength ? text : flagCell(role, "");
	}

	const writtenNature = cells.nature === "" ? context.headingNature : parseNature(cells.nature);
	const nature = writtenNature ?? flagCell("nature", "mixed");

	const playerCount = parsePlayerCount(cells.players);
	const players = playerCount ?? 0;
	const playersLabel =
		playerCount === null ? parseWords("players", MAX_TEXT_LENGTH.playersLabel) : "";

	const isFree = isCategoryPlaceholder(cells.category) || isFreeCategory(cells.category);
	const writtenCategory = isFree ? "" : parseWords("category", MAX_TEXT_LENGTH.categoryName);
	const category = context.categoriesByKey.get(getSearchKey(writtenCategory));

	const durationsSec = EMPTY_DURATION.test(cells.duration)
		? getDefaultDurationsSec(category)
		: (parseDurations(cells.duration, { ...context.durationFormat, nature, players }) ??
			flagCell("duration", []));

	const note = joinDetails([...warnings.map(({ text }) => text), parseText(cells.note)]);
	if (note.length > MAX_TEXT_LENGTH.note) warnings.push({ role: "note", text: note });

	// A typed row that omits a cell has its duration further left, and one that is not split, in its theme.
	const shiftedCells = category ? [] : [playersLabel, writtenCategory];
	const misplacedDuration = shiftedCells.find(isDurationValue) ?? findDuration(cells.theme);
	if (misplacedDuration && cells.duration === "") {
		warnings.push({ role: "misplacedDuration", text: misplacedDuration });
	}

	const content: CardContent = {
		nature,
		themeText: parseText(cells.theme),
		categoryName: category?.name ?? (writtenCategory || null),
		players,
		playersLabel,
		...createTiming(durationsSec),
		note: truncateText(note, MAX_TEXT_LENGTH.note),
	};
	return { content, warnings };
}
