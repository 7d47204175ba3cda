import { joinDetails } from "../labels";

/** Returns `playerNames` as lines of equal name count, with about twice as many lines as columns. */
export function formatRosterLines(playerNames: readonly string[]): string {
	const columnCount = Math.ceil(Math.sqrt(playerNames.length / 2));
	const lines: string[] = [];
	for (let index = 0; index < playerNames.length; index += columnCount) {
		lines.push(joinDetails(playerNames.slice(index, index + columnCount)));
	}
	return lines.join("\n");
}
