import { joinDetails } from "@/domain/labels";

/** In characters. A longer line would be too small to read in its half of the audience view. */
const MAX_LINE_LENGTH = 48;

/** Returns `playerNames` as about twice as many lines as columns. Long names take more lines. */
export function formatRosterLines(playerNames: readonly string[]): string {
	const columnCount = Math.ceil(Math.sqrt(playerNames.length / 2));
	const lines: string[][] = [];
	for (const name of playerNames) {
		const line = lines.at(-1);
		const hasRoom =
			line && line.length < columnCount && joinDetails([...line, name]).length <= MAX_LINE_LENGTH;
		if (hasRoom) line.push(name);
		else lines.push([name]);
	}
	return lines.map((line) => joinDetails(line)).join("\n");
}
