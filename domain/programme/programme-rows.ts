import { getCardNumber, listPeriodCards, listPeriods } from "@/domain/match-queries";
import type { Card } from "@/models/card";
import type { Match } from "@/models/match";
import type { CardPosition } from "./programme";

/** The programme as one flat list, so that a card can be dragged across period headers. */
type ProgrammeRow =
	| { kind: "period"; id: string; period: number }
	| { kind: "card"; id: string; card: Card; cardNumber: number };

export function listProgrammeRows(match: Match): ProgrammeRow[] {
	return listPeriods(match).flatMap((period): ProgrammeRow[] => [
		{ kind: "period", id: `period:${period}`, period },
		...listPeriodCards(match, period).map(
			(card): ProgrammeRow => ({
				kind: "card",
				id: card.id,
				card,
				cardNumber: getCardNumber(match, card),
			}),
		),
	]);
}

/** Returns the position of the row at `fromIndex` after a drop at `toIndex`. */
export function getDropPosition(
	rows: readonly ProgrammeRow[],
	fromIndex: number,
	toIndex: number,
): CardPosition {
	const rowsAbove = rows.filter((_row, rowIndex) => rowIndex !== fromIndex).slice(0, toIndex);
	let period = 1;
	let order = 0;
	for (const row of rowsAbove) {
		if (row.kind === "period") {
			period = row.period;
			order = 0;
		} else {
			order += 1;
		}
	}
	return { period, order };
}
