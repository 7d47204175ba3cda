import type { Match } from "@/models/match";

/** A section header or a match. */
export type MatchListCell =
	{ id: string; status: Match["status"]; matchCount: number } | { id: string; match: Match };

/** One cell across the list, or one in each column. */
type MatchListLine =
	{ id: string; cell: MatchListCell } | { id: string; left?: MatchListCell; right?: MatchListCell };

/** Returns the header and the matches of `status`, or nothing when no match has it. */
function listSectionCells(matches: readonly Match[], status: Match["status"]): MatchListCell[] {
	const cells = matches
		.filter((match) => match.status === status)
		.map((match) => ({ id: match.id, match }));
	return cells.length === 0 ? [] : [{ id: status, status, matchCount: cells.length }, ...cells];
}

function createFullLine(cell: MatchListCell): MatchListLine {
	return { id: cell.id, cell };
}

function zipColumns(leftCells: MatchListCell[], rightCells: MatchListCell[]): MatchListLine[] {
	const longerCells = leftCells.length >= rightCells.length ? leftCells : rightCells;
	return longerCells.map(({ id }, lineIndex) => ({
		id,
		left: leftCells[lineIndex],
		right: rightCells[lineIndex],
	}));
}

function listGridLines([header, ...cells]: MatchListCell[]): MatchListLine[] {
	if (!header) return [];
	const leftCells = cells.filter((_cell, cellIndex) => cellIndex % 2 === 0);
	const rightCells = cells.filter((_cell, cellIndex) => cellIndex % 2 === 1);
	return [createFullLine(header), ...zipColumns(leftCells, rightCells)];
}

/**
 * Returns `matches` by status. With two columns a section has two matches to a line, except that
 * the matches in progress and the drafts, which are few, take a column each when both exist.
 */
export function listMatchLines(matches: readonly Match[], isTwoColumn: boolean): MatchListLine[] {
	const inProgress = listSectionCells(matches, "in_progress");
	const drafts = listSectionCells(matches, "draft");
	const finished = listSectionCells(matches, "finished");

	if (!isTwoColumn) return [...inProgress, ...drafts, ...finished].map(createFullLine);
	if (inProgress.length > 0 && drafts.length > 0) {
		return [...zipColumns(inProgress, drafts), ...listGridLines(finished)];
	}
	return [inProgress, drafts, finished].flatMap(listGridLines);
}
